import { EditRefusedError } from './errors';
import { findFields, getActiveFields, getBodyText, removeFields } from './fields';
import { findOpenPercentComment, maskLiterals, type TextRange } from './inlineMask';
import { LINE_BREAK } from './patterns';

export function joinTextLines(text: string): string {
  return text
    .split(LINE_BREAK)
    .map(line => line.trim())
    .filter(line => line !== '')
    .join(' ');
}

/** `%\%` displays as `%%` and opens no comment. */
export function escapeOpenPercentComment(line: string): string {
  const offset = findOpenPercentComment(line);
  if (offset === -1) return line;
  const escaped = line.slice(offset).replace(/^%+/, run => Array.from(run).join('\\'));
  return line.slice(0, offset) + escaped;
}

/** A typed `^2` at the end of the text would vanish as a block id. */
function escapeBlockId(text: string): string {
  const { blockId } = findFields(text);
  return blockId ? `${text.slice(0, blockId.start)}\\${text.slice(blockId.start)}` : text;
}

/** Returns `text` as the body of a new task. A flag or due date typed into it takes effect. */
export function createBody(text: string): string {
  const body = escapeBlockId(escapeOpenPercentComment(joinTextLines(text)));
  if (getBodyText(body) === '') throw new EditRefusedError('emptyText');
  return body;
}

/** The range of `body` from the first character of its text to the last. */
function findTextRange(body: string, fields: TextRange[]): TextRange {
  let start = 0;
  let end = body.length;
  for (const field of fields) {
    if (field.start === start) start = body.length - body.slice(field.end).trimStart().length;
  }
  for (const field of [...fields].reverse()) {
    if (field.end === end) end = body.slice(0, field.start).trimEnd().length;
  }
  return { start, end };
}

/** Where a field that stood between `before` and `after` goes in `text`: beside either, or last. */
function findFieldOffset(text: string, before: string, after: string): number {
  const masked = maskLiterals(text);
  const offsets = [
    text.endsWith(after) ? text.length - after.length - 1 : -1,
    text.startsWith(before) ? before.length : -1,
  ];
  return offsets.find(offset => masked[offset] === ' ') ?? text.length;
}

/** Puts `text` in place of the old text; fields in the middle of the old text stay inside. */
function replaceText(body: string, text: string): string {
  const fields = getActiveFields(findFields(body));
  const { start, end } = findTextRange(body, fields);
  if (start >= end) return `${text} ${body}`;

  const innerFields = fields.filter(field => field.start > start && field.end < end);
  const oldText = removeFields(body, fields);
  const insertions = innerFields.map(field => {
    const earlier = fields.filter(other => other.start < field.start);
    const before = removeFields(body.slice(0, field.start), earlier);
    const after = oldText.slice(before.length).trim();
    return { offset: findFieldOffset(text, before, after), field };
  });

  let result = text;
  for (const { offset, field } of insertions.sort((a, b) => a.offset - b.offset).reverse()) {
    result = `${result.slice(0, offset)} ${body.slice(field.start, field.end)}${result.slice(offset)}`;
  }
  return body.slice(0, start) + result + body.slice(end);
}

function hasSameFieldValues(oldBody: string, newBody: string): boolean {
  const oldFields = findFields(oldBody);
  const newFields = findFields(newBody);
  return (['flags', 'dueDates'] as const).every(
    kind => !oldFields[kind][0] || oldFields[kind][0].value === newFields[kind][0]?.value,
  );
}

export function setText(body: string, typedText: string): string {
  const fields = findFields(body);
  if (typedText === getBodyText(body, fields)) return body;
  // Escaping the `%%` that the line already opens would reveal the rest of its comment.
  const keepsOpenComment = [body, typedText].every(each => findOpenPercentComment(each) !== -1);
  const text = keepsOpenComment ? escapeBlockId(joinTextLines(typedText)) : createBody(typedText);
  const edited = replaceText(body, text);
  if (hasSameFieldValues(body, edited)) return edited;

  // The text holds a second flag or date. The first of each counts, so the task's own go first.
  const parts = getActiveFields(fields).map(({ start, end }) => body.slice(start, end));
  parts.splice(fields.blockId ? -1 : parts.length, 0, text);
  return parts.join(' ');
}
