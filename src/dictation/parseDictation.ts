import type { TaskDraft } from '../markdown/types';
import { getSpeechKind } from './commands';
import { getTaskDrafts } from './draftInput';

interface DictationOptions {
  /** `YYYY-MM-DD`. */
  currentDate: string;
  /** BCP 47 tag of the spoken language. Only English has commands, dates and flags. */
  locale?: string;
}

/** Turns a transcript into new tasks, in spoken order. docs/dictation.md lists the phrases. */
export function parseDictation(
  transcript: string,
  { currentDate, locale = 'en' }: DictationOptions,
): TaskDraft[] {
  return getTaskDrafts({
    text: transcript,
    inputKind: getSpeechKind(locale),
    entryDate: currentDate,
    literalPhrases: [],
  });
}
