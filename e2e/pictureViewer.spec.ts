import type { Locator, Page } from '@playwright/test';
import { expect, openVault, swipeBy, test } from './support';
import { getButton, openKitchenList } from './support/taskDetail';

const PINCH_STEP_COUNT = 12;

async function openFirstPicture(page: Page): Promise<Locator> {
  await openKitchenList(page);
  await getButton(page, 'Picture tiles-green.png').click();
  const picture = page.getByRole('img', { name: 'tiles-green.png' });
  await expect(picture).toBeInViewport();
  return picture;
}

async function getWidth(locator: Locator): Promise<number> {
  return (await locator.boundingBox())?.width ?? 0;
}

async function pinchOpen(page: Page, center: { x: number; y: number }): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const touchPoints = [-1, 1].map(side => ({ ...center, x: center.x + side * (30 + step * 8) }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('two taps on the right arrow show the third picture (acceptance check 10)', async ({
  page,
}) => {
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

test('a pull down closes the viewer and nothing else', async ({ page }) => {
  const picture = await openFirstPicture(page);
  // The mouse pulls, because the browser takes a vertical touch for scrolling. The gallery reads
  // the direction from the first velocity, which is zero if a busy machine delays the events.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.move(190, 300);
    await page.mouse.down();
    await page.mouse.move(190, 330, { steps: 15 });
    await page.mouse.move(190, 600);
    await expect
      .poll(async () => (await picture.boundingBox())?.y, { timeout: 1000 })
      .toBeGreaterThan(400);
  }).toPass();
  await page.mouse.up();
  await expect(page.getByTestId('picture-viewer')).toBeHidden();
  await expect(getButton(page, 'Picture tiles-green.png')).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  const picture = await openFirstPicture(page);
  const fittedWidth = await getWidth(picture);
  await page.getByTestId('picture-viewer').dblclick();
  await expect.poll(() => getWidth(picture)).toBeGreaterThan(2 * fittedWidth);
});

test('a pinch zooms in', async ({ page }) => {
  const picture = await openFirstPicture(page);
  const fittedWidth = await getWidth(picture);
  await pinchOpen(page, { x: 190, y: 350 });
  await expect.poll(() => getWidth(picture)).toBeGreaterThan(1.5 * fittedWidth);
});

test('a failed download is shown after "Try again"', async ({ page }) => {
  await openKitchenList(page, { scenario: 'cloud-pictures' });
  await getButton(page, /^Picture tiles-terracotta/).click();
  await getButton(page, 'Next picture').click();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('img', { name: 'tiles-blue.png' })).toBeInViewport();
});

test.describe('a long note', () => {
  const note = Array.from({ length: 30 }, (_, index) => `  - Step ${index + 1}\n`).join('');
  test.use({ files: { 'Steps.md': `---\ntags: [todo]\n---\n- [ ] Follow the steps\n${note}` } });

  test('scrolls inside a box of 160 pt', async ({ page }) => {
    await openVault(page);
    await getButton(page, /^Steps,/).click();
    const box = page.getByTestId('note-box');
    await expect(box).toHaveJSProperty('clientHeight', 160);
    await swipeBy(box, { y: -120 });
    await expect(box).not.toHaveJSProperty('scrollTop', 0);
  });
});
