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
