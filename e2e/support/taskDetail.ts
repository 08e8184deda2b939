import type { Locator, Page } from '@playwright/test';
import { getTaskRow, openList } from './fileList';
import { openVault, type LaunchOptions } from './navigation';

export const KITCHEN_PATH = 'Home/Kitchen refresh.md';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: 'Task' | 'Note'): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openKitchenList(page: Page, options?: LaunchOptions): Promise<void> {
  await openVault(page, options);
  await openList(page, 'Kitchen refresh', 'Home');
}

/** Opens Task detail for the sample vault's task with a note, three pictures and a subtask. */
export async function openTilesTask(page: Page, options?: LaunchOptions): Promise<void> {
  await openKitchenList(page, options);
  await getTaskRow(page, 'Choose the tiles').click();
}

export async function moveOpenTask(page: Page, targetTitle: string): Promise<void> {
  await getButton(page, 'Move to file…').click();
  await page.getByRole('radio', { name: targetTitle }).click();
}
