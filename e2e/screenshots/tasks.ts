import { captureScreen, expect, launchApp, openVault, test } from '../support';
import { getCircle } from '../support/fileList';
import {
  getAnytimeToggle,
  getSearchField,
  openTasksTab,
  scrollTasksToEnd,
} from '../support/tasksTab';

const TAGGED = '---\ntags: [todo]\n---\n';

test('Tasks with the sample vault', async ({ page }) => {
  await openVault(page);
  await openTasksTab(page);
  await captureScreen(page, 'tasks');

  await getCircle(page, 'Call the bank').click();
  await expect(getCircle(page, 'Call the bank')).toBeHidden();
  await captureScreen(page, 'tasks-after-tick');

  await expect(async () => {
    await scrollTasksToEnd(page);
    await expect(getAnytimeToggle(page)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'tasks-anytime-collapsed');
  await getAnytimeToggle(page).click();
  await captureScreen(page, 'tasks-anytime-expanded');
});

test('Tasks during a search', async ({ page }) => {
  await openVault(page);
  await openTasksTab(page);
  await getSearchField(page).fill('kitchen');
  await captureScreen(page, 'tasks-search');
  await getSearchField(page).fill('zebra');
  await expect(page.getByText('No open task matches')).toBeVisible();
  await captureScreen(page, 'tasks-no-results');
});

test('Tasks before the first result', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => {
    window.previewServices.fileSystem.readFiles = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Choose folder' }).click();
  await openTasksTab(page);
  await captureScreen(page, 'tasks-loading');
});

test('Tasks after a failed rescan', async ({ page }) => {
  await openVault(page);
  await openTasksTab(page);
  await expect(getCircle(page, 'Call the bank')).toBeVisible();
  await page.evaluate(() => {
    const { fileSystem, lifecycle } = window.previewServices;
    fileSystem.listFiles = () => Promise.reject(new Error('I/O failure'));
    lifecycle.emit('foreground');
  });
  await expect(page.getByText('These tasks may be out of date.')).toBeVisible();
  await captureScreen(page, 'tasks-rescan-failed');
});

test.describe('with one open task', () => {
  test.use({ files: { 'Inbox.md': `${TAGGED}- [ ] Water the plants\n` } });

  test('Tasks when everything is done', async ({ page }) => {
    await openVault(page);
    await openTasksTab(page);
    await getCircle(page, 'Water the plants').click();
    await expect(page.getByRole('heading', { name: 'All done' })).toBeVisible();
    await expect(page.getByTestId('confetti')).toBeHidden();
    await captureScreen(page, 'tasks-all-done');
  });
});

test.describe('with no tasks', () => {
  test.use({ files: { 'Note.md': 'Prose only\n' } });

  test('Tasks with nothing open', async ({ page }) => {
    await openVault(page);
    await openTasksTab(page);
    await expect(page.getByText('Nothing to do right now')).toBeVisible();
    await captureScreen(page, 'tasks-empty');
  });
});

test.describe('with an untagged file', () => {
  test.use({ files: { 'Note.md': '- [ ] Task\n' } });

  test('Tasks that the filter empties', async ({ page }) => {
    await openVault(page);
    await openTasksTab(page);
    await expect(page.getByRole('button', { name: 'Show that file' })).toBeVisible();
    await captureScreen(page, 'tasks-filtered');
  });
});

test.describe('with long, right-to-left and CJK text', () => {
  test.use({
    files: {
      'Long.md':
        `${TAGGED}# Everything that has to happen before the move to the new flat in spring\n` +
        '- [ ] Ask the **letting agent** whether the deposit can be returned before the inspection, ' +
        'and copy in [[Maria]] #needs-input 📅 2026-12-01\n',
      'Arabic.md': `${TAGGED}# قائمة التسوق\n- [ ] اشترِ الخبز والحليب من السوق #important\n`,
      'Japanese.md': `${TAGGED}# 引っ越し\n- [ ] 市役所で転出届を提出して、郵便の転送を申し込む 📅 2027-01-12\n`,
    },
  });

  test('Tasks with difficult text', async ({ page }) => {
    await openVault(page);
    await openTasksTab(page);
    await captureScreen(page, 'tasks-long-text');
  });
});
