import { formatISO } from 'date-fns/formatISO';

/** The local calendar date of `instant`, as `YYYY-MM-DD`. */
export function formatCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function getCurrentDate(): string {
  return formatCalendarDate(new Date());
}
