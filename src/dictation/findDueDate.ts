import { lruMemoize } from '@reduxjs/toolkit';
import { DAY_PART, NAMED_DATE, RELATIVE_DATE } from './datePatterns';
import {
  endsClause,
  findPhrases,
  followsDeterminer,
  startsClause,
  type Extraction,
  type PhraseMatch,
} from './phrases';
import { resolveDate } from './resolveDate';

// In "stop by Friday" the preposition belongs to the verb, and so does "on" before "tomorrow".
const DEADLINE_PREFIX =
  "(?:(?:it|which|that)(?:['’]s| is) |is )?due(?: on| by)?|(?<!\\b(?:stop|drop|swing|pop|come) )by";
const DATE_PHRASE = new RegExp(
  `\\b(?:(?<deadlinePrefix>${DEADLINE_PREFIX}) )?` +
    `(?:(?<onPrefix>on) (?=(?:${NAMED_DATE})\\b))?` +
    `(?:(?<relativeDate>${RELATIVE_DATE})|(?<namedDate>${NAMED_DATE}))` +
    `(?: (?<dayPart>${DAY_PART}))?\\b`,
  'gi',
);

/** Words after which a date describes something other than the day the task is due. */
const OTHER_DATE_LEADER =
  /(?:\b(?:for|from|to|until|till|through|since|of|about|after|than|between|last|other|or|starting)\s+|(?:📅|⏳|🛫|➕|✅)\s*)$/i;
const HOLIDAY_LEADER =
  /\b(?:black|good|cyber|easter|palm|ash|shrove|maundy|mothering|pancake|taco|casual|happy)\s+$/i;
/** As likely a person and a number as a date: "ask May first", "pay Jan 20". */
const NAME_AND_NUMBER = /^(?:(?:jan|april|may|june) (?:first|second)|jan \d+)$/i;
const PUBLICATION = /\b(?:usa|psychology) today$/i;
/** A verb that is the whole text before the date, and that takes the date as its object. */
const DATE_OBJECT_VERB = /^\s*(?:plan|review|schedule|cancel|confirm|discuss|book|block)\s+$/i;

/** Words that can follow a date without making it part of a name, as "roast" follows "Sunday". */
const CLAUSE_CONTINUATION =
  /^\s+(?:#\S|\d{1,2}(?::\d\d|\s?[ap]\.?m)|(?:at|about|after|and|around|as well|because|before|between|but|by|first thing|flag(?:ged)?|for|from|I think|if|in|mark|next|on|please|re|so|sometime|then|to|when|with)\b)/i;
const RANGE_CONTINUATION = new RegExp(
  `^\\s*(?:,|[-–]|to|and)\\s*(?:on )?(?:${NAMED_DATE}|tomorrow)\\b(?!['’])`,
  'i',
);
const DAY_RANGE_CONTINUATION = /^\s*(?:[-–]|to|and) (?:the )?\d{1,2}(?:st|nd|rd|th|\W*$)/i;
const RANGE_LEADER = new RegExp(`\\b(?:${NAMED_DATE}|today|tomorrow)\\s*(?:,|[-–]|and)\\s*$`, 'i');
const SUBJECT_CONTINUATION = /^\s+(?:is|was|will|would|never)\b/i;

/** Each partial result repeats every earlier phrase, and resolving them is the costliest step. */
const resolveCachedDate = lruMemoize(resolveDate, { maxSize: 64 });

function isClearDate(phrase: PhraseMatch): boolean {
  const { before, after, match } = phrase;
  const { deadlinePrefix, onPrefix, relativeDate, namedDate = '' } = match.groups ?? {};
  const hasPrefix = deadlinePrefix !== undefined || onPrefix !== undefined;
  const isDayOfMonth = /^the \d+\w\w$/i.test(namedDate);

  if (RANGE_CONTINUATION.test(after) || RANGE_LEADER.test(before)) return false;
  if (/\d/.test(namedDate) && DAY_RANGE_CONTINUATION.test(after)) return false;
  if (!hasPrefix) {
    if (isDayOfMonth || NAME_AND_NUMBER.test(namedDate)) return false;
    // "The Sunday" and "my next week" are nouns, but "at Sam's tomorrow" is a date.
    if (followsDeterminer(phrase) && !/^to/i.test(match[0])) return false;
    if (OTHER_DATE_LEADER.test(before) || DATE_OBJECT_VERB.test(before)) return false;
    if (namedDate !== '' && HOLIDAY_LEADER.test(before)) return false;
    if (PUBLICATION.test(before + match[0])) return false;
  }
  if (endsClause(phrase) || CLAUSE_CONTINUATION.test(after)) return true;

  const canLead = relativeDate !== undefined || (hasPrefix && !isDayOfMonth);
  return canLead && startsClause(phrase) && !SUBJECT_CONTINUATION.test(after);
}

/** The words that stay in the text: a time of day, or a date that "before" depends on. */
function getReplacement({ match, before }: PhraseMatch, datePhrase: string): string {
  const { deadlinePrefix, dayPart } = match.groups ?? {};
  if (/^(?:tonight|this (?:morning|afternoon|evening))$/.test(datePhrase)) return match[0];
  if (/\b(?:before|early|late|later|sometime)\s+$/i.test(before)) return match[0];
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
