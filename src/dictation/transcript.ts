import {
  classifyResult,
  isComplete,
  isCumulative,
  startsLater,
  type TimedResult,
} from './classifyResult';
import { appendSpeech } from './spacing';
import { splitWords } from './transcriptWords';

const LEADING_CONJUNCTION = /^(?:And|Or|But|Because) /;
const SENTENCE_FULL_STOP = /(?<!\.\w)\.$/;

/** Everything heard in one recording. */
export interface Transcript {
  /** The utterances that the recognizer has dropped from its own transcript. */
  committedText: string;
  /** The latest result, which the next one either replaces or follows. */
  latestResult: TimedResult | null;
  /**
   * The complete result that `latestResult` seems to extend. Only a later timestamp can show that
   * the speaker began a new utterance with the same words instead.
   */
  extendedResult?: TimedResult;
}

export const EMPTY_TRANSCRIPT: Transcript = { committedText: '', latestResult: null };

function joinUtterance(text: string, utterance: string): string {
  // The recognizer ends an utterance with a full stop even if the speaker only paused to think.
  const head = LEADING_CONJUNCTION.test(utterance) ? text.replace(SENTENCE_FULL_STOP, '') : text;
  return appendSpeech(head, utterance);
}

function hasSameWords(firstText: string, secondText: string): boolean {
  return splitWords(firstText).join(' ') === splitWords(secondText).join(' ');
}

export function addResult(transcript: Transcript, rawResult: TimedResult): Transcript {
  const { committedText, latestResult: previous, extendedResult } = transcript;
  const result = { ...rawResult, transcript: rawResult.transcript.trim() };
  if (!previous)
    return result.transcript === '' ? transcript : { committedText, latestResult: result };

  const restartAfter = (utterance: TimedResult): Transcript => ({
    committedText: joinUtterance(committedText, utterance.transcript),
    latestResult: result,
  });

  // A repeated partial result must not hide the pause, or the utterance end, that precedes it.
  if (!isComplete(result) && hasSameWords(previous.transcript, result.transcript)) {
    if (isComplete(previous)) return transcript;
    return { ...transcript, latestResult: { ...previous, transcript: result.transcript } };
  }
  if (isCumulative(committedText, previous.transcript, result.transcript)) {
    return { committedText: '', latestResult: result };
  }

  switch (result.transcript === '' ? 'fragment' : classifyResult(previous, result)) {
    case 'restart':
      return restartAfter(previous);
    case 'fragment':
      if (!isComplete(result)) return transcript;
      return { ...transcript, latestResult: { ...previous, isUtteranceEnd: true } };
    case 'revision':
      if (extendedResult && startsLater(extendedResult, result))
        return restartAfter(extendedResult);
      return {
        committedText,
        latestResult: result,
        extendedResult: isComplete(previous) ? previous : extendedResult,
      };
  }
}

export function getTranscriptText({ committedText, latestResult }: Transcript): string {
  return latestResult ? joinUtterance(committedText, latestResult.transcript) : committedText;
}

/** The number of characters at the end of the text that the recognizer may still revise. */
export function getProvisionalLength({ latestResult }: Transcript): number {
  return latestResult && !isComplete(latestResult) ? latestResult.transcript.length : 0;
}
