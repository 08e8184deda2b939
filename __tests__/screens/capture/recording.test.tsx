import { act, screen } from '@testing-library/react-native';
import { createFakeSpeechRecognizer, previewSpeechScript } from '../../../dev/fakes/speech';
import { SILENCE_TIMEOUT_MS, STOP_TIMEOUT_MS } from '../../../src/dictation/recorder';
import { lightTheme } from '../../../src/theme';
import {
  advanceClock,
  getDraftTexts,
  getTaskLines,
  installFakeClock,
  openCaptureSheet,
  pressButton,
  queryButton,
  startDictation,
  typeTask,
} from './captureSheet';

installFakeClock();

const UTTERANCE_END = { isUtteranceEnd: true };
const FINAL = { isFinal: true };

function createResultEvent(recordingId, transcript) {
  return {
    recordingId,
    type: 'result',
    transcript,
    isFinal: true,
    isUtteranceEnd: false,
    firstSegmentTimestamp: 0,
  };
}

async function startManualRecording() {
  const services = await startDictation({
    speech: createFakeSpeechRecognizer({ hasManualLifecycle: true }),
  });
  return { ...services, recordingId: services.speech.recordings[0].recordingId };
}

describe('result sequences', () => {
  test.each([
    [
      'a restart after an utterance end',
      [['Buy oat milk', UTTERANCE_END], ['And'], ['And coffee']],
    ],
    ['a restart with no metadata', [['Buy oat milk'], ['And'], ['And coffee']]],
    [
      'a restart with a later timestamp',
      [
        ['Buy oat milk', { firstSegmentTimestamp: 0.4 }],
        ['And coffee', { firstSegmentTimestamp: 3 }],
      ],
    ],
    ['a cumulative transcript', [['Buy oat milk', UTTERANCE_END], ['Buy oat milk and coffee']]],
    [
      'a repeated result',
      [
        ['Buy oat milk and coffee', UTTERANCE_END],
        ['Buy oat milk and coffee', FINAL],
      ],
    ],
    [
      'an empty final result',
      [
        ['Buy oat milk and coffee', UTTERANCE_END],
        ['', FINAL],
      ],
    ],
  ])('keeps every word once through %s', async (_, results) => {
    const services = await startDictation();
    for (const result of results) await act(() => services.speech.emitResult(...result));
    await pressButton('Add task');
    expect(getTaskLines(services)).toEqual(['- [ ] Buy oat milk and coffee']);
  });

  test('the preview script yields three tasks in spoken order', async () => {
    await startDictation({ speech: createFakeSpeechRecognizer({ script: previewSpeechScript }) });
    await advanceClock(20_000);
    expect(getDraftTexts()).toEqual([
      'Call the dentist',
      'Renew my passport',
      'Buy oat milk and coffee',
    ]);
  });

  test('shows only the provisional words in grey', async () => {
    const { speech } = await startDictation();
    await act(() => speech.emitResult('Buy oat milk', UTTERANCE_END));
    await act(() => speech.emitResult('And coffee'));
    expect(screen.getByText('and coffee')).toHaveStyle({ color: lightTheme.colors.textMuted });
  });

  test('continues the text that was typed', async () => {
    const { speech } = await openCaptureSheet();
    await typeTask('Call');
    await pressButton('Dictate');
    await act(() => speech.emitResult('The bank.'));
    await pressButton('Stop dictation');
    expect(getDraftTexts()).toEqual(['Call the bank']);
  });

  test('takes another language as plain dictation', async () => {
    const services = await startDictation({
      speech: createFakeSpeechRecognizer({ locale: 'de-DE' }),
    });
    await act(() => services.speech.emitResult('Miete zahlen 5 August.'));
    await pressButton('Add task');
    expect(getTaskLines(services)).toEqual(['- [ ] Miete zahlen 5 August']);
  });
});

describe('starting and stopping', () => {
  test('passes the list titles as contextual strings', async () => {
    const { speech } = await startDictation();
    expect(speech.recordings[0].contextualStrings).toEqual(['Home']);
  });

  test('ignores a late result of an earlier recording', async () => {
    const { speech } = await startDictation();
    await pressButton('Stop dictation');
    await pressButton('Dictate');
    await act(() => speech.emitResult('Buy milk'));
    await act(() => speech.emitEvent(createResultEvent(speech.recordings[0].recordingId, 'Late')));
    await pressButton('Stop dictation');
    expect(getDraftTexts()).toEqual(['Buy milk']);
  });

  test('ignores a late result of a sheet that was closed and opened again', async () => {
    const { speech, recordingId } = await startManualRecording();
    await act(() => speech.emitResult('Buy milk'));
    await pressButton('Close');
    await pressButton('Add task');
    await act(() => speech.emitEvent(createResultEvent(recordingId, 'Buy milk.')));
    expect(getDraftTexts()).toEqual(['Buy milk']);
  });

  test('does not listen when the start event follows a stop', async () => {
    const { speech, recordingId } = await startManualRecording();
    await pressButton('Stop dictation');
    await act(() => speech.emitEvent({ recordingId, type: 'start' }));
    expect(screen.getByText('Finishing…')).toBeOnTheScreen();
  });

  test('never opens the microphone when stopped during the permission prompt', async () => {
    const speech = createFakeSpeechRecognizer();
    let answerPrompt;
    speech.requestPermission = () => new Promise(resolve => (answerPrompt = resolve));
    await startDictation({ speech });
    await pressButton('Stop dictation');
    await act(async () => answerPrompt('granted'));
    expect(speech.recordings).toEqual([]);
  });

  test('waits for the final result before it adds', async () => {
    const { speech, recordingId, ...services } = await startManualRecording();
    await act(() => speech.emitResult('Buy'));
    await pressButton('Add task');
    await act(() => speech.emitResult('Buy milk.', FINAL));
    await act(async () => speech.emitEvent({ recordingId, type: 'stop' }));
    await advanceClock(0);
    expect(getTaskLines(services)).toEqual(['- [ ] Buy milk']);
  });

  test('keeps the words when the recognizer never reports its stop', async () => {
    const { speech } = await startManualRecording();
    await act(() => speech.emitResult('Buy milk'));
    await pressButton('Stop dictation');
    await advanceClock(STOP_TIMEOUT_MS);
    expect(getDraftTexts()).toEqual(['Buy milk']);
  });

  test('restarts the silence timeout with each new word', async () => {
    const { speech } = await startDictation();
    await advanceClock(SILENCE_TIMEOUT_MS - 1);
    await act(() => speech.emitResult('Buy milk'));
    await advanceClock(SILENCE_TIMEOUT_MS - 1);
    expect(speech.isRecording()).toBe(true);
  });

  test('stops without a notice when silence follows speech', async () => {
    const { speech } = await startDictation();
    await act(() => speech.emitResult('Buy milk'));
    await advanceClock(SILENCE_TIMEOUT_MS);
    expect(queryButton('Dictate')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('stops when the sheet is closed', async () => {
    const { speech } = await startDictation();
    await pressButton('Close');
    expect(speech.isRecording()).toBe(false);
  });

  test('stops when the app goes to the background', async () => {
    const { speech, lifecycle } = await startDictation();
    await act(() => lifecycle.emit('background'));
    expect(speech.isRecording()).toBe(false);
  });
});
