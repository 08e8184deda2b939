import { act, screen, userEvent } from '@testing-library/react-native';
import {
  chooseDirectory,
  flushPromises,
  relaunchApp,
  renderApp,
  renderAppWithVault,
} from '../support/renderApp';

const files = { 'Inbox.md': '---\ntags: [todo]\n---\n- [ ] Call bank\n' };

async function pressChooseFolder() {
  await userEvent.press(screen.getByRole('button', { name: 'Choose folder' }));
  await flushPromises();
}

async function loseAccess() {
  const services = await renderAppWithVault({ files });
  services.fileSystem.setAccessLost(true);
  await act(() => services.lifecycle.emit('foreground'));
}

test('cancelling the picker stays on Welcome, without an error', async () => {
  const { fileSystem } = await renderApp({ files });
  fileSystem.cancelNextPick();
  await pressChooseFolder();
  expect(screen.getByRole('button', { name: 'Choose folder' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a picker error is shown', async () => {
  const { fileSystem } = await renderApp({ files });
  fileSystem.failNext('pickDirectory', 'permissionDenied');
  await pressChooseFolder();
  expect(screen.getByText('That folder couldn’t be opened')).toBeOnTheScreen();
});

test('a second attempt after a picker error opens Lists', async () => {
  const { fileSystem } = await renderApp({ files });
  fileSystem.failNext('pickDirectory', 'permissionDenied');
  await pressChooseFolder();
  await chooseDirectory();
  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('a relaunch skips Welcome', async () => {
  await relaunchApp(await renderAppWithVault({ files }));
  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('lost access returns to Welcome and names the directory', async () => {
  await loseAccess();
  expect(await screen.findByText(/can’t open “Notes”/)).toBeOnTheScreen();
});

test('choosing the directory again after lost access restores Lists', async () => {
  await loseAccess();
  await chooseDirectory();
  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});
