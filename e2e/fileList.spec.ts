import { dragTo, expect, openVault, swipeBy, test } from './support';
import {
  changeSetting,
  getAddField,
  getBox,
  getCircle,
  getTaskRow,
  openList,
  pressSwipeAction,
} from './support/fileList';

const FRONTMATTER = '---\ntags: [todo]\n---\n';
const ERRANDS = `${FRONTMATTER}- [ ] Call bank\n  Ask about the fee\n- [ ] Buy milk\n`;
const BOARD = `${FRONTMATTER}## Now\n- [ ] A\n  - [ ] A1\n- [x] Done\n- [ ] B\n## Later\n- [ ] C\n`;
const WINDOWS = '\uFEFF---\r\ntags: [todo]\r\n---\r\n* [ ] A  \r\n\tnote\r\n\t- [x] A1\r\n- [ ] B';

test.use({ files: { 'Errands.md': ERRANDS, 'Board.md': BOARD, 'Windows.md': WINDOWS } });

test('acceptance: tapping the circle writes [x] to the file', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Errands');
  await getCircle(page, 'Call bank').tap();
  await expect.poll(() => vault.readFile('Errands.md')).toBe(ERRANDS.replace('[ ]', '[x]'));
});

test('acceptance: a dragged task leaves the other’s note in place', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Errands');
  await dragTo(getTaskRow(page, 'Buy milk'), getTaskRow(page, 'Call bank'), -10);
  await expect
    .poll(() => vault.readFile('Errands.md'))
    .toBe(`${FRONTMATTER}- [ ] Buy milk\n- [ ] Call bank\n  Ask about the fee\n`);
});

test('acceptance: with top placement the new line follows the frontmatter', async ({
  page,
  vault,
}) => {
  await openVault(page);
  await changeSetting(page, 'radio', 'Top');
  await openList(page, 'Errands');
  await getAddField(page).fill('Pay rent');
  await getAddField(page).press('Enter');
  await expect
    .poll(() => vault.readFile('Errands.md'))
    .toBe(ERRANDS.replace('- [ ]', '- [ ] Pay rent\n- [ ]'));
});

test('acceptance: a flag shows as a chip, and a second replaces it', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Errands');
  for (const [label, tag] of [
    ['Needs input', '#needs-input'],
    ['Failed', '#failed'],
  ] as const) {
    await pressSwipeAction(page, 'Buy milk', 'Flag');
    await page.getByRole('radio', { name: label }).tap();
    await expect(getTaskRow(page, 'Buy milk')).toHaveText(`Buy milk${label}`);
    await expect.poll(() => vault.readFile('Errands.md')).toContain(`- [ ] Buy milk ${tag}\n`);
  }
});

test('acceptance: a line edited elsewhere is reloaded and not written', async ({ page, vault }) => {
  const editedContent = ERRANDS.replace('Call bank', 'Call the bank');
  await openVault(page);
  await openList(page, 'Errands');
  vault.writeFile('Errands.md', editedContent);
  await getCircle(page, 'Call bank').tap();
  await expect(page.getByTestId('toast')).toHaveText('File changed elsewhere – reloaded');
  await expect(getCircle(page, 'Call the bank')).not.toBeChecked();
  expect(vault.readFile('Errands.md')).toBe(editedContent);
});

test('a row can be dragged by its note', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Errands');
  await dragTo(page.getByText('Ask about the fee'), getTaskRow(page, 'Buy milk'), 10);
  await expect
    .poll(() => vault.readFile('Errands.md'))
    .toBe(`${FRONTMATTER}- [ ] Buy milk\n- [ ] Call bank\n  Ask about the fee\n`);
});

test('Delete and then Undo restore the bytes', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Windows');
  await pressSwipeAction(page, 'A', 'Delete');
  await expect.poll(() => vault.readFile('Windows.md')).not.toContain('note');
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect.poll(() => vault.readFile('Windows.md')).toBe(WINDOWS);
});

test('a failed write reverts the circle and says why', async ({ page }) => {
  await openVault(page, { scenario: 'write-failed' });
  await openList(page, 'Errands');
  await getCircle(page, 'Call bank').tap();
  await expect(page.getByTestId('toast')).toContainText('out of space');
  await expect(getCircle(page, 'Call bank')).not.toBeChecked();
});

