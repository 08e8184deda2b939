import type { Page } from '@playwright/test';
import { expect, launchApp, openVault, test } from './support';
import { getCircle, getTaskRow, openList } from './support/fileList';

const chores = Array.from({ length: 60 }, (_, index) => `- [ ] Chore ${index}\n`).join('');
test.use({ files: { 'Home.md': `---\ntags: [todo]\n---\n${chores}- [ ] Call bank #important\n` } });

/** The link of the widget's first row, "Call bank". */
async function getWidgetUrl(page: Page): Promise<string> {
  const getUrl = () =>
    page.evaluate(() => window.previewServices.widget.getSnapshot()?.items[0]?.url ?? '');
  await expect.poll(getUrl).not.toBe('');
  return getUrl();
}

function emitUrl(page: Page, url: string) {
  return page.evaluate(link => window.previewServices.links.emitUrl(link), url);
}

test('a widget link opens the list at its task from a cold start', async ({ page }) => {
  await openVault(page);
  await launchApp(page, { link: await getWidgetUrl(page) });
  await expect(page.getByTestId('task-highlight')).toBeAttached();
  await expect(getCircle(page, 'Call bank')).toBeInViewport();
  await page.getByLabel(/back/i).click();
  await expect(page.getByRole('heading', { name: 'Lists' })).toBeVisible();
});

test('a widget link asks before it closes a task with unsaved text', async ({ page }) => {
  await openVault(page);
  await openList(page, 'Home');
  await getTaskRow(page, 'Chore 0').click();
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await noteField.fill('Half a thought');
  await emitUrl(page, await getWidgetUrl(page));
  await page.getByRole('alertdialog').getByRole('button', { name: 'Keep editing' }).click();
  await expect(noteField).toHaveValue('Half a thought');
});

test('tickjot://tasks opens the Tasks tab from a cold start', async ({ page }) => {
  await openVault(page);
  await getWidgetUrl(page);
  await launchApp(page, { link: 'tickjot://tasks' });
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
});
