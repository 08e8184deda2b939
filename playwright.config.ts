import fs from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { environment } from './dev/environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = environment;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => join(directory, name)))
      .find(path => fs.existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

function parseViewport(size: string) {
  const [width, height] = size.split('x').map(Number);
  if (!width || !height) throw new Error(`VIEWPORT must look like 375x667, received "${size}"`);
  return { width, height };
}

// Playwright empties outputDir on start, so each run has its own. Workers inherit the variable.
environment.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `test-results/run-${environment.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(environment.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: parseViewport(environment.VIEWPORT ?? '390x844'),
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
