import { captureScreen, expect, openVault, test } from '../support';
import { openFeedback, sendFeedback } from '../support/feedback';

const MESSAGE = 'I would love a bigger widget for my morning list.';

test('empty, too long and sent', async ({ page }) => {
  await openVault(page);
  await openFeedback(page);
  await captureScreen(page, 'feedback-empty');
  await page.getByLabel('Your feedback').fill(`${MESSAGE} `.repeat(101));
  await captureScreen(page, 'feedback-too-long');
  await sendFeedback(page, MESSAGE);
  await expect(page.getByText('Thank you')).toBeVisible();
  await captureScreen(page, 'feedback-sent');
});

test('offline', async ({ page }) => {
  await openVault(page, { scenario: 'offline' });
  await openFeedback(page);
  await sendFeedback(page, MESSAGE);
  await expect(page.getByText('No connection – try again later')).toBeVisible();
  await captureScreen(page, 'feedback-offline');
});
