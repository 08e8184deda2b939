import type { Page } from '@playwright/test';

export async function openFeedback(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Feedback' }).click();
}

export async function sendFeedback(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your feedback').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}
