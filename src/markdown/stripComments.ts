import { findExcludedRanges } from './excludedRanges';
import { maskCodeSpans } from './inlineMask';
import { COMMENT_OPENER } from './patterns';

/** Removes closed `%% %%` and `<!-- -->` comments that start outside code. */
export function stripComments(markdown: string): string {
  if (!markdown.includes('%%') && !markdown.includes('<!--')) return markdown;

  // With the comment markers out of the way, only fenced code is excluded.
  const lines = markdown.split('\n');
  const { isExcluded } = findExcludedRanges(markdown.replace(COMMENT_OPENER, 'x').split('\n'), 0);
  const masked = lines
    .map((line, index) => (isExcluded[index] ? ' '.repeat(line.length) : maskCodeSpans(line)))
    .join('\n');

  const lastCloserOffsets = {
    '%%': markdown.lastIndexOf('%%'),
    '-->': markdown.lastIndexOf('-->'),
  };
  let result = '';
  let cursor = 0;
  for (const { 0: opener, index } of masked.matchAll(COMMENT_OPENER)) {
    const closer = opener === '%%' ? '%%' : '-->';
    const contentStart = index + opener.length;
    const isEscaped = masked[index - 1] === '\\';
    if (index < cursor || isEscaped || lastCloserOffsets[closer] < contentStart) continue;
    result += markdown.slice(cursor, index);
    cursor = markdown.indexOf(closer, contentStart) + closer.length;
  }
  return result + markdown.slice(cursor);
}
