import { lruMemoize } from '@reduxjs/toolkit';
import { DAY_PART, NAMED_DATE, RELATIVE_DATE } from './datePatterns';
import { isClearDate } from './isClearDate';
import { findPhrases, type Extraction, type PhraseMatch } from './phrases';
import { resolveDate } from './resolveDate';

// In "stop by Friday" the preposition belongs to the verb, and so does "on" before "tomorrow".
const DEADLINE_PREFIX =
  "(?:(?:it|which|that)(?:['’]s| is) |is )?due(?: on| by| date)?|no later than|" +
  '(?<!\\b(?:stop|drop|swing|pop|come) )by';
/** A date that the speaker takes back, as in "tomorrow, no, Wednesday". */
const RETRACTED_DATE =
  `(?:on |by )?(?:${RELATIVE_DATE}|${NAMED_DATE})[,.]? ` +
  '(?:(?:no|sorry|actually|wait|I mean|make that),? ){1,3}';
const DATE_PHRASE = new RegExp(
  `\\b(?:${RETRACTED_DATE})?(?:(?<deadlinePrefix>${DEADLINE_PREFIX}) )?` +
    `(?:(?<onPrefix>on) (?=(?:${NAMED_DATE})\\b))?` +
    `(?:(?<relativeDate>${RELATIVE_DATE})|(?<namedDate>${NAMED_DATE}))` +
    `(?: (?<dayPart>${DAY_PART}))?\\b`,
  'gi',
);

const PART_OF_TODAY = /^(?:tonight|this (?:morning|afternoon|evening))$/;
/** Words that would dangle without their date: "before Friday", "every month on the 1st". */
const QUALIFIER_LEADER =
  /\b(?:before|early|late|later|sometime|deadline|weekly|monthly|(?:every|each|a|other) (?:week|month|year))\s+$/i;
/** A statement whose meaning includes its date: "the party is on Friday", "if she can do Friday". */
const STATEMENT_LEADER = /(?:\b(?:is|are|I am|can (?:do|make|come))|['’](?:m|re))(?: \w+)?\s+$/i;

/** Each partial result repeats every earlier phrase, and resolving them is the costliest step. */
const resolveCachedDate = lruMemoize(resolveDate, { maxSize: 64 });

/** The words that stay in the text: a time of day, or a date that the words before it need. */
function getReplacement({ match, before }: PhraseMatch, datePhrase: string): string {
  const { deadlinePrefix, dayPart } = match.groups ?? {};
  const isNeeded =
    PART_OF_TODAY.test(datePhrase) ||
    QUALIFIER_LEADER.test(before) ||
    STATEMENT_LEADER.test(before);
  if (isNeeded) return match[0];
  if (dayPart === undefined) return '';
  if (dayPart.toLowerCase() === 'night') return 'at night';
  return `${deadlinePrefix === undefined ? 'in' : 'by'} the ${dayPart.toLowerCase()}`;
}

/** Finds the first phrase that clearly says when the task is due, as `YYYY-MM-DD`. */
export function findDueDate(
  text: string,
  currentDate: string,
  literalPhrases: readonly string[],
): Extraction<string> | null {
  for (const candidate of findPhrases(text, DATE_PHRASE)) {
    const { relativeDate, namedDate = '' } = candidate.match.groups ?? {};
    const phrase = (relativeDate ?? namedDate).toLowerCase();
    if (literalPhrases.includes(phrase) || !isClearDate(candidate)) continue;

    const value = resolveCachedDate(phrase, currentDate);
    if (value === null) continue;
    const { start, end } = candidate;
    return { value, phrase, start, end, replacement: getReplacement(candidate, phrase) };
  }
  return null;
}
