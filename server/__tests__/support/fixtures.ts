import { onTestFinished } from 'vitest';

import { prepareDatabase, reserveTemporaryDatabase } from '../../dev/databases.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { startTemporaryServer } from '../../dev/temporaryServer.js';
import { parseConfig, type Environment } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';

// Every resource below is released when the calling test finishes.

/** Returns the URL of a database that does not exist yet. */
export function reserveTestDatabase(): string {
  const database = reserveTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

export async function createTestDatabase(): Promise<string> {
  const databaseUrl = reserveTestDatabase();
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

export async function startTestServer(environment: Environment = {}) {
  const logLines: string[] = [];
  const server = await startTemporaryServer(environment, { write: line => logLines.push(line) });
  onTestFinished(server.stop);
  return { ...server, logLines };
}

export async function startServerOnDatabase(databaseUrl: string) {
  const config = parseConfig({ DATABASE_URL: databaseUrl, PORT: '0' });
  const server = await startServer(config, createLogger('silent'));
  onTestFinished(server.close);
  return server;
}

export async function startTestProcess(entryPath: string, environment: Environment) {
  const server = await startServerProcess(entryPath, environment);
  onTestFinished(async () => {
    await server.stop();
  });
  return server;
}
