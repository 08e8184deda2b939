import { getPlainText } from '../markdown';
import { quoteExcerpt } from '../utils/quoteExcerpt';
import { truncateMarkdown } from '../utils/truncateMarkdown';

const MAX_QUOTED_LENGTH = 40;

/** The Markdown that names a task. Its own text can be just a flag, a date or a picture. */
export function getTitleMarkdown(text: string): string {
  const markdown = truncateMarkdown(text);
  return getPlainText(markdown).trim() === '' ? 'Untitled task' : markdown;
}

export function getPlainTitle(text: string): string {
  return getPlainText(getTitleMarkdown(text));
}

/** The start of the title in quotation marks, for use inside a sentence. */
export function quoteTitle(text: string): string {
  return quoteExcerpt(getPlainTitle(text), MAX_QUOTED_LENGTH);
}
