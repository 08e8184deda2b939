import { expect, type Page } from '@playwright/test';

export async function openTasksTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
}

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search all tasks' });
}

export function getAnytimeToggle(page: Page) {
  return page.getByRole('button', { name: /^Anytime, / });
}

export async function scrollTasksToEnd(page: Page): Promise<void> {
  await page.getByTestId('tasks').evaluate(list => {
    list.scrollTop = list.scrollHeight;
  });
}
