import { expect, test } from 'vitest';

import { readFeedbackTexts } from '../../dev/temporaryServer.js';
import {
  executeSql,
  startDatabaseProxy,
  withFeedbackTableLocked,
} from '../support/databaseFaults.js';
import { createTestDatabase, startServerOnDatabase, startTestServer } from '../support/fixtures.js';
import { postFeedback, readError } from '../support/requests.js';

async function startProxiedServer() {
  const databaseUrl = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  return { databaseUrl, proxy, server: await startServerOnDatabase(proxy.url) };
}

test('a refused connection gets 503', async () => {
  const { proxy, server } = await startProxiedServer();
  proxy.stop();

  const response = await postFeedback(server);

  expect(await readError(response)).toEqual({ status: 503, error: 'Database unavailable' });
});

test('the server recovers after the database restarts', async () => {
  const { databaseUrl, proxy, server } = await startProxiedServer();
  await postFeedback(server, { text: 'Before' });
  proxy.stop();
  await postFeedback(server, { text: 'During' });
  await proxy.restart();

  await postFeedback(server, { text: 'After' });

  expect(await readFeedbackTexts(databaseUrl)).toEqual(['Before', 'After']);
});

test('the server replaces an idle connection that PostgreSQL terminates', async () => {
  const server = await startTestServer();
  await postFeedback(server);
  await executeSql(
    server.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
  await expect.poll(() => server.logLines.join()).toContain('Idle database connection closed');

  expect((await postFeedback(server)).status).toBe(204);
});

test('with an unresponsive database, more requests than pool connections all get 503', async () => {
  const { proxy, server } = await startProxiedServer();
  proxy.setForwarding(false);

  const responses = await Promise.all(Array.from({ length: 15 }, () => postFeedback(server)));
  proxy.stop();

  expect(responses.map(response => response.status)).toEqual(Array(15).fill(503));
});

test('a connection that stops responding gets 503 and is not reused', async () => {
  const { proxy, server } = await startProxiedServer();
  await postFeedback(server);
  proxy.setForwarding(false);

  const timedOutResponse = await postFeedback(server);
  proxy.setForwarding(true);
  const nextResponse = await postFeedback(server);

  expect([timedOutResponse.status, nextResponse.status]).toEqual([503, 204]);
});

test('an insert blocked by a lock gets 503 and is not stored later', async () => {
  const server = await startTestServer();

  const response = await withFeedbackTableLocked(server.databaseUrl, () => postFeedback(server));

  expect(response.status).toBe(503);
  expect(await server.readFeedbackTexts()).toEqual([]);
});
