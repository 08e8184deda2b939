import { captureScreen, expect, launchApp, openVault, test } from '../support';

test.beforeEach(async ({ page }) => {
  await openVault(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('Settings', async ({ page }) => {
  await captureScreen(page, 'settings');
  await page.getByText(/^Tickjot \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
});

test('the filter', async ({ page }) => {
  await page.getByRole('button', { name: 'Show files' }).click();
  await captureScreen(page, 'filter');
  await page.getByRole('textbox', { name: 'Tag' }).fill('to do');
  await captureScreen(page, 'filter-invalid');
});

test('the file picker', async ({ page }) => {
  await page.getByRole('button', { name: 'Voice capture target' }).click();
  await captureScreen(page, 'file-picker');
  await page.getByRole('searchbox', { name: 'Search files' }).fill('garage');
  await captureScreen(page, 'file-picker-no-match');
});

test('Settings with a missing file', async ({ page, vault }) => {
  await page.getByRole('button', { name: 'Voice capture target' }).click();
  await page.getByRole('radio', { name: 'Kitchen refresh' }).click();
  vault.deleteFile('Home/Kitchen refresh.md');
  await launchApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Missing')).toBeVisible();
  await captureScreen(page, 'settings-missing-file');
});

test('Settings with an error toast', async ({ page }) => {
  await page.evaluate(() => {
    window.previewServices.fileSystem.pickDirectory = () =>
      Promise.reject(new Error('No bookmark'));
  });
  await page.getByRole('button', { name: 'Folder, Notes' }).click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen(page, 'settings-toast');
});
