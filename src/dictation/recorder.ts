import type { PermissionStatus } from '../services/permission';
import type {
  SpeechErrorCode,
  SpeechEvent,
  SpeechRecognizer,
  SpeechResult,
} from '../services/speech';
import type { Unsubscribe } from '../services/subscription';
import {
  addResult,
  EMPTY_TRANSCRIPT,
  getProvisionalLength,
  getTranscriptText,
  type Transcript,
} from './transcript';

/** Long enough to think of the next task. */
export const SILENCE_TIMEOUT_MS = 8000;
/** How long a stopped recording waits for its final result. */
export const STOP_TIMEOUT_MS = 2000;

/**
 * preparing (permission, announcement) → starting → listening → stopping → idle.
 * Every status can also go straight to idle.
 */
export type RecordingStatus = 'idle' | 'preparing' | 'starting' | 'listening' | 'stopping';

export interface RecordingClient {
  contextualStrings: string[];
  onStatusChange: (status: RecordingStatus) => void;
  /** Receives everything heard so far, never an empty string. */
  onTranscript: (text: string, provisionalLength: number) => void;
  onLevel: (level: number) => void;
  onError: (code: SpeechErrorCode) => void;
}

/** Both methods do nothing once the recording has ended. */
export interface RecordingHandle {
  /** Resolves after the final words have reached the client. */
  stop: () => Promise<void>;
  /** Ends at once. The client keeps the words that it has received. */
  abort: () => void;
}

interface RecorderOptions {
  speech: SpeechRecognizer;
  /** Tells a screen reader, and resolves when it has finished speaking. */
  announce: (event: 'start' | 'stop') => Promise<void>;
  onPermissionChange: (status: PermissionStatus) => void;
}

interface Recording {
  id: number;
  client: RecordingClient;
  status: RecordingStatus;
  transcript: Transcript;
  errorCode: SpeechErrorCode | null;
  timer?: ReturnType<typeof setTimeout>;
  unsubscribe?: Unsubscribe;
  endListeners: (() => void)[];
}

export type Recorder = ReturnType<typeof createRecorder>;

/** The dictation state machine. It runs at most one recording, so the app creates only one. */
export function createRecorder({ speech, announce, onPermissionChange }: RecorderOptions) {
  let latest: Recording | null = null;

  function setStatus(recording: Recording, status: RecordingStatus) {
    recording.status = status;
    recording.client.onStatusChange(status);
  }

  function restartTimer(recording: Recording, onTimeout: () => void, timeoutMs: number) {
    clearTimeout(recording.timer);
    recording.timer = setTimeout(onTimeout, timeoutMs);
  }

  function endRecording(recording: Recording, errorCode = recording.errorCode) {
    if (recording.status === 'idle') return;
    const wasMicrophoneRequested = recording.status !== 'preparing';
    clearTimeout(recording.timer);
    recording.unsubscribe?.();
    setStatus(recording, 'idle');

    const hasWords = recording.transcript.latestResult !== null;
    if (errorCode !== null && !(errorCode === 'noSpeech' && hasWords)) {
      recording.client.onError(errorCode);
    } else if (wasMicrophoneRequested) {
      void announce('stop');
    }
    for (const listener of recording.endListeners) listener();
  }

  function abortRecording(recording: Recording, errorCode = recording.errorCode) {
    const isMicrophoneOpen = recording.status !== 'idle' && recording.status !== 'preparing';
    // Ending first unsubscribes, so a failure to cancel has nothing left to affect.
    endRecording(recording, errorCode);
    if (isMicrophoneOpen) speech.cancelRecording(recording.id).catch(() => undefined);
  }

  async function stopRecording(recording: Recording) {
    if (recording.status === 'preparing') endRecording(recording);
    if (recording.status === 'idle') return;
    const ended = new Promise<void>(resolve => recording.endListeners.push(resolve));
    if (recording.status !== 'stopping') {
      setStatus(recording, 'stopping');
      restartTimer(recording, () => abortRecording(recording), STOP_TIMEOUT_MS);
      speech.stopRecording(recording.id).catch(() => abortRecording(recording));
    }
    await ended;
  }

  function restartSilenceTimer(recording: Recording) {
    if (recording.status === 'stopping') return;
    const stopAfterSilence = () => {
      recording.errorCode ??= 'noSpeech';
      void stopRecording(recording);
    };
    restartTimer(recording, stopAfterSilence, SILENCE_TIMEOUT_MS);
  }

  function handleResult(recording: Recording, result: SpeechResult) {
    const transcript = addResult(recording.transcript, { ...result, receivedAt: Date.now() });
    if (transcript === recording.transcript) return;
    const text = getTranscriptText(transcript);
    if (text !== getTranscriptText(recording.transcript)) restartSilenceTimer(recording);
    recording.transcript = transcript;
    recording.client.onTranscript(text, getProvisionalLength(transcript));
  }

  function handleEvent(recording: Recording, event: SpeechEvent) {
    if (event.recordingId !== recording.id) return;
    switch (event.type) {
      case 'start':
        if (recording.status === 'starting') setStatus(recording, 'listening');
        restartSilenceTimer(recording);
        break;
      case 'level':
        recording.client.onLevel(event.level);
        break;
      case 'result':
        handleResult(recording, event);
        break;
      case 'error':
        // The recognizer often answers a stop with an error, although nothing has been lost.
        if (recording.status !== 'stopping') recording.errorCode = event.code;
        break;
      case 'stop':
        endRecording(recording);
    }
  }

  async function openMicrophone(recording: Recording) {
    const permission = await speech.requestPermission();
    if (permission !== 'granted') endRecording(recording, 'permissionDenied');
    onPermissionChange(permission);
    // The microphone stays closed while the screen reader speaks, or it would be transcribed.
    if (recording.status === 'preparing') await announce('start');
    if (recording.status !== 'preparing') return;

    recording.unsubscribe = speech.subscribe(event => handleEvent(recording, event));
    setStatus(recording, 'starting');
    restartTimer(
      recording,
      () => abortRecording(recording, 'recognitionFailed'),
      SILENCE_TIMEOUT_MS,
    );
    const { contextualStrings } = recording.client;
    await speech.startRecording({ recordingId: recording.id, contextualStrings });
  }

  function abortLatestRecording() {
    if (latest) abortRecording(latest);
  }

  function startRecording(client: RecordingClient): RecordingHandle {
    abortLatestRecording();
    const recording: Recording = {
      id: (latest?.id ?? 0) + 1,
      client,
      status: 'idle',
      transcript: EMPTY_TRANSCRIPT,
      errorCode: null,
      endListeners: [],
    };
    latest = recording;
    setStatus(recording, 'preparing');
    openMicrophone(recording).catch(() => abortRecording(recording, 'recognitionFailed'));
    return { stop: () => stopRecording(recording), abort: () => abortRecording(recording) };
  }

  return { startRecording, abortLatestRecording };
}
