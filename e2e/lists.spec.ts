import type { Page } from '@playwright/test';
import { expect, launchApp, openVault, test } from './support';

const TASKS = '- [ ] One\n- [x] Two\n';
const TAGGED = `---\ntags: [todo]\n---\n${TASKS}`;

const getFileRows = (page: Page) => page.getByRole('button', { name: /of \d+ open$/ });

test.describe('with three files, one of them tagged', () => {
  test.use({ files: { 'a.md': TAGGED, 'b.md': TASKS, 'c.md': TASKS } });

  test('acceptance: only the file tagged todo is listed at first', async ({ page }) => {
    await openVault(page);
    await expect(getFileRows(page)).toHaveText(['a1/2']);
  });

  test('acceptance: switching the filter to any lists all three files', async ({ page }) => {
    await openVault(page);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Show files' }).click();
    await page.getByRole('radio', { name: 'Any file with tasks' }).click();
    await page.getByLabel('Settings, back').click();
    await page.getByRole('tab', { name: 'Lists' }).click();
    await expect(getFileRows(page)).toHaveText(['a1/2', 'b1/2', 'c1/2']);
  });

  test('a file that was tagged on disk is listed after a relaunch', async ({ page, vault }) => {
    await openVault(page);
    await expect(getFileRows(page)).toHaveCount(1);
    vault.writeFile('c.md', TAGGED);
    await launchApp(page);
    await expect(getFileRows(page)).toHaveText(['a1/2', 'c1/2']);
  });

  test('a file that is not UTF-8 is named with its cause', async ({ page, vault }) => {
    vault.writeFile('old.md', Uint8Array.of(0x63, 0x61, 0x66, 0xe9));
    await openVault(page);
    await page.getByRole('button', { name: 'Some files were skipped' }).click();
    await expect(page.getByText('old.md')).toBeVisible();
    await expect(page.getByText('It isn’t UTF-8 text.')).toBeVisible();
  });
});

test.describe('with work/a.md', () => {
  test.use({ files: { 'work/a.md': TAGGED } });

  test('acceptance: the file appears under a directory named work', async ({ page }) => {
    await openVault(page);
    await page.getByRole('button', { name: 'work, folder', expanded: false }).click();
    await expect(getFileRows(page)).toHaveText(['a1/2']);
  });
});
