import { isValidDate } from './dates';
import { EditRefusedError } from './errors';
import { type Field, findFields, FLAG_TAGS, removeFields } from './fields';
import type { TextRange } from './inlineMask';
import type { TaskFlag } from './types';

function insertField(body: string, field: string, before: TextRange | null): string {
  if (!before) return `${body} ${field}`;
  const head = body.slice(0, before.start);
  const padding = head === head.trimEnd() && head !== '' ? ' ' : '';
  return `${head}${padding}${field} ${body.slice(before.start)}`;
}

export function replaceDate(body: string, field: Field<string>, date: string): string {
  const offset = body.indexOf(field.value, field.start);
  return body.slice(0, offset) + date + body.slice(offset + field.value.length);
}

export function setFlag(body: string, flag: TaskFlag): string {
  const { flags, dueDates, blockId } = findFields(body);
  if (flag === 'none') return removeFields(body, flags);

  const [current, ...others] = flags;
  if (!current) return insertField(body, FLAG_TAGS[flag], dueDates[0] ?? blockId);
  const rest = removeFields(body, others);
  if (current.value === flag) return rest;
  return rest.slice(0, current.start) + FLAG_TAGS[flag] + rest.slice(current.end);
}

export function setDueDate(body: string, dueDate: string | null): string {
  const { dueDates, blockId } = findFields(body);
  // Every date goes, since a second one would become the due date.
  if (dueDate === null) return removeFields(body, dueDates);
  if (!isValidDate(dueDate)) throw new EditRefusedError('invalidDate');
  return dueDates[0]
    ? replaceDate(body, dueDates[0], dueDate)
    : insertField(body, `📅 ${dueDate}`, blockId);
}
