import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatDisplayDate } from '../utils/dates';

const DAYS_PER_WEEK = 7;

/**
 * Both dates are `YYYY-MM-DD`. An overdue date reads as "Since …", never as a warning, and
 * as a plain date once the task is done.
 */
export function formatDueDate(dueDate: string, currentDate: string, isDone = false): string {
  const due = parseISO(dueDate);
  const today = parseISO(currentDate);
  const dayCount = differenceInCalendarDays(due, today);
  const isSameYear = due.getFullYear() === today.getFullYear();

  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount > 1 || isDone)
    return formatDisplayDate(due, isSameYear ? 'Fri 5 Feb' : '5 Feb 2027');
  if (dayCount === -1) return 'Since yesterday';
  if (dayCount > -DAYS_PER_WEEK) return `Since ${formatDisplayDate(due, 'Friday')}`;
  return `Since ${formatDisplayDate(due, isSameYear ? '5 Feb' : '5 Feb 2027')}`;
}
