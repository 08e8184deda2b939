import { expect, openVault, test } from './support';

test.use({ files: { 'Home.md': '---\ntags: [todo]\n---\n- [ ] Water the fern\n' } });

test('a recording adds its three tasks to the file on disk', async ({ page, vault }) => {
  await openVault(page, { scenario: 'speech-first-use' });
  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(page.getByText('Buy oat milk and coffee')).toBeVisible({ timeout: 30_000 });
  await page.getByRole('button', { name: 'Add 3 tasks' }).click();

  await expect(page.getByText('3 tasks added to Inbox')).toBeVisible();
  const taskLines = vault
    .readFile('Inbox.md')
    .split('\n')
    .filter(line => line.startsWith('- ['));
  expect(taskLines).toEqual([
    '- [ ] Call the dentist #important 📅 2027-01-12',
    '- [ ] Renew my passport 📅 2027-01-15',
    '- [ ] Buy oat milk and coffee',
  ]);
});

test('a typed task goes to the chosen list', async ({ page, vault }) => {
  await openVault(page);
  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByLabel('New task').fill('Pay rent by Friday');
  await page.getByRole('button', { name: 'Add to Inbox' }).click();
  await page.getByRole('radio', { name: /^Home/ }).click();
  await page.getByRole('button', { name: 'Add task' }).click();

  await expect.poll(() => vault.readFile('Home.md')).toContain('- [ ] Pay rent 📅 2027-01-15\n');
});

test('the row being typed stays in sight below many drafts', async ({ page }) => {
  await openVault(page);
  await page.getByRole('button', { name: 'Add task' }).click();
  const lines = Array.from({ length: 20 }, (_, index) => `Task ${index}`);
  await page.getByLabel('New task').fill(lines.join('\n'));

  await expect(page.getByRole('button', { name: 'Add 20 tasks' })).toBeVisible();
  await expect(page.getByLabel('New task')).toBeInViewport({ ratio: 1 });
});
