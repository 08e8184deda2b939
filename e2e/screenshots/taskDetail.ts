import { captureScreen, expect, openVault, test } from '../support';
import {
  getButton,
  getField,
  KITCHEN_PATH,
  moveOpenTask,
  openKitchenList,
  openTilesTask,
} from '../support/taskDetail';

const FRONTMATTER = '---\ntags: [todo]\n---\n';

test('task detail', async ({ page }) => {
  await openTilesTask(page);
  await captureScreen(page, 'detail');
  await getButton(page, 'Delete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-end');
  await getButton(page, /^Due date/).click();
  await captureScreen(page, 'detail-date-picker');
});

test('task detail of a plain task', async ({ page }) => {
  await openKitchenList(page);
  await getButton(page, 'Order grout').click();
  await captureScreen(page, 'detail-plain');
  await getButton(page, 'Dictate note').click();
  await expect(getField(page, 'Note')).not.toBeEmpty();
  await captureScreen(page, 'detail-dictation');
  await getButton(page, 'Cancel dictation').click();
  await getField(page, 'Task').fill('');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'detail-empty-text');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'detail-discard');
});

test('task detail after a conflict', async ({ page, vault }) => {
  await openTilesTask(page);
  await getField(page, 'Note').fill('Go with the green ones.');
  const content = vault.readFile(KITCHEN_PATH);
  vault.writeFile(
    KITCHEN_PATH,
    content.replace(/Three samples[^]*blue.png\)/, 'Blue is sold out.'),
  );
  await getButton(page, 'Save').click();
  await captureScreen(page, 'detail-conflict');
  vault.writeFile(KITCHEN_PATH, content.replace('Choose the tiles', 'Order the tiles'));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'detail-replace');
  await getButton(page, 'Replace').click();
  await captureScreen(page, 'detail-conflict-gone');
});

test('task detail after a failed write', async ({ page }) => {
  await openTilesTask(page, { scenario: 'write-failed' });
  await getField(page, 'Task').fill('Choose the green tiles');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'detail-write-failed');
});

test('task detail of a task that is gone', async ({ page, vault }) => {
  await openTilesTask(page);
  vault.writeFile(KITCHEN_PATH, FRONTMATTER);
  await page.getByRole('checkbox', { name: 'Done', exact: true }).click();
  await captureScreen(page, 'detail-gone');
});

test('task detail while its file downloads', async ({ page }) => {
  await openTilesTask(page);
  await getField(page, 'Note').fill('Go with the green ones.');
  await page.evaluate(() => {
    const { fileSystem, lifecycle } = window.previewServices;
    const listFiles = fileSystem.listFiles.bind(fileSystem);
    fileSystem.listFiles = async cursor => {
      const listing = await listFiles(cursor);
      const download = { modifiedAt: 0, downloadStatus: 'downloading' } as const;
      return { ...listing, entries: listing.entries.map(entry => ({ ...entry, ...download })) };
    };
    lifecycle.emit('foreground');
  });
  await expect(page.getByText('Waiting for the file')).toBeVisible();
  await captureScreen(page, 'detail-waiting');
});

test('task detail at 200% text', async ({ page }) => {
  await openTilesTask(page, { scenario: 'large-text' });
  await captureScreen(page, 'detail-large-text');
  await getButton(page, 'Delete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-large-text-end');
});

test('move sheet', async ({ page }) => {
  await openTilesTask(page);
  await getButton(page, 'Move to file…').click();
  await captureScreen(page, 'move');
  await page.getByLabel('Search files').fill('garden');
  await captureScreen(page, 'move-no-match');
});

test('move that rolls back', async ({ page }) => {
  await openTilesTask(page, { scenario: 'read-only-list' });
  await moveOpenTask(page, 'Inbox');
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen(page, 'move-failed');
});

test('picture viewer', async ({ page }) => {
  await openKitchenList(page);
  await getButton(page, 'Picture tiles-blue.png').click();
  await captureScreen(page, 'viewer');
});

test('unavailable pictures', async ({ page, vault }) => {
  vault.writeFile('attachments/tiles-green.png', 'not a picture');
  vault.writeFile(
    KITCHEN_PATH,
    vault.readFile(KITCHEN_PATH).replace('blue.png)', '$& ![[plan.png]]'),
  );
  await openKitchenList(page, { scenario: 'cloud-pictures' });
  await captureScreen(page, 'note-pictures-unavailable');
  await getButton(page, /^Picture tiles-green/).click();
  await captureScreen(page, 'viewer-unreadable');
  for (const state of ['downloading', 'download-failed', 'missing']) {
    await getButton(page, 'Next picture').click();
    await captureScreen(page, `viewer-${state}`);
  }
});

test.describe('a vault with one list of demanding tasks', () => {
  const longText = `Write to the housing association ${'about the shared stairwell '.repeat(5)}`;
  const body = [
    '- [ ] Plan the **spring** trip with `maps.md` and [[Packing list]]',
    '  ## Route',
    '  - Take the _early_ train, ~~not the bus~~',
    '    1. Book [the seats](https://example.com/seats)',
    '  > Pack light.',
    '  ```',
    '  LIS 07:40 → OPO 10:35',
    '  ```',
    '  Ask about the bikes.',
    '- [ ] اتصل بالبنك بشأن البطاقة الجديدة قبل نهاية الأسبوع',
    '  اسأل عن **الرسوم** وعن موعد وصول البطاقة إلى الفرع',
    '- [ ] 銀行に電話して新しいカードについて確認する',
    '  手数料と**到着日**を聞く。支店の営業時間も確認しておくこと。',
    `- [ ] ${longText}📅 2028-09-27`,
  ].join('\n');
  test.use({ files: { 'Notes.md': `${FRONTMATTER}${body}\n` } });

  test('rendered notes and long text', async ({ page }) => {
    await openVault(page);
    await getButton(page, /^Notes,/).click();
    await captureScreen(page, 'note-markdown');
    for (const [name, text] of [
      ['rtl', /^اتصل/],
      ['cjk', /^銀行/],
    ] as const) {
      await getButton(page, text).click();
      await captureScreen(page, `detail-${name}`);
      await getButton(page, 'Cancel').click();
    }
    await getButton(page, /^Write to/).click();
    await captureScreen(page, 'detail-long');
    await getButton(page, 'Move to file…').click();
    await captureScreen(page, 'move-no-other-file');
  });
});
