import NetInfo from '@react-native-community/netinfo';
import { render, screen, userEvent } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { Alert, AppState, Linking } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createNativeServices } from '../../src/services/native';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);

jest.useFakeTimers();

const services = createNativeServices();

test('the scan and the settings are stored separately', async () => {
  await services.scanStorage.setItem('key', 'scan');
  await services.storage.setItem('key', 'settings');
  expect(await services.scanStorage.getItem('key')).toBe('scan');
});

test.each([
  ['active', ['inactive', 'background', 'inactive', 'active'], ['background', 'foreground']],
  ['active', ['inactive', 'active'], []],
  ['inactive', ['active'], []],
  ['background', ['active'], ['foreground']],
])('from %s, the app states %j are reported as %j', (initialState, appStates, expectedStates) => {
  AppState.currentState = initialState;
  const states = [];
  services.lifecycle.subscribe(state => states.push(state));
  appStates.forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(states).toEqual(expectedStates);
});

test('a link that opens the running app is delivered as a string', () => {
  const listener = jest.fn();
  services.links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'tickjot://tasks' });
  expect(listener).toHaveBeenCalledWith('tickjot://tasks');
});

describe('a confirmation', () => {
  const showAlert = jest.spyOn(Alert, 'alert');
  const confirmation = { title: 'Discard?', confirmLabel: 'Discard', cancelLabel: 'Keep' };
  const getButton = label => showAlert.mock.lastCall[2].find(button => button.text === label);

  test.each([
    ['Discard', true],
    ['Keep', false],
  ])('resolves after %s to %s', async (label, expectedAnswer) => {
    const answer = services.dialogs.requestConfirmation(confirmation);
    getButton(label).onPress();
    expect(await answer).toBe(expectedAnswer);
  });

  test('marks a destructive action', () => {
    services.dialogs.requestConfirmation({ ...confirmation, isDestructive: true });
    expect(getButton('Discard').style).toBe('destructive');
  });
});

test('the date picker confirms the date that it shows', async () => {
  const date = new Date(2027, 0, 14);
  const onConfirm = jest.fn();
  const { DatePicker } = services.dialogs;
  await render(<DatePicker isVisible date={date} onConfirm={onConfirm} onCancel={jest.fn()} />);
  await userEvent.press(screen.getByText('Set date'));
  expect(onConfirm).toHaveBeenCalledWith(date);
});

test('the date picker stays clear of the home indicator', async () => {
  const { DatePicker } = services.dialogs;
  await render(
    <SafeAreaInsetsContext value={{ top: 62, right: 0, bottom: 34, left: 0 }}>
      <DatePicker isVisible date={new Date()} onConfirm={jest.fn()} onCancel={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByRole('button', { name: 'Cancel' }).parent).toHaveStyle({ marginBottom: 34 });
});

describe('haptics', () => {
  test('a completed list plays the success pattern', () => {
    services.haptics.playHaptic('listCompleted');
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('a completed task plays a medium impact', () => {
    services.haptics.playHaptic('taskCompleted');
    expect(impactAsync).toHaveBeenCalledWith('medium');
  });
});

describe('the network check', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as %s', async (isConnected, expectedIsOnline) => {
    NetInfo.refresh.mockResolvedValueOnce({ isConnected });
    expect(await services.device.isOnline()).toBe(expectedIsOnline);
  });

  test('sends no reachability request', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
