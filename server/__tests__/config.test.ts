import { expect, test } from 'vitest';

import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://localhost/tickjot';

test('the defaults bind to loopback and trust no origin or proxy', () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    CORS_ALLOWED_ORIGINS: [],
    TRUSTED_PROXY_COUNT: 0,
  });
});

test('an empty variable takes its default', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(8787);
});

test('CORS_ALLOWED_ORIGINS is a comma-separated list', () => {
  const config = parseConfig({
    DATABASE_URL,
    CORS_ALLOWED_ORIGINS: 'http://localhost:8081, https://example.com',
  });

  expect(config.CORS_ALLOWED_ORIGINS).toEqual(['http://localhost:8081', 'https://example.com']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/tickjot'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
  ['CORS_ALLOWED_ORIGINS', '*'],
  ['CORS_ALLOWED_ORIGINS', 'https://example.com/'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['RATE_LIMIT_MAX_REQUESTS', '0'],
  ['RATE_LIMIT_WINDOW_SECONDS', '1.5'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

test('the error omits the value of DATABASE_URL', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:password@localhost' })).toThrow(
    /^Invalid configuration\. DATABASE_URL: must be a postgres:\/\/ URL$/,
  );
});
