import { expect, type Locator, type Page } from '@playwright/test';
import { createTaskUrl } from '../../src/navigation/taskLinks';
import { createReadyFile } from '../../src/vault/vaultFile';
import { swipeBy } from './gestures';

export function getCircle(page: Page, text: string) {
  return page.getByRole('checkbox', { name: text, exact: true });
}

/** A row's name is its text, followed by the labels of its chips. */
export function getTaskRow(page: Page, text: string) {
  return page.getByRole('button', { name: new RegExp(`^${text}(,|$)`) });
}

export function getAddField(page: Page) {
  return page.getByRole('textbox', { name: 'Add a task' });
}

/** Opens a file from Lists, expanding `directoryName` first if one is given. */
export async function openList(page: Page, title: string, directoryName?: string): Promise<void> {
  if (directoryName) await page.getByRole('button', { name: directoryName }).click();
  await page.getByRole('button', { name: new RegExp(`^${title},.* open$`) }).click();
  await expect(getAddField(page)).toBeVisible();
}

export async function pressSwipeAction(page: Page, text: string, label: string): Promise<void> {
  await swipeBy(getTaskRow(page, text), { x: -180 });
  await page.getByRole('button', { name: label, exact: true }).click();
}

/** Presses a control in Settings and returns to Lists. */
export async function changeSetting(page: Page, role: 'radio' | 'switch', name: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole(role, { name }).click();
  await page.getByRole('tab', { name: 'Lists' }).click();
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} is not visible`);
  return box;
}

/** The deep link to the task with this text, in a file with this content. */
export function createLinkToTask(path: string, content: string, text: string): string {
  const { tasks } = createReadyFile({ path, stat: null, content }, 'todo', undefined);
  const task = tasks.find(candidate => candidate.text === text);
  if (!task) throw new Error(`${path} has no task with the text "${text}"`);
  return createTaskUrl(task);
}
