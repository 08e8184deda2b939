import { expect, test } from 'vitest';

import { readFeedbackTexts } from '../../dev/temporaryServer.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { runEntryPoint } from '../support/commands.js';
import { executeSql } from '../support/databaseFaults.js';
import { createTestDatabase } from '../support/fixtures.js';

async function createUnmigratedDatabase(): Promise<string> {
  const databaseUrl = await createTestDatabase();
  await executeSql(databaseUrl, 'drop table feedback; drop schema drizzle cascade');
  return databaseUrl;
}

test('the feedback table has only an id, the text and a creation time', async () => {
  const columns = await executeSql(
    await createTestDatabase(),
    `select column_name from information_schema.columns
     where table_name = 'feedback' order by ordinal_position`,
  );

  expect(columns.map(column => column.column_name)).toEqual(['id', 'text', 'created_at']);
});

test('a repeated migration keeps existing rows', async () => {
  const databaseUrl = await createTestDatabase();
  await executeSql(databaseUrl, `insert into feedback (text) values ('Hello')`);

  await applyMigrations(databaseUrl);

  expect(await readFeedbackTexts(databaseUrl)).toEqual(['Hello']);
});

test('concurrent migrations all succeed', async () => {
  const databaseUrl = await createUnmigratedDatabase();

  await Promise.all([applyMigrations(databaseUrl), applyMigrations(databaseUrl)]);

  expect(await readFeedbackTexts(databaseUrl)).toEqual([]);
});

test('the migrate command creates the table', async () => {
  const databaseUrl = await createUnmigratedDatabase();

  const { status } = runEntryPoint('src/migrate.ts', { DATABASE_URL: databaseUrl });

  expect(status).toBe(0);
  expect(await readFeedbackTexts(databaseUrl)).toEqual([]);
});
