import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { flushPromises, renderAppWithVault } from './renderApp';

export const FRONTMATTER = '---\ntags: [todo]\n---\n';
export const LIST_PATH = 'Errands.md';

export const getCircle = text => screen.getByRole('checkbox', { name: text });
export const getAddField = () => screen.getByLabelText('Add a task');
/** A row's name is its text, followed by the labels of its chips. */
export const getTaskRow = text => screen.getByRole('button', { name: new RegExp(`^${text}(,|$)`) });
export const getTaskTexts = () =>
  screen.queryAllByRole('checkbox').map(circle => circle.props.accessibilityLabel);
/** The list's file without its frontmatter. */
export const getBody = services =>
  services.fileSystem.getContent(LIST_PATH).slice(FRONTMATTER.length);

export async function pressAndFlush(element) {
  await userEvent.press(element);
  await flushPromises();
}

export const pressButton = name => pressAndFlush(screen.getByRole('button', { name }));
export const openList = () => pressButton(/^Errands,/);

export async function navigateToList(params = {}) {
  await act(() => navigationRef.navigate('FileList', { fileId: LIST_PATH, ...params }));
  await flushPromises();
}

/** Opens File list on a file with this body, after changing any settings on their screen. */
export async function renderList(body, { showCompleted = true, placement = 'bottom' } = {}) {
  const services = await renderAppWithVault({ files: { [LIST_PATH]: FRONTMATTER + body } });
  if (!showCompleted || placement === 'top') {
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    if (!showCompleted)
      await userEvent.press(screen.getByRole('switch', { name: 'Show completed' }));
    if (placement === 'top') await userEvent.press(screen.getByRole('radio', { name: 'Top' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Lists' }));
  }
  await openList();
  return services;
}

export async function runRowAction(text, actionName) {
  await fireEvent(getTaskRow(text), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPromises();
}

/** Keeps writes pending, and with them a row's tick, until the returned function is called. */
export function holdWrites({ fileSystem }) {
  const replaceFile = fileSystem.replaceFile.bind(fileSystem);
  let release;
  const released = new Promise(resolve => (release = resolve));
  jest
    .spyOn(fileSystem, 'replaceFile')
    .mockImplementation((...args) => released.then(() => replaceFile(...args)));
  return async function releaseWrites() {
    release();
    await flushPromises();
  };
}

export async function addTask(text) {
  await fireEvent.changeText(getAddField(), text);
  await fireEvent(getAddField(), 'submitEditing');
  await flushPromises();
}
