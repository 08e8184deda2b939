import { expect, test } from 'vitest';

import { runEntryPoint } from '../support/commands.js';
import { executeSql } from '../support/databaseFaults.js';
import { createTestDatabase } from '../support/fixtures.js';

function runScript(databaseUrl: string, ...args: string[]) {
  return runEntryPoint('scripts/printRecentFeedback.ts', { DATABASE_URL: databaseUrl }, args);
}

test('prints the newest rows first, up to --limit', async () => {
  const databaseUrl = await createTestDatabase();
  await executeSql(databaseUrl, `insert into feedback (text) values ('A'), ('B'), ('C')`);

  const { stdout } = runScript(databaseUrl, '--limit', '2');

  expect(stdout.match(/^ {2}.*/gm)).toEqual(['  C', '  B']);
});

test('reports an empty table', async () => {
  const { stdout } = runScript(await createTestDatabase());

  expect(stdout).toMatch(/^No feedback in tickjot_test_\w+\.\n$/);
});

test('rejects an invalid --limit', async () => {
  expect(runScript(await createTestDatabase(), '--limit', 'all')).toMatchObject({
    status: 1,
    stderr: '--limit must be a positive integer, received "all"\n',
  });
});
