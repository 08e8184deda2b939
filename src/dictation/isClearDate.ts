import { NAMED_DATE } from './datePatterns';
import { endsClause, followsDeterminer, startsClause, type PhraseMatch } from './phrases';

/** Words after which a date describes something other than the day the task is due. */
const OTHER_DATE_LEADER =
  /(?:\b(?:for|from|to|until|till|through|since|of|about|after|than|between|last|other|or|starting|(?:day|week|month)s? before)\s+|(?:📅|⏳|🛫|➕|✅)\s*)$/i;
const NEGATION_LEADER = /\b(?:not|except|never)\s+$/i;
const HOLIDAY_LEADER =
  /\b(?:black|good|cyber|easter|palm|ash|shrove|maundy|mothering|pancake|taco|casual|happy)\s+$/i;
/** As likely a name or an ordinary word as a date: "ask May first", "pay Jan 20", "get some sun". */
const AMBIGUOUS_DATE =
  /^(?:(?:jan|april|may|june) (?:first|second)|jan \d+|(?:this )?(?:mon|wed|thu|sat|sun))$/i;
const DAY_OF_MONTH = /^the \d+\w\w$/i;
const PUBLICATION = /\b(?:usa|psychology) today$/i;
/** A verb that is the whole text before the date, and that takes the date as its object. */
const DATE_OBJECT_VERB = /^\s*(?:plan|review|schedule|cancel|confirm|discuss|book|block)\s+$/i;

/** Words that can follow a date without making it part of a name, as "roast" follows "Sunday". */
const CLAUSE_CONTINUATION =
  /^\s+(?:#\S|@|\d{1,2}(?::\d\d|\s?[ap]\.?m)|(?:at|about|after|and|around|as well|because|before|between|but|by|during|first thing|flag(?:ged)?|for|from|I think|if|in|lunchtime|mark|midday|next(?! (?:week|month|year))|noon|on|once|please|re|regarding|so|sometime|then|to|unless|via|when|while|with)\b)/i;
const SUBJECT_CONTINUATION = /^\s+(?:is|was|will|would|never)\b/i;

const RANGE_CONTINUATION = new RegExp(
  `^\\s*(?:,|[-–]|to|,? ?(?:and|or))\\s*(?:on )?(?!sun |sat )(?:${NAMED_DATE}|tomorrow)\\b(?!['’])`,
  'i',
);
const DAY_RANGE_CONTINUATION = /^\s*(?:[-–]|to|and) (?:the )?\d{1,2}(?:st|nd|rd|th|\W*$)/i;
const RANGE_LEADER = new RegExp(
  `\\b(?:${NAMED_DATE}|today|tomorrow)\\s*(?:,|[-–]|,? ?(?:and|or))\\s*$`,
  'i',
);

/** Whether the date is one of a range or of several alternatives. */
function isInRange({ before, after }: PhraseMatch, namedDate: string): boolean {
  return (
    RANGE_CONTINUATION.test(after) ||
    RANGE_LEADER.test(before) ||
    (/\d/.test(namedDate) && DAY_RANGE_CONTINUATION.test(after))
  );
}

/** Whether a date that has no "on", "by" or "due" is a name, a noun or another event's date. */
function isProse(phrase: PhraseMatch, namedDate: string): boolean {
  const { before, match } = phrase;
  return (
    DAY_OF_MONTH.test(namedDate) ||
    AMBIGUOUS_DATE.test(match[0]) ||
    // "The Sunday" and "my next week" are nouns, but "at Sam's tomorrow" is a date.
    (followsDeterminer(phrase) && !/^to/i.test(match[0])) ||
    OTHER_DATE_LEADER.test(before) ||
    DATE_OBJECT_VERB.test(before) ||
    (namedDate !== '' && HOLIDAY_LEADER.test(before)) ||
    PUBLICATION.test(before + match[0])
  );
}

/** Whether a match of the date pattern of `findDueDate` says when the task is due. */
export function isClearDate(phrase: PhraseMatch): boolean {
  const { before, after, match } = phrase;
  const { deadlinePrefix, onPrefix, relativeDate, namedDate = '' } = match.groups ?? {};
  const hasPrefix = deadlinePrefix !== undefined || onPrefix !== undefined;

  if (NEGATION_LEADER.test(before) || isInRange(phrase, namedDate)) return false;
  if (!hasPrefix && isProse(phrase, namedDate)) return false;
  if (endsClause(phrase) || CLAUSE_CONTINUATION.test(after)) return true;

  const canLead = relativeDate !== undefined || (hasPrefix && !DAY_OF_MONTH.test(namedDate));
  return canLead && startsClause(phrase) && !SUBJECT_CONTINUATION.test(after);
}
