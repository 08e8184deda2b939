import type { Page } from '@playwright/test';
import { expect, swipeBy, test } from './support';
import { getButton, openKitchenList } from './support/taskDetail';

async function openFirstPicture(page: Page): Promise<void> {
  await openKitchenList(page);
  await getButton(page, 'Picture tiles-green.png').click();
  await expect(page.getByRole('img', { name: 'tiles-green.png' })).toBeInViewport();
}

test('acceptance: two taps on the right arrow show the third picture', async ({ page }) => {
  await openFirstPicture(page);
  await expect(getButton(page, 'Previous picture')).toBeDisabled();
  await getButton(page, 'Next picture').click();
  await getButton(page, 'Next picture').click();
  await expect(page.getByRole('img', { name: 'tiles-blue.png' })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('3 of 3')).toBeVisible();
  await expect(getButton(page, 'Next picture')).toBeDisabled();
});

test('a swipe shows the next picture', async ({ page }) => {
  await openFirstPicture(page);
  await swipeBy(page.getByTestId('picture-viewer'), { x: -260 });
  await expect(page.getByText('2 of 3')).toBeVisible();
});

test('a failed download is shown after "Try again"', async ({ page }) => {
  await openKitchenList(page, { scenario: 'cloud-pictures' });
  await getButton(page, /^Picture tiles-terracotta/).click();
  await getButton(page, 'Next picture').click();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('img', { name: 'tiles-blue.png' })).toBeInViewport();
});
