import type { TemporaryServer } from '../server/dev/temporaryServer.js';
import { expect, openVault, test as baseTest } from './support';
import { openFeedback, sendFeedback } from './support/feedback';

const MESSAGE = 'Größer, bitte: C++ & 50% 🌱';

const test = baseTest.extend<{ server: TemporaryServer }>({
  server: async ({ previewOrigin }, use) => {
    // The server is an ES module, which this CommonJS file cannot import statically on Node 20.
    const { startTemporaryServer } = await import('../server/dev/temporaryServer.js');
    const environment = { CORS_ALLOWED_ORIGINS: previewOrigin, LOG_LEVEL: 'silent' };
    const server = await startTemporaryServer(environment);
    await use(server);
    await server.stop();
  },
  feedbackApiUrl: ({ server }, use) => use(server.url),
});

test('feedback becomes exactly one row in the real server’s database', async ({ page, server }) => {
  await openVault(page);
  await openFeedback(page);
  await sendFeedback(page, MESSAGE);
  await expect(page.getByText('Thank you')).toBeVisible();
  expect(await server.readFeedbackTexts()).toEqual([MESSAGE]);
});

test('acceptance: feedback sent offline shows an error and keeps the draft', async ({ page }) => {
  await openVault(page, { scenario: 'offline' });
  await openFeedback(page);
  await sendFeedback(page, MESSAGE);
  await expect(page.getByText('No connection – try again later')).toBeVisible();
  await expect(page.getByLabel('Your feedback')).toHaveValue(MESSAGE);
});
