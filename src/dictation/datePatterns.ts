// Sources of the case-insensitive patterns for date phrases.

export const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)';

const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december|' +
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)';
const UNIT_ORDINAL = '(?:first|second|third|fourth|fifth|sixth|seventh|eighth|ninth)';
const SPELLED_ORDINAL =
  `(?:(?:twenty[ -])?${UNIT_ORDINAL}|thirty[ -]first|tenth|eleventh|twelfth|` +
  '(?:thir|four|fif|six|seven|eigh|nine)teenth|twentieth|thirtieth)';
const DIGIT_ORDINAL = '\\d{1,2}(?:st|nd|rd|th)';
const DAY = `(?:${DIGIT_ORDINAL}|\\d{1,2}|${SPELLED_ORDINAL})`;
const COUNT =
  '(?:\\d{1,3}|a couple of|a few|a|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)';
const DURATION = `(?:${COUNT} (?:day|week|month|year)s?|a fortnight)`;
const WEEKS = `(?:${COUNT} weeks?|a fortnight)`;

export const DAY_PART = '(?:morning|afternoon|evening|night)';

/** Phrases that are dates wherever they stand. */
export const RELATIVE_DATE = [
  '(?:the )?day after tomorrow',
  'today',
  'tomorrow',
  'tmrw',
  'tonight',
  'this (?:morning|afternoon|evening)',
  `(?:this coming|this|next) ${WEEKDAY}`,
  `next week(?: on)? ${WEEKDAY}`,
  '(?:this|next|at the|over the) weekend',
  'next (?:week|month)',
  '(?:at )?(?:the )?end of (?:the |this |next )?(?:week|month)',
  `(?:in )?${DURATION} from (?:now|today|tomorrow|${WEEKDAY})`,
  `in ${DURATION}(?:['’]s?)?(?: time)?`,
  // British English for "a week from".
  `(?<!\\b(?:for|once|twice|times) )${WEEKS} (?:today|tomorrow|on ${WEEKDAY})`,
].join('|');

/** Phrases that take "on", and that also occur in names: "Sunday roast", "4 July party". */
export const NAMED_DATE = [
  `(?:${WEEKDAY},? )?(?:${MONTH} (?:the )?${DAY}|(?:the )?${DAY} (?:of )?${MONTH})(?:,? 20\\d\\d)?`,
  `(?:${WEEKDAY},? (?:the )?|the )${DIGIT_ORDINAL}`,
  `${WEEKDAY}(?: (?:of )?(?:this|next) week)?`,
  '\\d{4}-\\d\\d-\\d\\d',
].join('|');
