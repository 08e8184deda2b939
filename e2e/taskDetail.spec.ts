import { expect, launchApp, test } from './support';
import { pressSwipeAction } from './support/fileList';
import {
  getButton,
  getField,
  KITCHEN_PATH,
  moveOpenTask,
  openKitchenList,
  openTilesTask,
} from './support/taskDetail';

test.describe('Task detail', () => {
  test('acceptance: sets a flag and replaces it', async ({ page, vault }) => {
    await openKitchenList(page);
    for (const [label, tag] of [
      ['Needs input', '#needs-input'],
      ['Failed', '#failed'],
    ] as const) {
      await getButton(page, /^Order grout/).click();
      await page.getByRole('radio', { name: label }).click();
      await getButton(page, 'Save').click();
      await expect(getButton(page, /^Order grout/).getByText(label)).toBeVisible();
      await expect.poll(() => vault.readFile(KITCHEN_PATH)).toContain(`- [ ] Order grout ${tag}\n`);
    }
  });

  test('changes only the edited text and date in the file', async ({ page, vault }) => {
    const expectedContent = vault
      .readFile(KITCHEN_PATH)
      .replace('the tiles #needs-input 📅 2027-01-11', 'the tiles soon #needs-input 📅 2027-01-15');
    await openTilesTask(page);
    await getField(page, 'Task').press('End');
    await page.keyboard.type(' soon');
    await getButton(page, /^Due date/).click();
    await getButton(page, '15 January 2027').click();
    await getButton(page, 'Confirm').click();
    await getButton(page, 'Save').click();
    await expect.poll(() => vault.readFile(KITCHEN_PATH)).toBe(expectedContent);
  });

  test('keeps each flag on its line when another is selected', async ({ page }) => {
    await openKitchenList(page);
    await getButton(page, /^Order grout/).click();
    const getOffsets = () =>
      page
        .getByRole('radio')
        .evaluateAll(pills =>
          pills.map(
            pill => pill.getBoundingClientRect().y - (pills[0]?.getBoundingClientRect().y ?? 0),
          ),
        );
    await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
    const expectedOffsets = await getOffsets();
    await page.getByRole('radio', { name: 'Important' }).click();
    expect(await getOffsets()).toEqual(expectedOffsets);
  });

  test('scrolls a long note inside its field, above the due date', async ({ page }) => {
    await openTilesTask(page);
    await getField(page, 'Note').fill('Line\n'.repeat(500));
    await expect(getField(page, 'Task')).toBeInViewport();
    await expect(getButton(page, /^Due date/)).toBeInViewport();
  });

  test('asks before Cancel drops an edit', async ({ page }) => {
    await openTilesTask(page);
    await getField(page, 'Note').fill('Green');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Keep editing').click();
    await expect(getField(page, 'Note')).toHaveValue('Green');
  });

  test('keeps an edit through a conflict and saves it afterwards', async ({ page, vault }) => {
    await openTilesTask(page);
    await getField(page, 'Task').fill('Choose green tiles');
    vault.writeFile(KITCHEN_PATH, vault.readFile(KITCHEN_PATH).replace('#needs-input', '#failed'));
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('File changed elsewhere – reloaded');
    await getButton(page, 'Save').click();
    await expect.poll(() => vault.readFile(KITCHEN_PATH)).toContain('Choose green tiles #failed');
  });

  test('reopens an edit after access was lost', async ({ page }) => {
    await openTilesTask(page);
    await getField(page, 'Note').fill('Green');
    await page.evaluate(() => window.previewServices.lifecycle.emit('background'));
    await launchApp(page, { scenario: 'access-lost' });
    await getButton(page, 'Choose folder').click();
    await expect(getField(page, 'Note')).toHaveValue('Green');
  });
});

test.describe('Move', () => {
  test('leads back to the source list, and Undo restores both files', async ({ page, vault }) => {
    const readFiles = () => [KITCHEN_PATH, 'Inbox.md'].map(path => vault.readFile(path));
    const expectedContents = readFiles();
    await openTilesTask(page);
    await moveOpenTask(page, 'Inbox');
    await expect(getButton(page, /^Compare three quotes/)).toBeVisible();
    await expect.poll(() => vault.readFile(KITCHEN_PATH)).not.toContain('Choose the tiles');
    expect(vault.readFile('Inbox.md')).toContain('Choose the tiles');
    await getButton(page, 'Undo').click();
    await expect.poll(readFiles).toEqual(expectedContents);
  });

  test('opens from a swipe, and search finds the target', async ({ page, vault }) => {
    await openKitchenList(page);
    await pressSwipeAction(page, 'Compare three quotes', 'Move');
    await page.getByLabel('Search files').fill('webs');
    await expect(page.getByRole('radio')).toHaveCount(1);
    await page.getByRole('radio').click();
    await expect.poll(() => vault.readFile('work/Website.md')).toContain('Compare three quotes');
  });

  test('rolls back when the removal fails', async ({ page, vault }) => {
    const expectedInbox = vault.readFile('Inbox.md');
    await openTilesTask(page, { scenario: 'read-only-list' });
    await moveOpenTask(page, 'Inbox');
    await expect(page.getByTestId('toast')).toContainText('isn’t allowed to change');
    await expect(getButton(page, /^Choose the tiles/)).toBeVisible();
    expect(vault.readFile('Inbox.md')).toBe(expectedInbox);
  });

  test('keeps the pictures of the task openable', async ({ page }) => {
    await openTilesTask(page);
    await moveOpenTask(page, 'Inbox');
    await expect(page.getByTestId('toast')).toContainText('Moved to Inbox');
    await launchApp(page);
    await getButton(page, /^Inbox,/).click();
    await getButton(page, 'Picture tiles-green.png').click();
    const picture = page.getByRole('img', { name: 'tiles-green.png' });
    await expect(picture).toBeInViewport();
    await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
  });
});
