import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeSpeechRecognizer } from '../../../dev/fakes/speech';
import { SILENCE_TIMEOUT_MS } from '../../../src/dictation/recorder';
import { flushPromises, relaunchApp, renderAppWithVault } from '../../support/renderApp';
import {
  advanceClock,
  getDraftTexts,
  HOME,
  installFakeClock,
  openCaptureSheet,
  pressButton,
  queryButton,
  startDictation,
} from './captureSheet';

installFakeClock();

const DENIED_NOTICE = 'Tickjot can’t use the microphone';

const withPermission = permission => ({ speech: createFakeSpeechRecognizer({ permission }) });

describe('errors', () => {
  test.each([
    ['audioInputUnavailable', 'The microphone isn’t available'],
    ['dictationDisabled', 'Dictation is off on this iPhone'],
    ['interrupted', 'Dictation was interrupted'],
    ['languageUnavailable', 'Your language isn’t available offline'],
    ['permissionDenied', DENIED_NOTICE],
    ['recognitionFailed', 'Dictation stopped early'],
    ['recognizerBusy', 'Dictation is still busy'],
  ])('%s is explained beside the words already heard', async (code, title) => {
    const { speech } = await startDictation();
    await act(() => speech.emitResult('Buy milk'));
    await act(() => speech.emitError(code));
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getDraftTexts()).toEqual(['Buy milk']);
  });

  test('noSpeech says that nothing was heard', async () => {
    const { speech } = await startDictation();
    await act(() => speech.emitError('noSpeech'));
    expect(screen.getByText('Didn’t hear anything')).toBeOnTheScreen();
  });

  test('the silence timeout says that nothing was heard', async () => {
    await startDictation();
    await advanceClock(SILENCE_TIMEOUT_MS);
    expect(screen.getByText('Didn’t hear anything')).toBeOnTheScreen();
  });

  test('a rejected start is explained', async () => {
    const speech = createFakeSpeechRecognizer();
    speech.startRecording = () => Promise.reject(new Error('Audio engine failed'));
    await startDictation({ speech });
    expect(screen.getByText('Dictation stopped early')).toBeOnTheScreen();
  });

  test('the next recording clears the notice', async () => {
    const { speech } = await startDictation();
    await act(() => speech.emitError('interrupted'));
    await pressButton('Dictate');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('permission', () => {
  test('is not requested before the mic is tapped', async () => {
    const { speech } = await openCaptureSheet(withPermission({ status: 'undetermined' }));
    expect(await speech.getPermission()).toBe('undetermined');
  });

  test('listens as soon as it is granted', async () => {
    await startDictation(withPermission({ status: 'undetermined', promptResult: 'granted' }));
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('a refusal replaces the mic with a notice', async () => {
    await startDictation(withPermission({ status: 'undetermined', promptResult: 'denied' }));
    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
    expect(queryButton('Dictate')).toBeNull();
  });

  test('the notice opens the system settings', async () => {
    const { links } = await openCaptureSheet(withPermission({ status: 'denied' }));
    const openSystemSettings = jest.spyOn(links, 'openSystemSettings');
    await pressButton('Open iPhone Settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the notice is not repeated after a relaunch', async () => {
    const services = await openCaptureSheet(withPermission({ status: 'denied' }));
    await advanceClock(100);
    await relaunchApp(services);
    await pressButton('Add task');
    expect(screen.getByLabelText('New task')).toBeOnTheScreen();
    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });

  test('the mic returns with the permission', async () => {
    const { speech, lifecycle } = await openCaptureSheet(withPermission({ status: 'denied' }));
    speech.setPermission('granted');
    await act(async () => lifecycle.emit('foreground'));
    expect(queryButton('Dictate')).toBeOnTheScreen();
    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });
});

test('turning dictation off in Settings replaces the mic with a hint', async () => {
  await renderAppWithVault({ files: { 'Home.md': HOME } });
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await fireEvent.press(screen.getByRole('switch', { name: 'Dictation' }));
  await fireEvent.press(screen.getByRole('tab', { name: 'Lists' }));
  await pressButton('Add task');
  expect(queryButton('Dictate')).toBeNull();
  expect(screen.getByText(/^Dictation is off/)).toBeOnTheScreen();
});

describe('VoiceOver', () => {
  beforeEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true));
  afterEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));

  async function finishAnnouncement(announcement) {
    const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([eventName]) => eventName === 'announcementFinished',
    );
    listener({ announcement, success: true });
    await flushPromises();
  }

  test('the microphone opens only after the start has been announced', async () => {
    const { speech } = await startDictation();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Listening');
    expect(speech.isRecording()).toBe(false);
    await finishAnnouncement('Listening');
    expect(speech.isRecording()).toBe(true);
  });

  test('the stop is announced', async () => {
    await startDictation();
    await finishAnnouncement('Listening');
    await pressButton('Stop dictation');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Dictation stopped',
    );
  });
});
