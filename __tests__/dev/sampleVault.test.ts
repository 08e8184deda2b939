import { copySampleVault } from '../../dev/sampleVault';
import { createTestVault } from '../../e2e/support/testVault';

test('a copy keeps each due date at its distance from the current date', () => {
  const vault = createTestVault();
  copySampleVault(vault.directory, new Date(2027, 6, 2, 23, 30));
  const inbox = vault.readFile('Inbox.md');
  vault.remove();

  expect(inbox).toContain('Call the bank 📅 2027-06-29');
});
