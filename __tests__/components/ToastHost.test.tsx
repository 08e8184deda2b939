import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushPromises, renderAppWithVault } from '../support/renderApp';

const MESSAGE = 'That folder couldn’t be opened. Try another one.';

async function showToast() {
  const { fileSystem } = await renderAppWithVault();
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fileSystem.failNext('pickDirectory', 'ioFailure');
  await userEvent.press(screen.getByRole('button', { name: /^Folder/ }));
  await flushPromises();
}

async function swipeToast(translationY) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('toast-swipe'), [{ translationX: 0, translationY }]),
  );
  await flushPromises();
}

afterEach(() => jest.useRealTimers());

test('a toast is announced to VoiceOver', async () => {
  await showToast();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(MESSAGE, {
    queue: true,
  });
});

test('a toast moves into a sheet that opens over its screen', async () => {
  await showToast();
  await userEvent.press(screen.getByRole('button', { name: /^Widget shows/ }));
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  expect(screen.getAllByTestId('toast', { includeHiddenElements: true })).toHaveLength(1);
});

test('a toast disappears after its timeout', async () => {
  jest.useFakeTimers();
  await showToast();
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(8_000));
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('a swipe dismisses a toast', async () => {
  await showToast();
  await swipeToast(60);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('a short drag keeps the toast', async () => {
  await showToast();
  await swipeToast(10);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
