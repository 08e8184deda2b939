import { userInfo } from 'node:os';

import pg from 'pg';
import { expect, test } from 'vitest';

import { getDevelopmentConfig } from '../../dev/developmentConfig.js';

test('defaults to tickjot_development as the operating system user', () => {
  const { database, user } = new pg.Client(getDevelopmentConfig({}).DATABASE_URL);

  expect({ database, user }).toEqual({
    database: 'tickjot_development',
    user: userInfo().username,
  });
});

test('DATABASE_URL overrides the default', () => {
  const DATABASE_URL = 'postgres://localhost/other';

  expect(getDevelopmentConfig({ DATABASE_URL }).DATABASE_URL).toBe(DATABASE_URL);
});

test("allows the preview's origin", () => {
  expect(getDevelopmentConfig({}).CORS_ALLOWED_ORIGINS).toContain('http://localhost:8081');
});

test('binds to loopback regardless of HOST', () => {
  expect(getDevelopmentConfig({ HOST: '0.0.0.0' }).HOST).toBe('127.0.0.1');
});
