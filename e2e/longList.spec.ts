import type { Locator, Page } from '@playwright/test';
import { dragTo, expect, launchApp, openVault, test } from './support';
import {
  createLinkToTask,
  getAddField,
  getBox,
  getCircle,
  getTaskRow,
  openList,
} from './support/fileList';

const FRONTMATTER = '---\ntags: [todo]\n---\n';
/** Time for newly mounted rows to be measured, which is when an anchor would scroll back. */
const SETTLE_MS = 3000;

function createLines(taskCount: number, suffixes = ['']) {
  return Array.from(
    { length: taskCount },
    (_, index) => `- [ ] Task ${index}${suffixes[index % suffixes.length]}\n`,
  );
}

async function expectRowAboveToast(page: Page, row: Locator) {
  const getGap = async () => {
    const rowBox = await getBox(row);
    const toastBox = await getBox(page.getByTestId('toast'));
    return toastBox.y - (rowBox.y + rowBox.height);
  };
  await expect.poll(getGap).toBeGreaterThanOrEqual(0);
}

test.describe('22 tasks on a tall screen', () => {
  const lines = createLines(22);
  test.use({
    files: { 'Long.md': FRONTMATTER + lines.join('') },
    viewport: { width: 390, height: 1700 },
  });

  test('twenty rapid ticks and a drag all land', async ({ page, vault }) => {
    await openVault(page);
    await openList(page, 'Long');
    const boxes = [];
    for (let index = 0; index < 20; index++) {
      boxes.push(await getBox(getCircle(page, `Task ${index}`)));
    }
    // Holds every write back, so that all 21 edits are queued at once.
    let resumeRequests: () => void = () => undefined;
    const pause = new Promise<void>(resolve => (resumeRequests = resolve));
    await page.route('**/*', route => pause.then(() => route.continue()));

    for (const { x, y } of boxes) await page.touchscreen.tap(x + 26, y + 26);
    await dragTo(getTaskRow(page, 'Task 21'), getTaskRow(page, 'Task 20'), -8);
    await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Task 20');
    resumeRequests();

    const tickedLines = lines.slice(0, 20).map(line => line.replace('[ ]', '[x]'));
    const expectedContent = FRONTMATTER + [...tickedLines, lines[21], lines[20]].join('');
    await expect.poll(() => vault.readFile('Long.md'), { timeout: 30_000 }).toBe(expectedContent);
    await expect(page.getByTestId('toast')).toContainText('Order changed');
  });
});

test.describe('300 tasks with a subtask each', () => {
  test.use({ files: { 'Long.md': FRONTMATTER + createLines(300, ['\n  - [ ] Step']).join('') } });

  test('a lifted row stays mounted while the list scrolls far', async ({ page }) => {
    await openVault(page);
    await openList(page, 'Long');
    const list = page.getByTestId('file-list');
    const liftedRowBadge = page.getByText('With 1 subtask');
    await list.evaluate(element => (element.scrollTop = 2000));
    await getTaskRow(page, 'Task 20').hover();
    await page.mouse.down();
    await expect(liftedRowBadge).toBeAttached();
    for (const text of ['Task 30', 'Task 40', 'Task 50', 'Task 60', 'Task 70']) {
      await getTaskRow(page, text).evaluate(row => row.scrollIntoView());
    }
    await expect(getTaskRow(page, 'Task 85')).toBeAttached();
    await expect(liftedRowBadge).toBeAttached();
  });
});

test.describe('5,000 tasks', () => {
  const suffixes = ['', ' #important', '\n  A note\n\n  of two paragraphs'];
  const content = FRONTMATTER + createLines(5000, suffixes).join('');
  test.use({ files: { 'Long.md': content } });

  test('only the rows near the viewport are mounted', async ({ page }) => {
    await openVault(page);
    await openList(page, 'Long');
    await page.getByTestId('file-list').evaluate(list => (list.scrollTop = 200_000));
    await expect(page.getByRole('checkbox', { name: /Task 2\d{3}$/ }).first()).toBeAttached();
    expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
  });

  test('the title moves into the header on scroll', async ({ page }) => {
    await openVault(page);
    await openList(page, 'Long');
    await expect(page.getByRole('heading', { name: 'Long' })).toHaveCount(1);
    await page.getByTestId('file-list').evaluate(list => (list.scrollTop = 200));
    await expect(page.getByRole('heading', { name: 'Long' })).toHaveCount(2);
  });

  test('the header’s button reaches the "+" row, which stays clear of the toast', async ({
    page,
    vault,
  }) => {
    await openVault(page);
    await openList(page, 'Long');
    await page.getByRole('button', { name: 'New task' }).tap();
    await getAddField(page).pressSequentially('Last\n');
    await expect.poll(() => vault.readFile('Long.md').slice(content.length)).toBe('- [ ] Last\n');
    await expect(getCircle(page, 'Last')).toBeInViewport();
    await expectRowAboveToast(page, getAddField(page));
  });

  test('the list can be scrolled away from the focused "+" row', async ({ page }) => {
    await openVault(page);
    await openList(page, 'Long');
    await page.getByRole('button', { name: 'New task' }).tap();
    await expect(getCircle(page, 'Task 4999')).toBeInViewport();
    await page.waitForTimeout(SETTLE_MS);
    await page.getByTestId('file-list').evaluate(list => (list.scrollTop -= 5000));
    await page.waitForTimeout(SETTLE_MS);
    await expect(getAddField(page)).not.toBeInViewport();
  });

  test('a link on a cold start scrolls to a distant task and highlights it', async ({ page }) => {
    await openVault(page);
    await launchApp(page, { link: createLinkToTask('Long.md', content, 'Task 4000') });
    await expect(page.getByTestId('task-highlight').locator('..')).toHaveText(/^Task 4000/);
    await expect(page.getByTestId('task-highlight')).toBeHidden();
    await expect(getTaskRow(page, 'Task 4000')).toBeInViewport({ ratio: 1 });
  });

  test('a ticked row near the bottom edge scrolls clear of the toast', async ({ page }) => {
    await openVault(page);
    await openList(page, 'Long');
    // A browser reports the list's size some frames after it paints; the button appears then.
    await expect(page.getByRole('button', { name: 'New task' })).toBeVisible();
    const circle = getCircle(page, 'Task 9');
    await circle.evaluate(element => element.scrollIntoView({ block: 'end' }));
    await circle.tap();
    await expectRowAboveToast(page, circle);
  });
});
