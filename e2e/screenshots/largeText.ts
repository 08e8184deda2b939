import { captureScreen, chooseDirectory, launchApp, test } from '../support';

test('the tabs at 200% text', async ({ page }) => {
  await launchApp(page, { scenario: 'large-text' });
  await captureScreen(page, 'welcome-large-text');
  await chooseDirectory(page);
  await page.getByRole('button', { name: 'Home, folder' }).click();
  await captureScreen(page, 'lists-large-text');
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await captureScreen(page, 'tasks-large-text');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings-large-text');
  await page.getByRole('button', { name: 'Voice capture target' }).click();
  await captureScreen(page, 'file-picker-large-text');
});
