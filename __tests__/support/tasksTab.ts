import { fireEvent, screen } from '@testing-library/react-native';
import { TAGGED } from './createTestStore';
import { flushPromises, renderAppWithVault } from './renderApp';

export async function pressTab(name) {
  await fireEvent.press(screen.getByRole('tab', { name }));
  await flushPromises();
}

/** Opens the Tasks tab on tagged files with these bodies. */
export async function renderTasksTab(bodies, options = {}) {
  const files = Object.entries(bodies).map(([path, body]) => [path, TAGGED + body]);
  const services = await renderAppWithVault({ files: Object.fromEntries(files), ...options });
  await pressTab('Tasks');
  return services;
}

export async function searchTasks(query) {
  await fireEvent.changeText(screen.getByLabelText('Search all tasks'), query);
}

export async function tickTask(text) {
  await fireEvent.press(screen.getByRole('checkbox', { name: text }));
  await flushPromises();
}
