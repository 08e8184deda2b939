import type { TaskDraft, TaskFlag } from '../markdown/types';
import type { InputKind } from './commands';
import { findDueDate } from './findDueDate';
import { findFlag } from './findFlag';
import { removePhrase } from './phrases';

/** Captures the time of day in "remind me at 5 to leave". */
const PREAMBLE =
  /^(?:(?:please|okay|ok|um|uh|can you),? )*remind me(?:(?: ((?:at \d|at night|at noon|in the|this (?:morning|afternoon|evening)|tonight)[\w:. ]{0,12}?))?,? to\b(?! \d)|$)/i;
/** The bullet and open checkbox of a line that was pasted from a list. */
const LIST_MARKER = /^[-*+•]\s+(?:\[ \]\s*)?/;
const LEADING_PUNCTUATION = /^(?:[\s,;:!?…–—。、，]|[.-]+(?=\s|$))+/;
const TRAILING_PUNCTUATION = /[\s.,;:!?…–—。、，！？؟]/;
const DOTTED_ABBREVIATION = /\b(?:[a-z]\.[a-z]|etc)$/i;
/** A first word with no capital of its own, and that is no address or file name. */
const LOWER_CASE_WORD = /^\p{Ll}[\p{Ll}'’-]*(?=[,:;]?(?:\s|$))/u;

export interface DraftOptions {
  /** The `YYYY-MM-DD` date that phrases such as "tomorrow" are relative to. */
  currentDate: string;
  inputKind: InputKind;
  /** Date and flag phrases to keep as words. */
  literalPhrases: readonly string[];
}

export interface ParsedDraft {
  /** Empty when the source has no words. */
  text: string;
  dueDate: string | null;
  flag: TaskFlag;
  /** The values for `literalPhrases` that would put the date or the flag back into `text`. */
  datePhrase: string | null;
  flagPhrase: string | null;
}

function trimPunctuation(text: string): string {
  let end = text.length;
  while (end > 0 && TRAILING_PUNCTUATION.test(text.charAt(end - 1))) end -= 1;
  const keepsFullStop = text[end] === '.' && DOTTED_ABBREVIATION.test(text.slice(0, end));
  return text.slice(0, keepsFullStop ? end + 1 : end).replace(LEADING_PUNCTUATION, '');
}

function capitalizeFirstWord(text: string): string {
  return text.replace(LOWER_CASE_WORD, word => word.charAt(0).toUpperCase() + word.slice(1));
}

/** Gives speech a capital and trims its punctuation. Typed text only loses its list marker. */
export function formatSource(text: string, inputKind: InputKind): string {
  const item = text.trim().replace(LIST_MARKER, '');
  return inputKind === 'typed' ? item : capitalizeFirstWord(trimPunctuation(item));
}

function removePreamble(text: string): string {
  const [preamble = '', timeOfDay = ''] = PREAMBLE.exec(text) ?? [];
  return `${text.slice(preamble.length)} ${timeOfDay}`;
}

function formatText(text: string, inputKind: InputKind): string {
  const formattedText = formatSource(text, inputKind);
  if (inputKind !== 'englishSpeech') return formattedText;
  return formatSource(removePreamble(formattedText), inputKind);
}

/** Parses the words of one task. */
export function parseDraft(source: string, options: DraftOptions): ParsedDraft {
  const { currentDate, inputKind, literalPhrases } = options;
  const plainDraft: ParsedDraft = {
    text: formatText(source, inputKind),
    dueDate: null,
    flag: 'none',
    datePhrase: null,
    flagPhrase: null,
  };
  if (inputKind === 'otherSpeech') return plainDraft;

  const date = findDueDate(source, currentDate, literalPhrases);
  const textWithoutDate = date ? removePhrase(source, date) : source;
  const flag = findFlag(textWithoutDate, literalPhrases);
  const text = formatText(flag ? removePhrase(textWithoutDate, flag) : textWithoutDate, inputKind);
  // A task needs text, so a date or a flag on its own stays words.
  if (text === '') return plainDraft;

  return {
    // "Tomorrow, call Jo" hands its capital on to the word that now comes first.
    text: /^\p{Lu}/u.test(source) ? capitalizeFirstWord(text) : text,
    dueDate: date?.value ?? null,
    flag: flag?.value ?? 'none',
    datePhrase: date?.phrase ?? null,
    flagPhrase: flag?.phrase ?? null,
  };
}

export function toTaskDraft({ text, dueDate, flag }: ParsedDraft): TaskDraft {
  return { text, dueDate, flag };
}
