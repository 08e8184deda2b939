import { fileURLToPath, URL } from 'node:url';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { withDatabase } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, async database => {
    // Serializes instances that deploy together. The lock is released with the connection.
    await database.execute(sql`select pg_advisory_lock(hashtext('tickjot_migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
