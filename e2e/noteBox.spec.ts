import { expect, openVault, swipeBy, test } from './support';
import { openList } from './support/fileList';

const NOTE = Array.from({ length: 30 }, (_, index) => `  - Step ${index + 1}\n`).join('');

test.use({ files: { 'Steps.md': `---\ntags: [todo]\n---\n- [ ] Follow the steps\n${NOTE}` } });

test.beforeEach(async ({ page }) => {
  await openVault(page);
  await openList(page, 'Steps');
});

test('a long note scrolls inside a box of 160 pt', async ({ page }) => {
  const box = page.getByTestId('note-box');
  await expect(box).toHaveJSProperty('clientHeight', 160);
  await swipeBy(box, { y: -120 });
  await expect(box).not.toHaveJSProperty('scrollTop', 0);
});

test('a long note fades at its bottom edge until it is scrolled to the end', async ({ page }) => {
  await expect(page.getByTestId('note-fade')).toBeVisible();
  await page.getByText('Step 30').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('note-fade')).toBeHidden();
});
