import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { joinTextLines } from './editText';
import type { TaskDraft } from './types';

/** In UTF-16 code units, as a text field's `maxLength` counts. */
export const MAX_TASK_TEXT_LENGTH = 500;
const MAX_WORD_LENGTH = 100;

/** Returns the longest start of `text` that fits the limit and ends between graphemes. */
export function truncateText(text: string): string {
  if (text.length <= MAX_TASK_TEXT_LENGTH) return text;
  let end = 0;
  for (const { index } of graphemeSegments(text.slice(0, MAX_TASK_TEXT_LENGTH + 2))) {
    if (index <= MAX_TASK_TEXT_LENGTH) end = index;
  }
  if (end > 0) return text.slice(0, end);
  // One grapheme is longer than the limit, so it is cut between code points.
  return Array.from(text.slice(0, MAX_TASK_TEXT_LENGTH)).slice(0, -1).join('');
}

/** Moves the text beyond the limit to the start of the note. */
export function moveOverflowToNote(draft: TaskDraft): TaskDraft {
  const text = joinTextLines(draft.text);
  if (text.length <= MAX_TASK_TEXT_LENGTH) return draft;

  const limit = truncateText(text).length;
  const spaceIndex = text.lastIndexOf(' ', limit);
  const end = spaceIndex > 0 && limit - spaceIndex <= MAX_WORD_LENGTH ? spaceIndex : limit;
  const overflow = text.slice(end).trimStart();
  return {
    ...draft,
    text: text.slice(0, end).trimEnd(),
    note: draft.note ? `${overflow}\n${draft.note}` : overflow,
  };
}
