import {
  BLANK,
  closeContainers,
  type Container,
  countColumns,
  measureIndent,
  readPrefix,
} from './indentation';
import { findOpenPercentComment } from './inlineMask';
import { FENCE_CLOSER, LIST_ITEM, RANGE_OPENER } from './patterns';

/** CommonMark reads a marker that is indented this far into its container as text. */
const CODE_INDENT = 4;

export interface UnclosedRange {
  marker: 'fence' | 'htmlComment' | 'percentComment';
  lineIndex: number;
}

export interface ExcludedRanges {
  /** 1 for each line of frontmatter, fenced code or a multi-line comment. */
  isExcluded: Uint8Array;
  unclosedRanges: UnclosedRange[];
}

interface Opener {
  marker: string;
  container: Container;
}

/** Returns the container whose content starts after `lineStart`, the start of a list item. */
function createListContainer(lineStart: string): Container {
  const { quoteDepth, quote } = readPrefix(lineStart);
  return { quoteDepth, minimumIndent: countColumns(lineStart.slice(quote.length)) };
}

function readOpener(line: string, listItem: Container | undefined): Opener | null {
  const match = RANGE_OPENER.exec(line);
  if (!match) return null;
  const [, lineStart = '', marker = ''] = match;
  if (LIST_ITEM.test(lineStart)) return { marker, container: createListContainer(lineStart) };

  const { quoteDepth, whitespace } = readPrefix(line);
  const container =
    listItem?.quoteDepth === quoteDepth ? listItem : { quoteDepth, minimumIndent: 0 };
  const isText = countColumns(whitespace) - container.minimumIndent >= CODE_INDENT;
  return isText ? null : { marker, container };
}

function isClosingFence(line: string, { marker, container }: Opener): boolean {
  if (!line.includes(marker)) return false;
  const { quote, whitespace } = readPrefix(line, container.quoteDepth);
  return (
    countColumns(whitespace) - container.minimumIndent < CODE_INDENT &&
    FENCE_CLOSER.test(line.slice(quote.length).trim())
  );
}

/** A fence or an HTML comment ends at its closer, or with the list item or quote that holds it. */
function findRangeEnd(lines: string[], start: number, opener: Opener) {
  const { quoteDepth, minimumIndent } = opener.container;
  const isNested = quoteDepth > 0 || minimumIndent > 0;
  const isComment = opener.marker === '<!--';
  for (let index = isComment ? start : start + 1; index < lines.length; index++) {
    const line = lines[index] ?? '';
    if (isNested && index > start && measureIndent(line, quoteDepth) < minimumIndent) {
      return { end: index, isClosed: false };
    }
    if (isComment ? line.includes('-->') : isClosingFence(line, opener)) {
      return { end: index + 1, isClosed: true };
    }
  }
  return { end: lines.length, isClosed: false };
}

/** Returns the last line of the `%%` comments that chain from line `start`, and if all close. */
function findPercentCommentEnd(lines: string[], start: number) {
  let lastIndex = start;
  for (let index = start + 1; index < lines.length; index++) {
    const line = lines[index] ?? '';
    const closerOffset = line.indexOf('%%');
    if (closerOffset === -1) continue;
    lastIndex = index;
    if (findOpenPercentComment(line.slice(closerOffset + 2)) === -1) {
      return { lastIndex, isClosed: true };
    }
  }
  return { lastIndex, isClosed: false };
}

export function findExcludedRanges(lines: string[], bodyStart: number): ExcludedRanges {
  const isExcluded = new Uint8Array(lines.length).fill(1, 0, bodyStart);
  const unclosedRanges: UnclosedRange[] = [];
  const listItems: Container[] = [];

  for (let index = bodyStart; index < lines.length; index++) {
    const line = lines[index] ?? '';
    if (line === '' && listItems.length === 0) continue;
    if (closeContainers(listItems, line) === BLANK) continue;
    const opener = readOpener(line, listItems[listItems.length - 1]);
    const itemStart = LIST_ITEM.exec(line)?.[0];
    if (itemStart !== undefined) listItems.push(createListContainer(itemStart));

    if (opener) {
      const { end, isClosed } = findRangeEnd(lines, index, opener);
      const marker = opener.marker === '<!--' ? 'htmlComment' : 'fence';
      if (!isClosed) unclosedRanges.push({ marker, lineIndex: index });
      isExcluded.fill(1, index, end);
      index = end - 1;
    } else if (findOpenPercentComment(line) !== -1) {
      const { lastIndex, isClosed } = findPercentCommentEnd(lines, index);
      if (!isClosed) unclosedRanges.push({ marker: 'percentComment', lineIndex: lastIndex });
      // The opening line starts outside the comment, so it can still be a task.
      isExcluded.fill(1, index + 1, lastIndex + 1);
      index = lastIndex;
    }
  }
  return { isExcluded, unclosedRanges };
}
