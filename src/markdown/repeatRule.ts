import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { maskLiterals } from './inlineMask';
import { INTERVAL_RULE, REPEAT_FIELD, WEEKDAYS_RULE } from './patterns';

const WHEN_DONE = ' when done';
const DAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const WORKING_DAYS = [1, 2, 3, 4, 5];

type AdvanceDate = (date: Date) => Date;

export interface RepeatRule {
  advanceDate: AdvanceDate;
  /** The next occurrence counts from the day of completion. */
  isFromCompletion: boolean;
}

/** The lowercase words after `🔁`; empty when the task does not repeat. */
function readRuleText(taskText: string): string {
  const words = REPEAT_FIELD.exec(maskLiterals(taskText))?.[1] ?? '';
  return words
    .toLowerCase()
    .replace(/[\s,]+/g, ' ')
    .trim();
}

function advanceToWeekday(date: Date, weekdays: number[]): Date {
  const distances = weekdays.map(weekday => ((weekday - date.getDay() + 6) % 7) + 1);
  return addDays(date, Math.min(...distances));
}

function parseSchedule(schedule: string): AdvanceDate | null {
  if (schedule === 'every weekday') return date => advanceToWeekday(date, WORKING_DAYS);

  const [, countText = '1', unit] = INTERVAL_RULE.exec(schedule) ?? [];
  const count = Number(countText);
  if (unit === 'day') return date => addDays(date, count);
  if (unit === 'week') return date => addDays(date, count * 7);
  if (unit === 'month') return date => addMonths(date, count);
  if (unit === 'year') return date => addMonths(date, count * 12);

  const words = new Set(WEEKDAYS_RULE.exec(schedule)?.[1]?.split(' '));
  words.delete('and');
  const weekdays = [...words].map(word =>
    DAY_NAMES.findIndex(name => word.length >= 3 && `${name}s`.startsWith(word)),
  );
  if (weekdays.length === 0 || weekdays.includes(-1)) return null;
  return date => advanceToWeekday(date, weekdays);
}

export function parseRepeatRule(taskText: string): RepeatRule | null {
  const rule = readRuleText(taskText);
  const isFromCompletion = rule.endsWith(WHEN_DONE);
  const advanceDate = parseSchedule(isFromCompletion ? rule.slice(0, -WHEN_DONE.length) : rule);
  return advanceDate && { advanceDate, isFromCompletion };
}

/** True when ticking the task would end a series, because its next date cannot be computed. */
export function hasUnsupportedRepeatRule(taskText: string): boolean {
  return readRuleText(taskText) !== '' && parseRepeatRule(taskText) === null;
}
