import type { SpeechResult } from '../services/speech';
import { getRepeatedShare, isPrefix, splitComparableWords } from './transcriptWords';

/** A gap between results after which the recognizer may restart without any metadata. */
const PAUSE_MS = 1200;
const TIMESTAMP_TOLERANCE_SECONDS = 0.5;
/** The share of an utterance's words that a result must repeat to count as its continuation. */
const MIN_CONTINUATION_SHARE = 0.8;
/** The same for an unfinished utterance, whose words the recognizer still revises. */
const MIN_REVISION_SHARE = 0.5;
/** Shorter utterances are often rewritten entirely, such as "by me" to "buy milk". */
const MIN_STABLE_WORD_COUNT = 3;

export interface TimedResult extends SpeechResult {
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

/**
 * How a result relates to the previous one. Where that is unclear the answer is `restart`,
 * because a doubled word can be deleted and a lost one cannot be recovered.
 */
type ResultKind =
  /** It revises or extends the previous result. */
  | 'revision'
  /** It begins a new utterance. */
  | 'restart'
  /** It repeats a part of the previous result, and adds nothing. */
  | 'fragment';

export function isComplete(result: SpeechResult): boolean {
  return result.isFinal || result.isUtteranceEnd;
}

/** Whether the timestamps show that `result` begins later in the audio than `previous`. */
export function startsLater(previous: SpeechResult, result: SpeechResult): boolean {
  const gap = result.firstSegmentTimestamp - previous.firstSegmentTimestamp;
  return previous.firstSegmentTimestamp > 0 && gap > TIMESTAMP_TOLERANCE_SECONDS;
}

export function classifyResult(previous: TimedResult, result: TimedResult): ResultKind {
  const previousWords = splitComparableWords(previous.transcript);
  const words = splitComparableWords(result.transcript);
  const repeatedShare = getRepeatedShare(previousWords, words);
  const isMuchShorter =
    previousWords.length >= MIN_STABLE_WORD_COUNT && words.length * 2 < previousWords.length;

  const isTail = isPrefix(words, previousWords.slice(-words.length));
  if (result.isFinal && isTail && words.length < previousWords.length) return 'fragment';
  // The timestamp of a partial result may be a placeholder, so its completion is not compared.
  const isCompletion = !isComplete(previous) && isComplete(result);
  if (isCompletion && repeatedShare >= MIN_REVISION_SHARE) return 'revision';
  if (startsLater(previous, result)) return 'restart';

  // The result that completes an utterance arrives after the pause, and only revises it.
  const isAfterPause = !isComplete(result) && result.receivedAt - previous.receivedAt >= PAUSE_MS;
  if (!isComplete(previous) && !isAfterPause) {
    if (!isMuchShorter) return 'revision';
    return isPrefix(words, previousWords) ? 'fragment' : 'restart';
  }

  if (isMuchShorter) return 'restart';
  const hasSameStart = previous.firstSegmentTimestamp > 0 && result.firstSegmentTimestamp > 0;
  if (hasSameStart) return repeatedShare > 0 ? 'revision' : 'restart';
  // A restart begins with a word or two, whereas a late revision has at least the earlier length.
  const isLateRevision =
    !isComplete(previous) && words.length >= Math.max(previousWords.length, MIN_STABLE_WORD_COUNT);
  const minShare = isLateRevision ? MIN_REVISION_SHARE : MIN_CONTINUATION_SHARE;
  const leadingShare = getRepeatedShare(previousWords, words.slice(0, previousWords.length));
  return leadingShare >= minShare ? 'revision' : 'restart';
}

/** Whether `text` covers the whole recording, although earlier results had restarted. */
export function isCumulative(committedText: string, previousText: string, text: string): boolean {
  if (committedText === '') return false;
  const committedWords = splitComparableWords(committedText);
  const previousWords = splitComparableWords(previousText);
  const words = splitComparableWords(text);
  const headShare = getRepeatedShare(committedWords, words.slice(0, committedWords.length));
  const tailShare = getRepeatedShare(previousWords, words.slice(committedWords.length));
  const revisionShare = getRepeatedShare(previousWords, words.slice(0, previousWords.length));
  return headShare > MIN_REVISION_SHARE && tailShare >= Math.max(MIN_REVISION_SHARE, revisionShare);
}
