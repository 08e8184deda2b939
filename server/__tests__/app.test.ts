import { describe, expect, test } from 'vitest';

import { startTestServer } from './support/fixtures.js';
import { postFeedback, readError } from './support/requests.js';

test('feedback has no read route', async () => {
  const server = await startTestServer();

  const response = await fetch(`${server.url}/feedback`);

  expect(await readError(response)).toEqual({ status: 404, error: 'Not found' });
});

describe('CORS', () => {
  const origin = 'http://localhost:8081';

  async function getPreflightHeaders(allowedOrigins: string | undefined) {
    const server = await startTestServer({ CORS_ALLOWED_ORIGINS: allowedOrigins });
    const response = await fetch(`${server.url}/feedback`, {
      method: 'OPTIONS',
      headers: {
        Origin: origin,
        'Access-Control-Request-Method': 'POST',
        'Access-Control-Request-Headers': 'content-type',
      },
    });
    return response.headers;
  }

  test('allows no origin by default', async () => {
    const headers = await getPreflightHeaders(undefined);

    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });

  test('does not allow an unlisted origin', async () => {
    const headers = await getPreflightHeaders('http://localhost:8082');

    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });

  test('allows a JSON request from a listed origin', async () => {
    const headers = await getPreflightHeaders(origin);

    expect(headers.get('Access-Control-Allow-Origin')).toBe(origin);
    expect(headers.get('Access-Control-Allow-Headers')).toBe('content-type');
  });

  test('exposes an error response to a listed origin', async () => {
    const server = await startTestServer({ CORS_ALLOWED_ORIGINS: origin });

    const response = await postFeedback(server, { text: '' }, { Origin: origin });

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(origin);
  });
});
