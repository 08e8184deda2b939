import { screen, userEvent } from '@testing-library/react-native';
import { MAX_FILE_BYTES } from '../../src/services/fileSystem';
import { renderAppWithVault } from '../support/renderApp';

const TAGGED = '---\ntags: [todo]\n---\n- [ ] One\n';
const LATIN_1_BYTES = Uint8Array.of(0x63, 0x61, 0x66, 0xe9);

async function openSkippedFiles(content) {
  const services = await renderAppWithVault({ files: { 'a.md': TAGGED, 'old/b.md': content } });
  await userEvent.press(screen.getByRole('button', { name: 'Some files were skipped, 1' }));
  return services;
}

test('Lists has no skipped row when every file is readable', async () => {
  await renderAppWithVault({ files: { 'a.md': TAGGED } });
  expect(screen.queryByText('Some files were skipped')).toBeNull();
});

test.each([
  ['that is not UTF-8', /isn’t UTF-8/, LATIN_1_BYTES],
  ['that is oversized', /over 5 MB/, 'x'.repeat(MAX_FILE_BYTES + 1)],
  ['with malformed tags', /tags at the top/, '---\ntags: [todo\n---\n- [ ] One\n'],
])('a file %s is named with its cause', async (_description, cause, content) => {
  await openSkippedFiles(content);
  expect(screen.getByText('old/b.md')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

test('Rescan clears a file that was repaired', async () => {
  const { fileSystem } = await openSkippedFiles(LATIN_1_BYTES);
  fileSystem.setContent('old/b.md', TAGGED);
  await userEvent.press(screen.getByRole('button', { name: 'Rescan' }));
  expect(await screen.findByText('Nothing is skipped')).toBeOnTheScreen();
});
