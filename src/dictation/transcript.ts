import type { SpeechResult } from '../services/speech';
import { appendSpeech, UNSPACED_SCRIPT_RANGES } from './spacing';

/** A gap between results after which the recognizer may restart without any metadata. */
const PAUSE_MS = 1200;
const TIMESTAMP_TOLERANCE_SECONDS = 0.5;
/** The share of an utterance's words that a result must repeat to count as its continuation. */
const MIN_CONTINUATION_SHARE = 0.8;
/** Shorter utterances are often rewritten entirely, such as "twenty five" to "25". */
const MIN_STABLE_WORD_COUNT = 3;

const LEADING_CONJUNCTION = /^(?:And|Or|But|Because) /;
const SENTENCE_FULL_STOP = /(?<!\.\w)\.$/;
const WORD = new RegExp(
  `[${UNSPACED_SCRIPT_RANGES}]|[^\\s.,;:!?'’${UNSPACED_SCRIPT_RANGES}]+`,
  'g',
);

export interface TimedResult extends SpeechResult {
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

/** Everything heard in one recording. */
export interface Transcript {
  /** The utterances that the recognizer has dropped from its own transcript. */
  committedText: string;
  /** The latest result, which the next one either replaces or follows. */
  latestResult: TimedResult | null;
}

export const EMPTY_TRANSCRIPT: Transcript = { committedText: '', latestResult: null };

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

/** The share of `previousWords`, from 0 to 1, that `words` repeats. */
function getRepeatedShare(previousWords: string[], words: string[]): number {
  const remainingCounts = new Map<string, number>();
  for (const word of words) remainingCounts.set(word, (remainingCounts.get(word) ?? 0) + 1);
  let repeatedCount = 0;
  for (const word of previousWords) {
    const remainingCount = remainingCounts.get(word) ?? 0;
    if (remainingCount > 0) repeatedCount += 1;
    remainingCounts.set(word, remainingCount - 1);
  }
  return repeatedCount / Math.max(previousWords.length, 1);
}

function isComplete(result: SpeechResult): boolean {
  return result.isFinal || result.isUtteranceEnd;
}

/** Whether `result` begins a new utterance rather than revising or extending `previous`. */
function isRestart(previous: TimedResult, result: TimedResult): boolean {
  const hasTimestamps = previous.firstSegmentTimestamp > 0 && result.firstSegmentTimestamp > 0;
  const timestampGap = result.firstSegmentTimestamp - previous.firstSegmentTimestamp;
  if (hasTimestamps && timestampGap > TIMESTAMP_TOLERANCE_SECONDS) return true;

  const previousWords = splitWords(previous.transcript);
  const words = splitWords(result.transcript);
  if (previousWords.length >= MIN_STABLE_WORD_COUNT && words.length * 2 < previousWords.length) {
    return true;
  }

  // The result that completes an utterance arrives after the pause, and only revises it.
  const isAfterPause = !isComplete(result) && result.receivedAt - previous.receivedAt >= PAUSE_MS;
  if (!isComplete(previous) && !isAfterPause) return false;

  const repeatedShare = getRepeatedShare(previousWords, words);
  return hasTimestamps ? repeatedShare === 0 : repeatedShare < MIN_CONTINUATION_SHARE;
}

/** Whether `result` covers the whole recording, although earlier results had restarted. */
function isCumulative(transcript: Transcript, result: TimedResult): boolean {
  if (transcript.committedText === '' || !isComplete(result)) return false;
  const heardWords = splitWords(getTranscriptText(transcript));
  const words = splitWords(result.transcript);
  return (
    words[0] === heardWords[0] &&
    words.length >= heardWords.length &&
    getRepeatedShare(heardWords, words) >= MIN_CONTINUATION_SHARE
  );
}

export function addResult(transcript: Transcript, rawResult: TimedResult): Transcript {
  const { committedText, latestResult } = transcript;
  const result = { ...rawResult, transcript: rawResult.transcript.trim() };

  if (result.transcript === '') {
    if (!latestResult || !isComplete(result)) return transcript;
    return { committedText, latestResult: { ...latestResult, isUtteranceEnd: true } };
  }
  // A repeated partial result must not hide the pause, or the utterance end, that precedes it.
  if (result.transcript === latestResult?.transcript && !isComplete(result)) return transcript;
  if (isCumulative(transcript, result)) return { committedText: '', latestResult: result };
  if (latestResult && isRestart(latestResult, result)) {
    return { committedText: getTranscriptText(transcript), latestResult: result };
  }
  return { committedText, latestResult: result };
}

export function getTranscriptText({ committedText, latestResult }: Transcript): string {
  if (!latestResult) return committedText;
  // The recognizer ends an utterance with a full stop even if the speaker only paused to think.
  const continuesSentence = LEADING_CONJUNCTION.test(latestResult.transcript);
  const head = continuesSentence ? committedText.replace(SENTENCE_FULL_STOP, '') : committedText;
  return appendSpeech(head, latestResult.transcript);
}

/** The number of characters at the end of the text that the recognizer may still revise. */
export function getProvisionalLength({ latestResult }: Transcript): number {
  return latestResult && !isComplete(latestResult) ? latestResult.transcript.length : 0;
}
