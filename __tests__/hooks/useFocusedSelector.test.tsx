import { act, screen, userEvent } from '@testing-library/react-native';
import { selectVaultOverview } from '../../src/lists/selectors';
import { flushPromises, renderAppWithVault } from '../support/renderApp';

const FRONTMATTER = '---\ntags: [todo]\n---\n';

async function changeVaultBehindSettings() {
  const { fileSystem, lifecycle } = await renderAppWithVault({ files: { 'a.md': FRONTMATTER } });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  selectVaultOverview.resetRecomputations();
  fileSystem.setContent('a.md', `${FRONTMATTER}- [ ] One\n`);
  await act(() => lifecycle.emit('foreground'));
  await flushPromises();
}

test('the tree is not rebuilt while another screen has the focus', async () => {
  await changeVaultBehindSettings();
  expect(selectVaultOverview.recomputations()).toBe(0);
});

test('the tree is up to date when Lists regains the focus', async () => {
  await changeVaultBehindSettings();
  await userEvent.press(screen.getByRole('tab', { name: 'Lists' }));
  expect(screen.getByText('Notes · 1 open')).toBeOnTheScreen();
});
