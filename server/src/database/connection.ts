import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase;

// CONNECTION_TIMEOUT_MS + QUERY_TIMEOUT_MS stays below the app's 10 s request timeout.
const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 4000;
// Below QUERY_TIMEOUT_MS, so that PostgreSQL rolls a blocked insert back before the 503 is sent.
const STATEMENT_TIMEOUT_MS = 3000;

/** The pool connects on demand, so the server starts without the database and recovers with it. */
export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  // Without a listener, a database restart would end the process with an unhandled 'error' event.
  pool.on('error', error => {
    logger.warn({ err: error }, 'Idle database connection closed');
  });
  return pool;
}

/** Runs `operation` on one connection without a query timeout, for migrations and commands. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await operation(drizzle(client));
  } finally {
    await client.end();
  }
}
