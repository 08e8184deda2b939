import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

/** The local calendar date of `instant`, as `YYYY-MM-DD`. */
export function formatCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function getCurrentDate(): string {
  return formatCalendarDate(new Date());
}

/** The next local midnight, in milliseconds since the epoch. */
export function getNextMidnight(): number {
  return startOfDay(addDays(new Date(), 1)).getTime();
}

const DISPLAY_FORMATS = {
  Friday: { weekday: 'long' },
  '5 Feb': { day: 'numeric', month: 'short' },
  '5 Feb 2027': { day: 'numeric', month: 'short', year: 'numeric' },
  '5 February': { day: 'numeric', month: 'long' },
  'Fri 5 Feb': { weekday: 'short', day: 'numeric', month: 'short' },
  'Fri, 5 Feb 2027': { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  'Friday 5 February': { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats `date` like `example`. It uses Intl, because date-fns's `format` adds 33 KB. */
export function formatDisplayDate(date: Date, example: keyof typeof DISPLAY_FORMATS): string {
  return date.toLocaleDateString('en-GB', DISPLAY_FORMATS[example]);
}
