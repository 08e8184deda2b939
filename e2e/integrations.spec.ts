import { chooseDirectory, expect, launchApp, openVault, test } from './support';

const ERRANDS = '---\ntags: [todo]\n---\n- [ ] Post the parcel\n';
const CAPTURE_URL = `tickjot://capture?text=${encodeURIComponent('C++ & 50% 🎉')}`;

test.use({ files: { 'Errands.md': ERRANDS } });

test('acceptance: importing two reminders adds two task lines with their due dates', async ({
  page,
  vault,
}) => {
  await openVault(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Reminders target' }).click();
  await page.getByRole('radio', { name: 'Errands' }).click();
  await page.getByRole('button', { name: 'Import reminders' }).click();
  await page.getByRole('button', { name: 'Select none' }).click();
  await page.getByRole('checkbox', { name: 'Renew the library books' }).click();
  await page.getByRole('checkbox', { name: 'Send the meter reading' }).click();
  await page.getByRole('button', { name: 'Import 2 reminders' }).click();

  await expect(page.getByTestId('toast')).toContainText('2 reminders added to Errands');
  expect(vault.readFile('Errands.md')).toBe(
    `${ERRANDS}- [ ] Renew the library books 📅 2027-01-14\n- [ ] Send the meter reading 📅 2027-02-01\n`,
  );
});

test('a capture link at first launch is added once a folder is chosen', async ({ page, vault }) => {
  await launchApp(page, { link: CAPTURE_URL });
  await expect(page.getByTestId('toast')).toContainText('once you choose your folder');
  await chooseDirectory(page);

  await expect(page.getByTestId('toast')).toContainText('Added to Inbox');
  expect(vault.readFile('Inbox.md')).toBe('---\ntags: [todo]\n---\n- [ ] C++ & 50% 🎉\n');
});

test('Undo takes back a capture link', async ({ page, vault }) => {
  await openVault(page);
  await page.evaluate(url => window.previewServices.links.emitUrl(url), CAPTURE_URL);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => vault.readFile('Inbox.md')).toBe('---\ntags: [todo]\n---\n');
});
