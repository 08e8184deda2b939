import { randomBytes } from 'node:crypto';

import { sql, type SQL } from 'drizzle-orm';

import { withDatabase } from '../src/database/connection.js';
import { applyMigrations } from '../src/database/migrations.js';
import { getErrorCode } from '../src/errors.js';
import { getDevelopmentConfig } from './developmentConfig.js';

const INVALID_CATALOG_NAME = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeOnCluster(databaseUrl: string, statement: SQL): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await withDatabase(maintenanceUrl, database => database.execute(statement));
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  // The cluster's default encoding depends on the system locale and may not cover Unicode.
  await executeOnCluster(
    databaseUrl,
    sql`create database ${name} template template0 encoding 'UTF8' locale 'C'`,
  );
}

/** Migrates the database that `databaseUrl` names, creating it if it does not exist. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await applyMigrations(databaseUrl);
  } catch (error) {
    if (getErrorCode(error) !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await createDatabase(databaseUrl);
    await applyMigrations(databaseUrl);
  }
}

/** Reserves a unique name in the development cluster, without creating the database. */
export function reserveTemporaryDatabase(): TemporaryDatabase {
  const name = `tickjot_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentConfig().DATABASE_URL, name);
  return {
    url,
    drop: () =>
      executeOnCluster(url, sql`drop database if exists ${sql.identifier(name)} with (force)`),
  };
}
