import type { Page } from '@playwright/test';
import { expect, openVault, test } from './support';
import { getCircle, openList } from './support/fileList';

const REPEATING_TEXT = 'Water plants 🔁 every week';

test.use({
  files: {
    'Errands.md': `---\ntags: [todo]\n---\n- [x] Done\n- [ ] Open\n- [ ] ${REPEATING_TEXT} 📅 2027-01-11\n`,
  },
});

/** The burst's dots are the only SVG circles that are not centred in the status circle. */
function getBurstDots(page: Page, text: string) {
  return getCircle(page, text).first().locator('circle:not([cx="12"])');
}

test.beforeEach(async ({ page }) => {
  await openVault(page);
  await openList(page, 'Errands');
});

test('a task that is already done mounts without a burst', async ({ page }) => {
  await expect(getCircle(page, 'Done')).toBeChecked();
  await expect(getBurstDots(page, 'Done')).toHaveCount(0);
});

for (const text of ['Open', REPEATING_TEXT]) {
  test(`ticking "${text}" bursts eight dots`, async ({ page }) => {
    await getCircle(page, text).tap();
    await expect(getBurstDots(page, text)).toHaveCount(8);
  });
}
