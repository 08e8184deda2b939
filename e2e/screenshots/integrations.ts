import type { Page } from '@playwright/test';
import { captureScreen, expect, launchApp, openVault, test } from '../support';

async function openSettings(page: Page, scenario = '') {
  await openVault(page, { scenario });
  await page.getByRole('tab', { name: 'Settings' }).click();
}

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function turnMirrorOn(page: Page) {
  await page.getByRole('switch', { name: 'Show in calendar' }).click();
  await page.getByText(/^Tickjot \d/).scrollIntoViewIfNeeded();
}

test('Reminders import', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Import reminders');
  await page.getByRole('checkbox', { name: 'Work list' }).click();
  await page.getByRole('checkbox', { name: 'Find the bike pump' }).click();
  await page.getByRole('checkbox', { name: 'Lemons' }).click();
  await captureScreen(page, 'reminders');
  await pressButton(page, 'Import 2 reminders');
  await captureScreen(page, 'reminders-toast');
  await pressButton(page, 'Import reminders');
  await captureScreen(page, 'reminders-imported');
  for (const name of ['Personal list', 'Groceries list', 'Work list']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'reminders-no-list');
});

test('Reminders that could not be marked as done', async ({ page }) => {
  await openSettings(page, 'reminders-read-only');
  await pressButton(page, 'Import reminders');
  await page.getByRole('switch', { name: 'Mark as done in Reminders' }).click();
  await pressButton(page, 'Import 5 reminders');
  await captureScreen(page, 'reminders-not-completed');
});

test('Reminders with long, right-to-left and CJK text', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => {
    const titles = [
      'Ask the letting agent whether the deposit covers the stain that was there before we moved in, and get it in writing this time',
      'اتصل بالبنك غدًا صباحًا',
      '図書館の本を返す 📚',
      '',
    ];
    const { reminders } = window.previewServices;
    const lists = titles.slice(0, 3).map(title => ({ id: title, title }));
    reminders.listReminderLists = () => Promise.resolve(lists);
    reminders.setReminders(
      titles.map((title, index) => ({
        id: String(index),
        listId: titles[index % 3] ?? '',
        title,
        notes: index < 2 ? title.repeat(2) : null,
        dueDate: index === 0 ? '2026-11-02' : null,
      })),
    );
  });
  await pressButton(page, 'Import reminders');
  await captureScreen(page, 'reminders-long-text');
});

for (const scenario of [
  'reminders-empty',
  'reminders-failed',
  'reminders-loading',
  'permission-denied',
]) {
  test(`Reminders import with ${scenario}`, async ({ page }) => {
    await openSettings(page, scenario);
    await pressButton(page, 'Import reminders');
    await captureScreen(page, `reminders-${scenario.split('-')[1] ?? ''}`);
  });
}

test('the calendar picker', async ({ page }) => {
  await openSettings(page);
  await turnMirrorOn(page);
  await captureScreen(page, 'calendar-settings');
  await pressButton(page, 'Calendar, Home');
  await captureScreen(page, 'calendar-picker');
});

for (const state of ['loading', 'failed', 'empty', 'denied'] as const) {
  test(`the calendar picker, ${state}`, async ({ page }) => {
    await openSettings(page);
    await turnMirrorOn(page);
    await expect(page.getByRole('button', { name: 'Calendar, Home' })).toBeVisible();
    await page.evaluate(state => {
      const { calendar } = window.previewServices;
      if (state === 'loading') calendar.listCalendars = () => new Promise(() => undefined);
      if (state === 'failed') calendar.listCalendars = () => Promise.reject(new Error('No store'));
      if (state === 'empty') calendar.setCalendars([]);
      if (state === 'denied') calendar.setPermission('denied');
    }, state);
    await pressButton(page, 'Calendar, Home');
    await captureScreen(page, `calendar-picker-${state}`);
  });
}

test('denied calendar access', async ({ page }) => {
  await openSettings(page, 'permission-denied');
  await turnMirrorOn(page);
  await captureScreen(page, 'calendar-settings-denied');
});

test('a capture link before a folder is chosen', async ({ page }) => {
  await launchApp(page, { link: 'app://capture?text=Buy%20stamps' });
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen(page, 'capture-link-waiting');
});
