import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { VirtualizedList } from 'react-native';
import { App } from '../../App';
import { createFakeServices, type FakeServiceOptions, type FakeServices } from '../../dev/fakes';

// The default timeout of findBy and waitFor, 1 s, is shorter than one render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// A list renders its next batch on a timer, which can fire between two act() scopes. Jest has no
// viewport for a batch to fill, so the timer is set to outlast the test.
VirtualizedList.defaultProps = { updateCellsBatchingPeriod: 3_600_000 };

// Captured at import, so that it also works in a test that uses fake timers.
const { setImmediate: setRealImmediate } = globalThis;

/** Lets the work that the fakes have already resolved reach the screen. */
export async function flushPromises() {
  await act(() => new Promise(resolve => setRealImmediate(resolve)));
}

async function mountApp(services: FakeServices) {
  await render(<App services={services} />);
  await flushPromises();
  return services;
}

/** Renders the app at first launch. `files` fills the vault; any other key replaces a service. */
export function renderApp(options: FakeServiceOptions = {}) {
  return mountApp(createFakeServices(options));
}

/** Presses "Choose folder" on Welcome and waits until that screen has gone. */
export async function chooseDirectory() {
  await userEvent.press(await screen.findByRole('button', { name: 'Choose folder' }));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Choose folder' })).toBeNull());
  await flushPromises();
}

/** Renders the app and goes through Welcome to Lists. */
export async function renderAppWithVault(options: FakeServiceOptions = {}) {
  const services = await renderApp(options);
  await chooseDirectory();
  return services;
}

/** Sends the app to the background and unmounts it, as iOS does before it ends a process. */
export async function quitApp(services: FakeServices) {
  await act(() => services.lifecycle.emit('background'));
  await flushPromises();
  await screen.unmount();
}

/** Quits the app and starts it again with the same storage, files and other services. */
export async function relaunchApp(services: FakeServices) {
  await quitApp(services);
  return mountApp(services);
}
