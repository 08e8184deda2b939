import type {
  RecordingOptions,
  SpeechErrorCode,
  SpeechEvent,
  SpeechRecognizer,
  SpeechResult,
} from '../../src/services/speech';
import { createEmitter } from './emitter';
import {
  createFakePermissionGate,
  type FakePermissionGate,
  type FakePermissionOptions,
} from './permission';

type ResultDetails = Partial<Omit<SpeechResult, 'transcript'>>;

/** One event, emitted `delayMs` after the previous step. */
export type SpeechScriptStep = { delayMs: number } & (
  ({ transcript: string } & ResultDetails) | { level: number } | { errorCode: SpeechErrorCode }
);

export interface FakeSpeechOptions {
  permission?: FakePermissionOptions;
  /** Played from its first step in every recording. */
  script?: SpeechScriptStep[];
  locale?: string;
  /** The caller emits `start`, the final result and `stop` through `emitEvent`. */
  hasManualLifecycle?: boolean;
}

export interface FakeSpeechRecognizer extends SpeechRecognizer, FakePermissionGate {
  /** The options of every `startRecording` call, oldest first. */
  readonly recordings: RecordingOptions[];
  isRecording(): boolean;
  /** Emits a result of the active recording; a partial one by default. */
  emitResult(transcript: string, details?: ResultDetails): void;
  /** Emits the error and then `stop`, as the native module does. */
  emitError(code: SpeechErrorCode): void;
  /** Emits any event, of a finished recording too. */
  emitEvent(event: SpeechEvent): void;
}

export function createFakeSpeechRecognizer({
  permission = { status: 'granted' },
  script = [],
  locale = 'en-GB',
  hasManualLifecycle = false,
}: FakeSpeechOptions = {}): FakeSpeechRecognizer {
  const events = createEmitter<SpeechEvent>();
  const recordings: RecordingOptions[] = [];
  let activeId: number | null = null;
  let scriptTimer: ReturnType<typeof setTimeout> | undefined;

  function emitEvent(event: SpeechEvent) {
    if (event.type === 'stop' && event.recordingId === activeId) {
      activeId = null;
      clearTimeout(scriptTimer);
    }
    events.emit(event);
  }

  function getActiveId() {
    if (activeId === null) throw new Error('No recording is active');
    return activeId;
  }

  function emitResult(transcript: string, details: ResultDetails = {}) {
    const { isFinal = false, isUtteranceEnd = false, firstSegmentTimestamp = 0 } = details;
    const result = { transcript, isFinal, isUtteranceEnd, firstSegmentTimestamp };
    emitEvent({ recordingId: getActiveId(), type: 'result', ...result });
  }

  function emitError(code: SpeechErrorCode) {
    const recordingId = getActiveId();
    emitEvent({ recordingId, type: 'error', code });
    emitEvent({ recordingId, type: 'stop' });
  }

  function scheduleStep(recordingId: number, stepIndex: number) {
    const step = script[stepIndex];
    if (!step || recordingId !== activeId) return;
    scriptTimer = setTimeout(() => {
      if ('level' in step) emitEvent({ recordingId, type: 'level', level: step.level });
      else if ('errorCode' in step) emitError(step.errorCode);
      else emitResult(step.transcript, step);
      scheduleStep(recordingId, stepIndex + 1);
    }, step.delayMs);
  }

  return {
    ...createFakePermissionGate(permission),
    recordings,
    emitEvent,
    emitResult,
    emitError,
    isRecording: () => activeId !== null,
    getLocale: () => locale,
    subscribe: events.subscribe,
    startRecording(options) {
      if (activeId !== null) emitEvent({ recordingId: activeId, type: 'stop' });
      recordings.push(options);
      activeId = options.recordingId;
      if (!hasManualLifecycle) emitEvent({ recordingId: activeId, type: 'start' });
      scheduleStep(options.recordingId, 0);
      return Promise.resolve();
    },
    stopRecording(recordingId) {
      if (recordingId === activeId && !hasManualLifecycle) {
        // iOS 18 ends a recording with an empty final result.
        emitResult('', { isFinal: true });
        emitEvent({ recordingId, type: 'stop' });
      }
      return Promise.resolve();
    },
    cancelRecording(recordingId) {
      if (recordingId === activeId) emitEvent({ recordingId, type: 'stop' });
      return Promise.resolve();
    },
  };
}

const LEVEL_INTERVAL_MS = 70;

/** One growing partial result for each word, with the audio levels of its letters. */
function createSpeechSteps(utterance: string): SpeechScriptStep[] {
  const words = utterance.split(' ');
  return words.flatMap((word, wordIndex) => [
    ...[0, 1, 2].map(letterIndex => ({
      delayMs: LEVEL_INTERVAL_MS,
      level: 0.25 + (word.charCodeAt(letterIndex % word.length) % 7) / 8,
    })),
    { delayMs: 0, transcript: words.slice(0, wordIndex + 1).join(' ') },
  ]);
}

/** Silence, then the result with metadata after which the transcript restarts. */
function createPauseSteps(utterance: string, firstSegmentTimestamp: number): SpeechScriptStep[] {
  return [
    ...Array.from({ length: 6 }, () => ({ delayMs: LEVEL_INTERVAL_MS, level: 0.04 })),
    { delayMs: 0, transcript: utterance, isUtteranceEnd: true, firstSegmentTimestamp },
  ];
}

const FIRST_UTTERANCE = 'Call the dentist tomorrow, flag important.';
const SECOND_UTTERANCE = 'Next task renew my passport by Friday. Next task, buy oat milk';

/** Three tasks in about six seconds, with two pauses that each restart the transcript. */
export const previewSpeechScript: SpeechScriptStep[] = [
  ...createSpeechSteps(FIRST_UTTERANCE),
  ...createPauseSteps(FIRST_UTTERANCE, 0.2),
  ...createSpeechSteps(SECOND_UTTERANCE),
  ...createPauseSteps(SECOND_UTTERANCE, 1.9),
  ...createSpeechSteps('And coffee'),
];