test('reopening a task takes it out of today’s count', async ({ page }) => {
  await openVault(page);
  await openList(page, 'Board');
  for (const [text, message] of [
    ['A', 'First one today'],
    ['B', '2 today'],
    ['B', 'Back on the list'],
    ['C', '2 today'],
  ] as const) {
    await getCircle(page, text).tap();
    await expect(page.getByTestId('toast')).toContainText(message);
  }
});

test('the "+" row stays focused for the next task', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Errands');
  await getAddField(page).tap();
  await page.keyboard.type('One\nTwo\n', { delay: 30 });
  await expect.poll(() => vault.readFile('Errands.md')).toBe(`${ERRANDS}- [ ] One\n- [ ] Two\n`);
  await expect(getAddField(page)).toBeFocused();
});

test('swiping a row closes the one that was open', async ({ page }) => {
  await openVault(page);
  await openList(page, 'Board');
  await swipeBy(getTaskRow(page, 'B'), { x: -180 });
  await swipeBy(getTaskRow(page, 'C'), { x: -180 });
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
  await expect(getCircle(page, 'B')).toBeInViewport();
});

test('a swipe with the mouse does not also open the task', async ({ page }) => {
  await openVault(page);
  await openList(page, 'Board');
  await getTaskRow(page, 'B').hover({ position: { x: 300, y: 20 } });
  const { y } = await getBox(getTaskRow(page, 'B'));
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Flag', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Failed' })).toBeVisible();
});

test('a block crosses a heading with completed tasks hidden', async ({ page, vault }) => {
  await openVault(page);
  await changeSetting(page, 'switch', 'Show completed');
  await openList(page, 'Board');
  await dragTo(getTaskRow(page, 'A'), getTaskRow(page, 'C'), 10);
  await expect
    .poll(() => vault.readFile('Board.md'))
    .toBe(`${FRONTMATTER}## Now\n- [x] Done\n- [ ] B\n## Later\n- [ ] C\n- [ ] A\n  - [ ] A1\n`);
});

test('a subtask dropped under another task springs back and says why', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Board');
  const row = getTaskRow(page, 'A1');
  const originalBox = await row.boundingBox();
  await dragTo(row, getTaskRow(page, 'C'), 10);
  await expect(page.getByTestId('toast')).toHaveText('A subtask stays with its task.');
  await expect.poll(() => row.boundingBox()).toEqual(originalBox);
  expect(vault.readFile('Board.md')).toBe(BOARD);
});

test('a drag after a deletion lands where it is dropped', async ({ page, vault }) => {
  await openVault(page);
  await openList(page, 'Board');
  await pressSwipeAction(page, 'A', 'Delete');
  await expect(getTaskRow(page, 'A1')).toBeHidden();
  await dragTo(getTaskRow(page, 'C'), getTaskRow(page, 'B'), -5);
  await expect
    .poll(() => vault.readFile('Board.md'))
    .toBe(`${FRONTMATTER}## Now\n- [x] Done\n- [ ] C\n- [ ] B\n## Later\n`);
});

test('with Reduce Motion a finished list fades in without confetti', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openVault(page);
  await openList(page, 'Errands');
  await getCircle(page, 'Call bank').tap();
  await getCircle(page, 'Buy milk').tap();
  await expect(getCircle(page, 'Buy milk')).toBeChecked();
  expect(await page.getByTestId('confetti').count()).toBe(0);
  await expect(page.getByText('All done here')).toBeVisible();
});

test('the last row can be dragged after a task was added at the top', async ({ page, vault }) => {
  await openVault(page);
  await changeSetting(page, 'radio', 'Top');
  await openList(page, 'Errands');
  await getAddField(page).pressSequentially('Pay rent\n');
  await expect(page.getByTestId('toast')).toContainText('Task added');
  await dragTo(getTaskRow(page, 'Buy milk'), getTaskRow(page, 'Call bank'), -10);
  await expect
    .poll(() => vault.readFile('Errands.md'))
    .toBe(`${FRONTMATTER}- [ ] Pay rent\n- [ ] Buy milk\n- [ ] Call bank\n  Ask about the fee\n`);
});
