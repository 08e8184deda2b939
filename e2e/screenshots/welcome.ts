import { captureScreen, expect, launchApp, openVault, test } from '../support';

test('Welcome at first launch', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByRole('button', { name: 'Choose folder' })).toBeVisible();
  await captureScreen(page, 'welcome');
});

test('Welcome after a picker error', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => {
    window.previewServices.fileSystem.pickDirectory = () =>
      Promise.reject(new Error('No bookmark'));
  });
  await page.getByRole('button', { name: 'Choose folder' }).click();
  await expect(page.getByText('That folder couldn’t be opened')).toBeVisible();
  await captureScreen(page, 'welcome-picker-failed');
});

test('Welcome after access is lost', async ({ page }) => {
  await openVault(page);
  await expect(page.getByText('Reading', { exact: true })).toBeVisible();
  await launchApp(page, { scenario: 'access-lost' });
  await expect(page.getByText('Choose your folder again')).toBeVisible();
  await captureScreen(page, 'welcome-access-lost');
});
