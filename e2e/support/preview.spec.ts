import { expect, launchApp, openVault, swipeBy, test } from '.';

test('the picked directory survives a reload', async ({ page }) => {
  await openVault(page);
  await launchApp(page);
  await expect(page.getByText('Reading')).toBeVisible();
});

test('the sample vault is scanned from disk', async ({ page }) => {
  await openVault(page);
  await expect(page.getByText('20 open')).toBeVisible();
});

test('a failed download succeeds on Retry', async ({ page }) => {
  await openVault(page, { scenario: 'download-failed' });
  await page.getByRole('button', { name: /Retry/ }).click();
  await expect(page.getByText('22 open')).toBeVisible();
});

test.describe('an open sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openVault(page);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Widget shows' }).click();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });

  test('shows the screen below it, without its roles', async ({ page }) => {
    await expect(page.getByText('New tasks go')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });

  test('closes on a tap above it', async ({ page }) => {
    await page.touchscreen.tap(200, 150);
    await expect(page.getByRole('searchbox')).toBeHidden();
  });
});

test.describe('with more lists than fit on the screen', () => {
  const paths = Array.from({ length: 30 }, (_, index) => `List ${index + 10}.md`);
  test.use({ files: Object.fromEntries(paths.map(path => [path, '---\ntags: [todo]\n---\n'])) });

  test('a swipe scrolls', async ({ page }) => {
    await openVault(page);
    await swipeBy(page.getByText('List 18'), { y: -400 });
    await expect(page.getByText('List 10')).not.toBeInViewport();
  });
});
