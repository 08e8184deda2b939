import { moveOverflowToNote, type TaskDraft } from '../markdown';
import { createBody } from '../markdown/editText';
import { findFields, getBodyText } from '../markdown/fields';
import { LINE_BREAK } from '../markdown/patterns';

/** Control characters other than whitespace. A NUL would make other apps treat a note as binary. */
const CONTROL_CHARACTER = /[^\P{Cc}\s\u0085]/gu;

/** Splits text from another app into its first non-blank line and the rest. Null if it is blank. */
export function splitExternalText(text: string): Pick<TaskDraft, 'text' | 'note'> | null {
  const lines = text.replace(CONTROL_CHARACTER, '').split(LINE_BREAK);
  const firstIndex = lines.findIndex(line => line.trim() !== '');
  const firstLine = lines[firstIndex];
  if (firstLine === undefined) return null;
  return { text: firstLine.trim(), note: lines.slice(firstIndex + 1).join('\n') };
}

/** Adds backslashes so that the flag tags and due dates in `text` are displayed as written. */
export function escapeFields(text: string): string {
  const { flags, dueDates } = findFields(text);
  const offsets = [
    ...flags.map(({ start }) => start),
    ...dueDates.map(({ start }) => text.indexOf('-', start)),
  ].sort((first, second) => first - second);
  return [0, ...offsets].map((start, index) => text.slice(start, offsets[index])).join('\\');
}

/** The `text` of the task that `writeCapturedTasks` writes for `draft`. */
export function predictTaskText(draft: TaskDraft): string {
  return getBodyText(createBody(moveOverflowToNote(draft).text));
}
