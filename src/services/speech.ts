import type { PermissionGate } from './permission';
import type { Unsubscribe } from './subscription';

export type SpeechErrorCode =
  | 'audioInputUnavailable'
  | 'dictationDisabled'
  | 'interrupted'
  | 'languageUnavailable'
  | 'noSpeech'
  | 'permissionDenied'
  | 'recognitionFailed'
  | 'recognizerBusy';

/** A recognition result as the platform reports it: after a pause, `transcript` may restart. */
export interface SpeechResult {
  transcript: string;
  isFinal: boolean;
  /** The result has recognition metadata with a speech duration, which ends an utterance. */
  isUtteranceEnd: boolean;
  /** Seconds from the start of the recording. Partial results may report 0. */
  firstSegmentTimestamp: number;
}

export type SpeechEvent = { recordingId: number } & (
  | { type: 'start' }
  | ({ type: 'result' } & SpeechResult)
  | { type: 'level'; /** From 0 (silence) to 1. */ level: number }
  | { type: 'error'; code: SpeechErrorCode }
  | { type: 'stop' }
);

export interface RecordingOptions {
  recordingId: number;
  /** Phrases that the recognizer should prefer; at most 100. */
  contextualStrings: string[];
}

/**
 * On-device speech recognition. The permission covers both microphone and speech recognition.
 * Every recording ends with one `stop` event, also after an `error` or a failed start.
 */
export interface SpeechRecognizer extends PermissionGate {
  /** BCP 47 tag of the recognition language, such as `en-GB`. */
  getLocale(): string;
  /** Cancels any earlier recording. A failure arrives as an `error` event. */
  startRecording(options: RecordingOptions): Promise<void>;
  /** Ends the audio and lets the final result arrive. */
  stopRecording(recordingId: number): Promise<void>;
  /** Ends the recording with no final result. */
  cancelRecording(recordingId: number): Promise<void>;
  subscribe(listener: (event: SpeechEvent) => void): Unsubscribe;
}
