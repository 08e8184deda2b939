import { findExcludedRanges } from './excludedRanges';
import { maskCodeSpans } from './inlineMask';
import { COMMENT_OPENER } from './patterns';

/** Removes closed `%% %%` and `<!-- -->` comments that start outside code. */
export function stripComments(markdown: string): string {
  if (!markdown.includes('%%') && !markdown.includes('<!--')) return markdown;

  const lines = markdown.split('\n');
  const maskedLines = lines.map(maskCodeSpans);
  for (const { start, end } of findExcludedRanges(lines, 0).fences) {
    for (let index = start; index < end; index++) {
      maskedLines[index] = ' '.repeat(lines[index]?.length ?? 0);
    }
  }
  const masked = maskedLines.join('\n');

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
