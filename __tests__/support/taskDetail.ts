import { act, fireEvent, screen } from '@testing-library/react-native';
import { FRONTMATTER, pressAndFlush } from './fileList';
import { flushPromises, renderAppWithVault } from './renderApp';

export async function pressControl(name, role = 'button') {
  await pressAndFlush(await screen.findByRole(role, { name }));
}

/** Replaces the whole value of a field. */
export async function setFieldText(label, text) {
  await fireEvent.changeText(getField(label), text);
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Opens the File list of Home.md, which holds `body`. */
export async function openHomeList(body, otherFiles = {}) {
  const files = { 'Home.md': FRONTMATTER + body, ...otherFiles };
  const services = await renderAppWithVault({ files });
  await pressControl(/^Home, \d+ of/);
  return services;
}

/** Opens Task detail for the task of Home.md whose text starts with "Call bank". */
export async function openBankTask(body = '- [ ] Call bank\n', otherFiles = {}) {
  const services = await openHomeList(body, otherFiles);
  await pressControl(/^Call bank/);
  return services;
}

export function readHomeBody({ fileSystem }) {
  return fileSystem.getContent('Home.md').slice(FRONTMATTER.length);
}

export function writeHomeBody({ fileSystem }, body) {
  fileSystem.setContent('Home.md', FRONTMATTER + body);
}

/** Returning to the foreground rescans the vault. */
export async function rescanVault({ lifecycle }) {
  await act(() => lifecycle.emit('foreground'));
  await flushPromises();
}

export function queryDetailForm() {
  return screen.queryByRole('radio', { name: 'Needs input' });
}
