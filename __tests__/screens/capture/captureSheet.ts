import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises, renderAppWithVault } from '../../support/renderApp';

export const HOME = '---\ntags: [todo]\n---\n- [ ] Water the fern\n';

/** Fixes the clock at Monday 11 January 2027 for each test of the calling file. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
  afterEach(() => jest.useRealTimers());
}

export async function advanceClock(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

export const queryButton = name => screen.queryByRole('button', { name });

export async function typeTask(text) {
  await fireEvent.changeText(screen.getByLabelText('New task'), text);
}

export async function openCaptureSheet(options = {}) {
  const services = await renderAppWithVault({ files: { 'Home.md': HOME }, ...options });
  await pressButton('Add task');
  return services;
}

export async function startDictation(options = {}) {
  const services = await openCaptureSheet(options);
  await pressButton('Dictate');
  return services;
}

/** Opens the sheet, dictates `transcript` and stops, which leaves its tasks as drafts. */
export async function dictateDrafts(transcript, options = {}) {
  const services = await startDictation(options);
  await act(() => services.speech.emitResult(transcript));
  await pressButton('Stop dictation');
  return services;
}

/** The text of each finished draft, in order. */
export function getDraftTexts() {
  return screen.queryAllByHintText('Edits this task').map(row => row.props.accessibilityLabel);
}

export function getTaskLines({ fileSystem }, path = 'Inbox.md') {
  return (fileSystem.getContent(path) ?? '').split('\n').filter(line => line.startsWith('- ['));
}
