import { expect, type Page } from '@playwright/test';

export interface LaunchOptions {
  /** Comma-separated names from dev/scenarios. */
  scenario?: string;
  /** The URL that launches the app. */
  link?: string;
}

/** Loads the preview. A second call is a relaunch: storage and the picked directory persist. */
export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ ...options })}`);
}

/** Presses "Choose folder" on Welcome and waits until that screen has gone. */
export async function chooseDirectory(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: 'Choose folder' });
  await button.click();
  await expect(button).toBeHidden();
}

/** Launches the app and goes through Welcome to Lists. */
export async function openVault(page: Page, options: LaunchOptions = {}): Promise<void> {
  await launchApp(page, options);
  await chooseDirectory(page);
}
