import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp, renderAppWithVault } from './renderApp';

test('renderApp stops at Welcome', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Choose folder' })).toBeOnTheScreen();
});

test('relaunchApp keeps the picked directory', async () => {
  await relaunchApp(await renderAppWithVault());
  expect(await screen.findByRole('tab', { name: 'Lists' })).toBeOnTheScreen();
});
