import type { Page } from '@playwright/test';
import { createTaskUrl } from '../../src/navigation/taskLinks';
import { captureScreen, expect, openVault, swipeBy, test } from '../support';
import {
  changeSetting,
  createLinkToTask,
  getAddField,
  getCircle,
  getTaskRow,
  openList,
} from '../support/fileList';

const FRONTMATTER = '---\ntags: [todo]\n---\n';

const emitLink = (page: Page, url: string) =>
  page.evaluate(link => window.previewServices.links.emitUrl(link), url);

test('File list', async ({ page }) => {
  await openVault(page);
  await openList(page, 'Kitchen refresh', 'Home');
  await captureScreen(page, 'file-list');
  await getCircle(page, 'Order grout').click();
  await captureScreen(page, 'file-list-ticked');
});

test('File list at 200% text', async ({ page }) => {
  await openVault(page, { scenario: 'large-text' });
  await openList(page, 'Kitchen refresh', 'Home');
  await captureScreen(page, 'file-list-large-text');
  await getAddField(page).fill('Ask the plumber tomorrow');
  await captureScreen(page, 'file-list-large-text-adding');
});

test('the "+" row', async ({ page }) => {
  await openVault(page);
  await openList(page, 'Kitchen refresh', 'Home');
  await getAddField(page).fill('Ask the plumber about the tap tomorrow');
  await captureScreen(page, 'file-list-adding');
  await getAddField(page).fill('');
  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(getAddField(page)).toHaveValue(/next task/i);
  await captureScreen(page, 'file-list-dictating');
});

test('swipe actions and the flag sheet', async ({ page }) => {
  await openVault(page);
  await openList(page, 'Website', 'work');
  await swipeBy(getTaskRow(page, 'Read the launch post'), { x: -180 });
  await captureScreen(page, 'file-list-swipe');
  await page.getByRole('button', { name: 'Flag', exact: true }).click();
  await captureScreen(page, 'flag-picker');
});

test('a conflict', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Website', 'work');
  vault.writeFile('work/Website.md', vault.readFile('work/Website.md').replace('about', 'team'));
  await getCircle(page, 'Write the about page').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen(page, 'file-list-conflict');
});

test('a highlighted task, with the "+" row at the top', async ({ page, vault }) => {
  await openVault(page);
  await changeSetting(page, 'radio', 'Top');
  const path = 'work/Website.md';
  await emitLink(page, createLinkToTask(path, vault.readFile(path), 'Read the launch post'));
  await captureScreen(page, 'file-list-highlight');
});

for (const [name, scenario, fileId, title] of [
  ['downloading', 'download-failed', 'Lisbon trip.md', 'Downloading…'],
  ['download-failed', 'download-failed', 'Taxes.md', 'The download didn’t finish'],
  ['loading', 'slow-scan', 'work/Website.md', 'Opening your list…'],
] as const) {
  test(`the ${name} state`, async ({ page }) => {
    await openVault(page, { scenario });
    await emitLink(page, createTaskUrl({ fileId, id: '' }));
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `file-list-${name}`);
  });
}

test.describe('a vault of edge cases', () => {
  test.use({
    files: {
      'Old export.md': new Uint8Array([0xff, 0xfe, 0x41, 0]),
      'Empty.md': FRONTMATTER,
      'Errands.md': `${FRONTMATTER}- [x] Return the parcel\n- [x] Post the card\n- [ ] Buy lemons\n`,
      'a/b/c/d/e/f/Long.md': [
        `${FRONTMATTER}# Everything to sort out before the family comes to stay in the spring`,
        '## A heading with **bold** words that is much too long to fit on a single line',
        '- [ ] Write to the council about the **bins**, the `B-12` permit and [the form](https://example.com) #ready-for-review 📅 2027-01-08',
        '  - [ ] اتصل بالبنك بشأن الحساب الجديد قبل نهاية الأسبوع',
        '    - [ ] 銀行に電話して新しい口座について確認する',
        '      - [x] Fourth level',
        '        - [ ] Fifth level #agent-working 📅 2027-03-01',
        '- [ ] A long note',
        ...Array.from({ length: 12 }, (_, index) => `  Line ${index + 1} of the note`),
      ].join('\n'),
    },
  });

  test('an empty list', async ({ page }) => {
    await openVault(page);
    await openList(page, 'Empty');
    await captureScreen(page, 'file-list-empty');
  });

  test('a finished list', async ({ page }) => {
    await openVault(page);
    await openList(page, 'Errands');
    await getCircle(page, 'Buy lemons').click();
    await captureScreen(page, 'file-list-confetti');
    await expect(page.getByTestId('confetti')).toBeHidden();
    await captureScreen(page, 'file-list-finished');
  });

  test('a finished list with completed tasks hidden', async ({ page }) => {
    await openVault(page);
    await changeSetting(page, 'switch', 'Show completed');
    await openList(page, 'Errands');
    await getCircle(page, 'Buy lemons').click();
    await expect(page.getByText('All done here')).toBeVisible();
    await captureScreen(page, 'file-list-all-done');
  });

  test('long, right-to-left and CJK text', async ({ page }) => {
    await openVault(page);
    for (const name of 'abcdef') {
      await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
    }
    await openList(page, 'Everything.*');
    await captureScreen(page, 'file-list-long-text');
    await getAddField(page).focus();
    await captureScreen(page, 'file-list-scrolled');
  });

  test('an unreadable file', async ({ page }) => {
    await openVault(page);
    await emitLink(page, createTaskUrl({ fileId: 'Old export.md', id: '' }));
    await expect(page.getByText('This file can’t be opened')).toBeVisible();
    await captureScreen(page, 'file-list-unreadable');
  });

  test('a file that is gone', async ({ page, vault }) => {
    await openVault(page);
    await openList(page, 'Errands');
    vault.deleteFile('Errands.md');
    await getAddField(page).fill('Buy stamps');
    await getAddField(page).press('Enter');
    await expect(page.getByText('This file is no longer here')).toBeVisible();
    await captureScreen(page, 'file-list-gone');
  });
});
