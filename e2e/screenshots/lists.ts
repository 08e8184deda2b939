import type { Page } from '@playwright/test';
import { captureScreen, expect, launchApp, openVault, test } from '../support';

const LIST = '---\ntags: [todo]\n---\n- [x] One\n- [ ] Two\n- [ ] Three\n';

function expandDirectory(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, folder` }).click();
}

/** Makes every later listing fail. */
function failListing(page: Page) {
  return page.evaluate(() => {
    window.previewServices.fileSystem.listFiles = () => Promise.reject(new Error('I/O failure'));
  });
}

test('Lists with cloud files', async ({ page }) => {
  await openVault(page, { scenario: 'download-failed' });
  await expandDirectory(page, 'Home');
  await captureScreen(page, 'lists');
});

test('Lists after a tick', async ({ page }) => {
  await openVault(page);
  await expandDirectory(page, 'Home');
  await page.getByRole('button', { name: 'Kitchen refresh' }).click();
  await page.getByRole('checkbox', { name: 'Choose the tiles' }).click();
  await page.getByLabel('Lists, back').click();
  await expect(page.getByText('1 done today')).toBeVisible();
  await captureScreen(page, 'lists-done-today');
});

test('Lists after a failed rescan', async ({ page }) => {
  await openVault(page);
  await expect(page.getByText('20 open')).toBeVisible();
  await failListing(page);
  await page.evaluate(() => window.previewServices.lifecycle.emit('foreground'));
  await expect(page.getByText('These lists may be out of date.')).toBeVisible();
  await captureScreen(page, 'lists-rescan-failed');
});

test('Lists after a failed first scan', async ({ page }) => {
  await launchApp(page);
  await failListing(page);
  await page.getByRole('button', { name: 'Choose folder' }).click();
  await expect(page.getByText('Your folder couldn’t be read')).toBeVisible();
  await captureScreen(page, 'lists-scan-failed');
});

test('Lists before the first result', async ({ page }) => {
  await openVault(page, { scenario: 'slow-scan' });
  await expect(page.getByText('Looking for tasks…')).toBeVisible();
  await captureScreen(page, 'lists-loading');
});

test('Lists during a long scan', async ({ page, vault }) => {
  for (let index = 1; index <= 400; index++) vault.writeFile(`Archive/Week ${index}.md`, LIST);
  await launchApp(page);
  await page.evaluate(() => {
    const { fileSystem } = window.previewServices;
    const readFiles = fileSystem.readFiles.bind(fileSystem);
    let batchCount = 0;
    fileSystem.readFiles = paths =>
      ++batchCount === 1 ? readFiles(paths) : new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Choose folder' }).click();
  await expect(page.getByRole('progressbar', { name: 'Reading your notes' })).toBeVisible();
  await captureScreen(page, 'lists-scanning');
});

test.describe('with untagged files', () => {
  const paths = Array.from({ length: 12 }, (_, index) => `Note ${index}.md`);
  test.use({ files: Object.fromEntries(paths.map(path => [path, '- [ ] Task\n'])) });

  test('Lists that the filter empties', async ({ page }) => {
    await openVault(page);
    await expect(page.getByRole('button', { name: 'Show all 12 files' })).toBeVisible();
    await captureScreen(page, 'lists-filtered');
  });
});

test.describe('with no tasks', () => {
  test.use({ files: { 'Note.md': 'Prose only\n' } });

  test('Lists of a vault without tasks', async ({ page }) => {
    await openVault(page);
    await expect(page.getByRole('button', { name: 'Rescan' })).toBeVisible();
    await captureScreen(page, 'lists-no-tasks');
  });
});

test.describe('with unreadable files', () => {
  test.use({
    files: {
      'Inbox.md': LIST,
      'Archive/Recipes 2009.md': Uint8Array.of(0x63, 0x61, 0x66, 0xe9),
      'Chat export.md': 'x'.repeat(6 * 1024 * 1024),
      'work/Plan.md': '---\ntags: [todo\n---\n- [ ] Task\n',
    },
  });

  test('Lists and Skipped files', async ({ page }) => {
    await openVault(page);
    await expect(page.getByText('Some files were skipped')).toBeVisible();
    await captureScreen(page, 'lists-skipped');
    await page.getByText('Some files were skipped').click();
    await captureScreen(page, 'skipped-files');
  });
});

test.describe('with deep directories and long titles', () => {
  const names = ['Projects', 'Clients', '2027', 'Northern regional office', 'Phase 2', 'Drafts'];
  test.use({
    files: {
      [`${names.join('/')}/Everything that is left before the big spring launch.md`]: LIST,
      'Projects/Finished.md': LIST.replaceAll('[ ]', '[x]'),
      'A very long title that goes on well past the width of the phone and then some more.md': LIST,
      'قائمة التسوق الأسبوعية.md': LIST,
      '引っ越しの前にやることリスト.md': LIST,
    },
  });

  test('Lists six levels deep', async ({ page }) => {
    await openVault(page);
    for (const name of names) await expandDirectory(page, name);
    await captureScreen(page, 'lists-deep');
  });
});
