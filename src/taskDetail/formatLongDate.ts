import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatDisplayDate } from '../utils/dates';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Such as "Today, 11 January" or "Fri, 7 Jan 2028". Both dates are `YYYY-MM-DD`. */
export function formatLongDate(calendarDate: string, currentDate: string): string {
  const date = parseISO(calendarDate);
  const today = parseISO(currentDate);
  const relativeName = RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, today));
  if (relativeName) return `${relativeName}, ${formatDisplayDate(date, '5 February')}`;
  const isSameYear = date.getFullYear() === today.getFullYear();
  return isSameYear
    ? `${formatDisplayDate(date, 'Friday')}, ${formatDisplayDate(date, '5 February')}`
    : formatDisplayDate(date, 'Fri, 5 Feb 2027');
}
