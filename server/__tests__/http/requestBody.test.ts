import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, test } from 'vitest';

import { startTestServer } from '../support/fixtures.js';
import { postBody, postFeedback, readError } from '../support/requests.js';

const MAX_BODY_BYTES = 65_536;
const VALID_BODY = '{"text":"Hello"}';

describe.each([
  ['a body with Content-Length', (body: string) => body],
  ['a chunked body', (body: string) => new Blob([body]).stream()],
])('%s', (_description, createBody) => {
  test('of 64 KB is accepted', async () => {
    const body = createBody(VALID_BODY.padEnd(MAX_BODY_BYTES));

    expect((await postBody(await startTestServer(), body)).status).toBe(204);
  });

  test.each([MAX_BODY_BYTES + 1, 1_000_000])('of %i bytes gets 413', async byteCount => {
    const response = await postBody(
      await startTestServer(),
      createBody(VALID_BODY.padEnd(byteCount)),
    );

    expect(await readError(response)).toEqual({
      status: 413,
      error: 'Request body exceeds 65536 bytes',
    });
  });
});

test.each(['', '{"text":', 'text=Hello'])('malformed JSON %j gets 400', async body => {
  const response = await postBody(await startTestServer(), body);

  expect(await readError(response)).toEqual({
    status: 400,
    error: 'Malformed JSON in request body',
  });
});

test('invalid UTF-8 gets 400', async () => {
  const body = Buffer.from('{"text":"café"}', 'latin1');

  const response = await postBody(await startTestServer(), body);

  expect(await readError(response)).toEqual({
    status: 400,
    error: 'Request body is not valid UTF-8',
  });
});

test('a byte order mark before the JSON is ignored', async () => {
  const server = await startTestServer();

  await postBody(server, `\uFEFF${VALID_BODY}`);

  expect(await server.readFeedbackTexts()).toEqual(['Hello']);
});

test.each([
  ['application/json; charset=utf-8', 204],
  ['text/plain', 415],
  ['application/x-www-form-urlencoded', 415],
])('Content-Type %s gets %i', async (contentType, expectedStatus) => {
  const server = await startTestServer();

  const response = await postFeedback(server, { text: 'Hello' }, { 'Content-Type': contentType });

  expect(response.status).toBe(expectedStatus);
});

test('an aborted upload is logged as a client error', async () => {
  const server = await startTestServer();
  const upload = request(`${server.url}/feedback`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Length': 100, Expect: '100-continue' },
  });
  await once(upload, 'continue');

  await once(upload.destroy(), 'error');

  await expect.poll(() => server.logLines).toEqual([expect.stringContaining('"status":400')]);
});
