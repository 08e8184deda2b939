import { expect, test } from 'vitest';

import { executeSql } from '../support/databaseFaults.js';
import {
  reserveTestDatabase,
  startServerOnDatabase,
  startTestServer,
} from '../support/fixtures.js';

test('reports ok with a migrated database', async () => {
  const server = await startTestServer();

  const response = await fetch(`${server.url}/health`);

  expect(response.status).toBe(200);
  expect(await response.json()).toEqual({ status: 'ok' });
});

test('gets 503 without the database', async () => {
  const server = await startServerOnDatabase(reserveTestDatabase());

  expect((await fetch(`${server.url}/health`)).status).toBe(503);
});

test('gets 503 without the feedback table', async () => {
  const server = await startTestServer();
  await executeSql(server.databaseUrl, 'drop table feedback');

  expect((await fetch(`${server.url}/health`)).status).toBe(503);
});
