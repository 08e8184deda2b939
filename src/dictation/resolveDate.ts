import { casual } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isWeekend } from 'date-fns/isWeekend';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatCalendarDate } from '../utils/dates';
import { WEEKDAY } from './datePatterns';

const BARE_WEEKDAY = new RegExp(`^${WEEKDAY}$`);
const DAY_OF_MONTH = new RegExp(`^(?:(${WEEKDAY}),? )?(?:the )?(\\d+)(?:st|nd|rd|th)$`);
const DURATION_FROM_ANCHOR = /^(?:in )?(.+ (?:day|week|month|year)s?) (?:from |on |(?=to))(\w+)$/;
const LEAP_DAY = /^(?=.*\bfeb)(?=.*\b29)(?!.*\d{4})/;
const LEAP_CYCLE_YEARS = 4;

function parseWithChrono(phrase: string, reference: Date): Date | null {
  // Noon keeps chrono's implied time of day from moving the date.
  const noon = new Date(reference.getFullYear(), reference.getMonth(), reference.getDate(), 12);
  return casual.parseDate(phrase, noon, { forwardDate: true });
}

function findNextDayOfMonth(day: number, today: Date): Date | null {
  const candidates = [0, 1, 2].map(offset => setDate(addMonths(startOfMonth(today), offset), day));
  return candidates.find(date => date.getDate() === day && date >= today) ?? null;
}

function findNextWeekday(weekday: string, today: Date): Date | null {
  // Somebody who means today says "today", so "Monday" on a Monday is a week away.
  return parseWithChrono(weekday, addDays(today, 1));
}

function resolvePhrase(phrase: string, today: Date): Date | null {
  if (BARE_WEEKDAY.test(phrase)) return findNextWeekday(phrase, today);
  if (/^this (?:morning|afternoon|evening)$/.test(phrase)) return today;
  if (phrase === 'next week') return findNextWeekday('monday', today);
  if (phrase === 'next month') return startOfMonth(addMonths(today, 1));
  if (/(?:this|the) weekend$/.test(phrase)) {
    return isWeekend(today) ? today : findNextWeekday('saturday', today);
  }
  if (phrase.endsWith('end of next month')) return lastDayOfMonth(addMonths(today, 1));
  if (phrase.endsWith('end of next week')) return parseWithChrono('friday next week', today);
  if (phrase.includes('end of')) {
    return phrase.endsWith('month') ? lastDayOfMonth(today) : parseWithChrono('friday', today);
  }
  if (LEAP_DAY.test(phrase)) {
    const year = Math.ceil(today.getFullYear() / LEAP_CYCLE_YEARS) * LEAP_CYCLE_YEARS;
    const leapDay = new Date(year, 1, 29);
    return leapDay >= today ? leapDay : new Date(year + LEAP_CYCLE_YEARS, 1, 29);
  }

  const [, duration, anchor] = DURATION_FROM_ANCHOR.exec(phrase) ?? [];
  if (duration && anchor) {
    const anchorDate = resolvePhrase(anchor, today);
    return anchorDate && parseWithChrono(`in ${duration}`, anchorDate);
  }

  const [, weekday, day] = DAY_OF_MONTH.exec(phrase) ?? [];
  if (day) {
    const date = findNextDayOfMonth(Number(day), today);
    // A weekday that disagrees with the day marks a name, such as "Friday the 13th".
    return !weekday || date?.getDay() === findNextWeekday(weekday, today)?.getDay() ? date : null;
  }
  return parseWithChrono(phrase, today);
}

/**
 * Returns the `YYYY-MM-DD` date of a lower-case phrase from `datePatterns`, or null if that date
 * does not exist or precedes `currentDate`.
 */
export function resolveDate(phrase: string, currentDate: string): string | null {
  const supportedPhrase = phrase
    .replace('a fortnight', '2 weeks')
    .replace('this coming ', '')
    .replace(/day of (?=this|next)/, 'day ')
    .replace(/^next week(?: on)? (\w+)$/, '$1 next week');
  const date = resolvePhrase(supportedPhrase, parseISO(currentDate));
  const dueDate = date && formatCalendarDate(date);
  return dueDate !== null && dueDate >= currentDate ? dueDate : null;
}
