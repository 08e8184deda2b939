import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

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
  if (relativeName) return `${relativeName}, ${format(date, 'd MMMM')}`;
  const isSameYear = date.getFullYear() === today.getFullYear();
  return format(date, isSameYear ? 'EEEE, d MMMM' : 'EEE, d MMM yyyy');
}
