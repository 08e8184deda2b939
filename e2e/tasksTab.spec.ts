import { expect, openVault, test } from './support';
import { getCircle } from './support/fileList';
import { getSearchField, openTasksTab, scrollTasksToEnd } from './support/tasksTab';

const TAGGED = '---\ntags: [todo]\n---\n';

test.describe('with a few tasks', () => {
  test.use({
    files: {
      'Home.md': `${TAGGED}- [ ] Call bank 📅 2027-01-11\n- [ ] Pay rent 📅 2027-01-12\n`,
      'work/Plan.md': `${TAGGED}- [ ] Update the résumé\n`,
    },
  });

  test('a tick writes the file, and the row leaves', async ({ page, vault }) => {
    await openVault(page);
    await openTasksTab(page);
    await getCircle(page, 'Call bank').click();
    await expect
      .poll(() => vault.readFile('Home.md'))
      .toBe(`${TAGGED}- [x] Call bank 📅 2027-01-11\n- [ ] Pay rent 📅 2027-01-12\n`);
    await expect(getCircle(page, 'Call bank')).toBeHidden();
  });

  test('the search field keeps the focus while the results change', async ({ page }) => {
    await openVault(page);
    await openTasksTab(page);
    await getSearchField(page).pressSequentially('resumex');
    await expect(page.getByText('No open task matches')).toBeVisible();
    await page.keyboard.press('Backspace');
    await expect(getCircle(page, 'Update the résumé')).toBeVisible();
  });

  test('the search field keeps the focus when a query without results is deleted', async ({
    page,
  }) => {
    await openVault(page);
    await openTasksTab(page);
    await getSearchField(page).pressSequentially('z');
    await expect(page.getByText('No open task matches')).toBeVisible();
    await page.keyboard.press('Backspace');
    await expect(getCircle(page, 'Call bank')).toBeVisible();
    await expect(getSearchField(page)).toBeFocused();
  });
});

test.describe('with more tasks than fit', () => {
  const tasks = Array.from({ length: 20 }, (_, index) => `- [ ] Task ${index}\n`);
  test.use({ files: { 'Home.md': TAGGED + tasks.join('') } });

  test('the list scrolls a row that is ticked near the bottom clear of the toast', async ({
    page,
  }) => {
    await openVault(page);
    await openTasksTab(page);
    const circle = getCircle(page, 'Task 6');
    const initialTop = (await circle.boundingBox())?.y ?? 0;
    await circle.tap();
    const toastTop = (await page.getByTestId('toast').boundingBox())?.y ?? 0;
    expect(initialTop + 44).toBeGreaterThan(toastTop);
    await expect
      .poll(() => page.getByTestId('tasks').evaluate(list => list.scrollTop))
      .toBeGreaterThan(initialTop + 44 - toastTop);
  });
});

test.describe('with 25,000 tasks', () => {
  const createList = (listIndex: number) =>
    TAGGED +
    Array.from({ length: 500 }, (_, index) => `- [ ] Task ${listIndex}-${index}\n`).join('');
  const lists = Array.from({ length: 50 }, (_, index) => [`List ${index}.md`, createList(index)]);
  test.use({ files: Object.fromEntries(lists) as Record<string, string> });

  test('scrolling passes the first page with few rows mounted', async ({ page }) => {
    test.slow();
    await openVault(page);
    await openTasksTab(page);
    await expect(page.getByRole('button', { name: 'Anytime, 25,000 tasks' })).toBeVisible();
    await expect(async () => {
      await scrollTasksToEnd(page);
      await expect(getCircle(page, 'Task 0-120')).toBeAttached({ timeout: 500 });
    }).toPass({ intervals: [100] });
    expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
  });
});
