import { join } from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '..', '..', 'screenshots');
/** Reanimated runs outside CSS, so Playwright cannot tell when a transition has ended. */
const TRANSITION_MS = 450;

/** Writes screenshots/<width>x<height>/<name>-light.png and <name>-dark.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const size = await page.evaluate(() => `${window.innerWidth}x${window.innerHeight}`);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, size, `${name}-${colorScheme}.png`) });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
