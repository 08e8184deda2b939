import { expect, test } from 'vitest';

import { executeSql } from '../support/databaseFaults.js';
import { startTestServer } from '../support/fixtures.js';
import { postFeedback, readError } from '../support/requests.js';

const LIMIT_OF_ONE = { RATE_LIMIT_MAX_REQUESTS: '1' };

function postForwarded(server: { url: string }, forwardedFor: string) {
  return postFeedback(server, { text: 'Hello' }, { 'X-Forwarded-For': forwardedFor });
}

test('a request over the limit gets 429 with Retry-After and is not stored', async () => {
  const server = await startTestServer(LIMIT_OF_ONE);
  await postFeedback(server, { text: 'First' });

  const response = await postFeedback(server, { text: 'Second' });

  expect(await readError(response)).toEqual({ status: 429, error: 'Too many requests' });
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(await server.readFeedbackTexts()).toEqual(['First']);
});

test('the limit resets after the window', async () => {
  const server = await startTestServer({ ...LIMIT_OF_ONE, RATE_LIMIT_WINDOW_SECONDS: '1' });
  const getStatus = async () => (await postFeedback(server)).status;
  await expect.poll(getStatus, { timeout: 5000 }).toBe(429);

  await expect.poll(getStatus, { timeout: 5000 }).toBe(204);
});

test('X-Forwarded-For is ignored by default', async () => {
  const server = await startTestServer(LIMIT_OF_ONE);
  await postForwarded(server, '192.0.2.1');

  expect((await postForwarded(server, '192.0.2.2')).status).toBe(429);
});

test('clients behind a trusted proxy have separate limits', async () => {
  const server = await startTestServer({ ...LIMIT_OF_ONE, TRUSTED_PROXY_COUNT: '1' });
  await postForwarded(server, '192.0.2.1');

  expect((await postForwarded(server, '192.0.2.2')).status).toBe(204);
});

test('a 503 does not count toward the limit', async () => {
  const server = await startTestServer(LIMIT_OF_ONE);
  await executeSql(server.databaseUrl, 'drop table feedback');
  await postFeedback(server);

  expect((await postFeedback(server)).status).toBe(503);
});

test('the health route is not limited', async () => {
  const server = await startTestServer(LIMIT_OF_ONE);
  await postFeedback(server);

  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});
