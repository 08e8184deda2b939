import { expect, test } from 'vitest';

import { runEntryPoint } from './support/commands.js';
import { waitForBlockedInsert, withFeedbackTableLocked } from './support/databaseFaults.js';
import { createTestDatabase, startTestProcess } from './support/fixtures.js';
import { postFeedback } from './support/requests.js';

test('without DATABASE_URL the process prints one line and exits with code 1', () => {
  expect(runEntryPoint('src/main.ts', { DATABASE_URL: undefined })).toEqual({
    status: 1,
    stdout: '',
    stderr: 'Invalid configuration. DATABASE_URL: must be a postgres:// URL\n',
  });
});

test('on SIGTERM a request in progress completes and the process exits with code 0', async () => {
  const databaseUrl = await createTestDatabase();
  const server = await startTestProcess('src/main.ts', { DATABASE_URL: databaseUrl });

  const { response, exitCode } = await withFeedbackTableLocked(databaseUrl, async () => {
    const response = postFeedback(server);
    await waitForBlockedInsert(databaseUrl);
    const exitCode = server.stop();
    await expect.poll(() => fetch(server.url).catch(() => 'refused')).toBe('refused');
    return { response, exitCode };
  });

  expect((await response).status).toBe(204);
  expect(await exitCode).toBe(0);
});
