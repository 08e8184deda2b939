import type { DestinationStream } from 'pino';

import { parseConfig, type Environment } from '../src/config.js';
import { withDatabase } from '../src/database/connection.js';
import { feedbackTable } from '../src/database/schema.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { prepareDatabase, reserveTemporaryDatabase } from './databases.js';

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  /** Returns the text of every stored row, oldest first. */
  readFeedbackTexts: () => Promise<string[]>;
  /** Closes the server and drops its database. */
  stop: () => Promise<void>;
}

export async function readFeedbackTexts(databaseUrl: string): Promise<string[]> {
  const rows = await withDatabase(databaseUrl, database =>
    database.select().from(feedbackTable).orderBy(feedbackTable.id),
  );
  return rows.map(row => row.text);
}

/** Starts the real server on a new database, for tests. PORT defaults to an unused port. */
export async function startTemporaryServer(
  environment: Environment = {},
  logDestination?: DestinationStream,
): Promise<TemporaryServer> {
  const database = reserveTemporaryDatabase();
  const config = parseConfig({ PORT: '0', ...environment, DATABASE_URL: database.url });
  await prepareDatabase(database.url);
  try {
    const server = await startServer(config, createLogger(config.LOG_LEVEL, logDestination));
    return {
      url: server.url,
      databaseUrl: database.url,
      readFeedbackTexts: () => readFeedbackTexts(database.url),
      stop: async () => {
        await server.close();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
