import { isValidDate } from './dates';
import { maskLiterals, type TextRange } from './inlineMask';
import { BLOCK_ID, DUE_DATE, FLAG_TAG, WHITESPACE } from './patterns';
import { TASK_FLAGS, type TaskFlag } from './types';

/* A task's body is its line after the checkbox, without surrounding whitespace. */

export const FLAG_TAGS = {
  agentWorking: '#agent-working',
  needsInput: '#needs-input',
  readyForReview: '#ready-for-review',
  failed: '#failed',
  important: '#important',
} as const;

const FLAGS_BY_TAG = new Map<string, TaskFlag>(TASK_FLAGS.map(flag => [FLAG_TAGS[flag], flag]));

export interface Field<Value> extends TextRange {
  value: Value;
}

export interface TaskFields {
  /** Every flag and every valid due date, in order. The first of each counts. */
  flags: Field<TaskFlag>[];
  dueDates: Field<string>[];
  blockId: TextRange | null;
}

const NO_FIELDS: TaskFields = { flags: [], dueDates: [], blockId: null };

function startsToken(text: string, offset: number): boolean {
  return offset === 0 || WHITESPACE.test(text.charAt(offset - 1));
}

function findFlags(masked: string): Field<TaskFlag>[] {
  const flags: Field<TaskFlag>[] = [];
  if (!masked.includes('#')) return flags;
  for (let match = FLAG_TAG.exec(masked); match; match = FLAG_TAG.exec(masked)) {
    const value = FLAGS_BY_TAG.get(match[0].toLowerCase());
    if (value && startsToken(masked, match.index)) {
      flags.push({ start: match.index, end: FLAG_TAG.lastIndex, value });
    }
  }
  return flags;
}

/** `pattern` is global and captures the date. */
export function findDates(masked: string, pattern: RegExp): Field<string>[] {
  const dates: Field<string>[] = [];
  if (!masked.includes('-')) return dates;
  for (let match = pattern.exec(masked); match; match = pattern.exec(masked)) {
    const value = match[1] ?? match[2] ?? '';
    const isWordSuffix = match[0].startsWith('due:') && !startsToken(masked, match.index);
    if (!isWordSuffix && isValidDate(value)) {
      dates.push({ start: match.index, end: pattern.lastIndex, value });
    }
  }
  return dates;
}

function findBlockId(masked: string): TextRange | null {
  if (!masked.includes('^')) return null;
  const start = masked.lastIndexOf('^');
  const isBlockId = startsToken(masked, start) && BLOCK_ID.test(masked.slice(start));
  return isBlockId ? { start, end: masked.length } : null;
}

export function findFields(body: string): TaskFields {
  if (!body.includes('#') && !body.includes('-') && !body.includes('^')) return NO_FIELDS;
  const masked = maskLiterals(body);
  return {
    flags: findFlags(masked),
    dueDates: findDates(masked, DUE_DATE),
    blockId: findBlockId(masked),
  };
}

/** The fields that are not part of the task's text, in order. */
export function getActiveFields({ flags, dueDates, blockId }: TaskFields): TextRange[] {
  const ranges: TextRange[] = [];
  if (flags[0]) ranges.push(flags[0]);
  if (dueDates[0]) ranges.push(dueDates[0]);
  if (flags[0] && dueDates[0] && dueDates[0].start < flags[0].start) ranges.reverse();
  if (blockId) ranges.push(blockId);
  return ranges;
}

/** Removes each of the ordered `ranges` with the space before it, or after it at the start. */
export function removeFields(body: string, ranges: TextRange[]): string {
  let result = '';
  let cursor = 0;
  for (const { start, end } of ranges) {
    const hasSpaceBefore = start > cursor && startsToken(body, start);
    result += body.slice(cursor, hasSpaceBefore ? start - 1 : start);
    cursor = end;
  }
  return (result + body.slice(cursor)).trim();
}

export function getBodyText(body: string, fields = findFields(body)): string {
  return fields === NO_FIELDS ? body : removeFields(body, getActiveFields(fields));
}
