import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const LONG_PRESS_MS = 600;
const MOVE_STEP_COUNT = 15;
/** Lets the velocity fall to zero, so that the touch does not end in a fling. */
const RELEASE_DELAY_MS = 200;

async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Unlike `page.waitForTimeout`, this ends after the app's shorter timers on a busy machine too. */
async function waitInPage(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(
    delay => new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), delay)),
    durationMs,
  );
}

/** Playwright's touchscreen only taps, so a moving touch goes through the DevTools protocol. */
async function moveTouch(page: Page, start: Point, offset: Point, holdMs: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  if (holdMs > 0) await waitInPage(page, holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const progress = step / MOVE_STEP_COUNT;
    const point = { x: start.x + offset.x * progress, y: start.y + offset.y * progress };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await waitInPage(page, 0);
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Long-presses `source` and drags it vertically to `offsetY` points below `target`'s center. */
export async function dragTo(source: Locator, target: Locator, offsetY = 0): Promise<void> {
  await source.click({ trial: true });
  const start = await getCenter(source);
  const end = await getCenter(target);
  await moveTouch(source.page(), start, { x: 0, y: end.y + offsetY - start.y }, LONG_PRESS_MS);
}

/** Swipes from the center of `locator`. A negative `x` is leftwards, a negative `y` upwards. */
export async function swipeBy(locator: Locator, { x = 0, y = 0 }: Partial<Point>): Promise<void> {
  await locator.click({ trial: true });
  await moveTouch(locator.page(), await getCenter(locator), { x, y }, 0);
}
