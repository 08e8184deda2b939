import { createFakeSpeechRecognizer } from '../../dev/fakes/speech';
import { createRecorder, SILENCE_TIMEOUT_MS } from '../../src/dictation/recorder';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTestRecorder(speechOptions = {}) {
  const speech = createFakeSpeechRecognizer(speechOptions);
  const recorder = createRecorder({
    speech,
    announce: async () => {},
    onPermissionChange: () => {},
  });
  function startRecording() {
    const client = {
      contextualStrings: [],
      onStatusChange: jest.fn(),
      onTranscript: jest.fn(),
      onLevel: jest.fn(),
      onError: jest.fn(),
    };
    return { ...client, ...recorder.startRecording(client) };
  }
  return { speech, startRecording };
}

test('a second recording ends the first', async () => {
  const { startRecording } = createTestRecorder();
  const first = startRecording();
  await jest.advanceTimersByTimeAsync(0);
  startRecording();
  expect(first.onStatusChange).toHaveBeenLastCalledWith('idle');
});

test('two simultaneous starts open the microphone once', async () => {
  const { speech, startRecording } = createTestRecorder();
  startRecording();
  startRecording();
  await jest.advanceTimersByTimeAsync(0);
  expect(speech.recordings).toHaveLength(1);
});

test('the handle of an ended recording does not stop the next one', async () => {
  const { speech, startRecording } = createTestRecorder();
  const first = startRecording();
  startRecording();
  await jest.advanceTimersByTimeAsync(0);
  await first.stop();
  expect(speech.isRecording()).toBe(true);
});

test('a start that is never confirmed fails after the timeout', async () => {
  const recording = createTestRecorder({ hasManualLifecycle: true }).startRecording();
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS);
  expect(recording.onError).toHaveBeenCalledWith('recognitionFailed');
});

test('an error that answers a stop is not reported', async () => {
  const { speech, startRecording } = createTestRecorder({ hasManualLifecycle: true });
  const recording = startRecording();
  await jest.advanceTimersByTimeAsync(0);
  const stopped = recording.stop();
  speech.emitError('recognitionFailed');
  await stopped;
  expect(recording.onError).not.toHaveBeenCalled();
});

test('background noise does not postpone the silence timeout', async () => {
  const script = Array.from({ length: 20 }, () => ({ delayMs: 1000, level: 0.8 }));
  const { speech, startRecording } = createTestRecorder({ script });
  startRecording();
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS);
  expect(speech.isRecording()).toBe(false);
});
