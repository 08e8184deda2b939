import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Such as "Today, 11 January" or "Friday, 7 January 2028". Both dates are `YYYY-MM-DD`. */
export function formatLongDate(calendarDate: string, currentDate: string): string {
  const date = parseISO(calendarDate);
  const today = parseISO(currentDate);
  const dayName =
    RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, today)) ?? format(date, 'EEEE');
  const isSameYear = date.getFullYear() === today.getFullYear();
  return `${dayName}, ${format(date, isSameYear ? 'd MMMM' : 'd MMMM yyyy')}`;
}
