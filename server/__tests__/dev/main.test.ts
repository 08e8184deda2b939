import { expect, test } from 'vitest';

import { readFeedbackTexts } from '../../dev/temporaryServer.js';
import { runEntryPoint } from '../support/commands.js';
import { startDatabaseProxy } from '../support/databaseFaults.js';
import { reserveTestDatabase, startTestProcess } from '../support/fixtures.js';
import { postFeedback } from '../support/requests.js';

test('creates and migrates a missing database', async () => {
  const databaseUrl = reserveTestDatabase();
  const server = await startTestProcess('dev/main.ts', { DATABASE_URL: databaseUrl });

  await postFeedback(server, { text: 'Hello' });

  expect(await readFeedbackTexts(databaseUrl)).toEqual(['Hello']);
});

test('without a reachable database, prints one line and exits with code 0', async () => {
  const proxy = await startDatabaseProxy(reserveTestDatabase());
  proxy.stop();

  const { status, stdout, stderr } = runEntryPoint('dev/main.ts', { DATABASE_URL: proxy.url });

  expect(stdout + stderr).toMatch(/^Feedback server not started: .*Start PostgreSQL.*\n$/);
  expect(status).toBe(0);
});
