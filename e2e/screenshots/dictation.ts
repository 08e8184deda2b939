import type { Page } from '@playwright/test';
import { captureScreen, expect, openVault, test } from '../support';

const SCRIPT_TIMEOUT = { timeout: 30_000 };

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openCaptureSheet(page: Page, scenario?: string) {
  await openVault(page, scenario === undefined ? {} : { scenario });
  await pressButton(page, 'Add task');
}

test('capture sheet, dictated', async ({ page }) => {
  await openCaptureSheet(page, 'speech-first-use');
  await captureScreen(page, 'capture-empty');
  await pressButton(page, 'Dictate');
  await expect(page.getByText('Buy oat milk and coffee')).toBeVisible(SCRIPT_TIMEOUT);
  await captureScreen(page, 'capture-listening');
  await pressButton(page, 'Stop dictation');
  await captureScreen(page, 'capture-drafts');
  await pressButton(page, 'Renew my passport');
  await captureScreen(page, 'capture-editing');
  await pressButton(page, 'Add to Inbox');
  await captureScreen(page, 'capture-target');
});

test('capture sheet, long and non-Latin text', async ({ page }) => {
  await openCaptureSheet(page);
  await pressButton(page, 'Add to Inbox');
  await page.getByRole('radio', { name: /^Weekend errands/ }).click();
  const lines = [
    'Ask the council whether the tree by the garage needs a permit before anybody prunes it on Friday, flag ready for review',
    'اتصل بالبنك بخصوص البطاقة الجديدة',
    '週末までに図書館の本を返して、帰りに牛乳と卵を買う',
  ];
  await page.getByLabel('New task').fill(lines.join('\n'));
  await page.getByLabel('New task').fill('Pay rent tomorrow');
  await captureScreen(page, 'capture-long-text');
});

test('capture sheet, failed write', async ({ page }) => {
  await openCaptureSheet(page, 'write-failed');
  await page.getByLabel('New task').fill('Pay rent tomorrow');
  await pressButton(page, 'Add task');
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen(page, 'capture-write-failed');
});

test('capture sheet, permission denied', async ({ page }) => {
  await openCaptureSheet(page, 'permission-denied');
  await captureScreen(page, 'capture-permission-denied');
});

test('capture sheet, dictation off', async ({ page }) => {
  await openVault(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Dictation' }).click();
  await page.getByRole('tab', { name: 'Lists' }).click();
  await pressButton(page, 'Add task');
  await captureScreen(page, 'capture-dictation-off');
});

for (const scenario of [
  'speech-disabled',
  'speech-language',
  'speech-silent',
  'speech-interrupted',
]) {
  test(`capture sheet, ${scenario}`, async ({ page }) => {
    await openCaptureSheet(page, scenario);
    await pressButton(page, 'Dictate');
    if (scenario === 'speech-silent') {
      await expect(page.getByText('Listening…')).toBeVisible();
      await captureScreen(page, 'capture-waiting');
    }
    await expect(page.getByRole('alert')).toBeVisible(SCRIPT_TIMEOUT);
    await captureScreen(page, `capture-${scenario}`);
  });
}
