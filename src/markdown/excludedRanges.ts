import {
  closeContainers,
  type Container,
  countColumns,
  measureIndent,
  readPrefix,
} from './indentation';
import { findOpenPercentComment, maskCodeSpans } from './inlineMask';
import { FENCE_CLOSER, LIST_ITEM, RANGE_MARKERS, RANGE_OPENER } from './patterns';

/** CommonMark reads a marker that is indented this far into its container as text. */
const CODE_INDENT = 4;
const TOP_LEVEL: Container = { quoteDepth: 0, minimumIndent: 0 };

export interface UnclosedRange {
  marker: 'fence' | 'htmlComment' | 'percentComment';
  lineIndex: number;
}

export interface ExcludedRanges {
  /** True for each line of frontmatter, fenced code or a multi-line comment. */
  isExcluded: boolean[];
  unclosedRanges: UnclosedRange[];
  /** The line indexes of each fenced code block; `end` is exclusive. */
  fences: { start: number; end: number }[];
}

interface Opener {
  marker: string;
  container: Container;
  startsListItem?: boolean;
}

/** Returns the container whose content starts after `lineStart`, the start of a list item. */
function createListContainer(lineStart: string): Container {
  const { quoteDepth, quote } = readPrefix(lineStart);
  return { quoteDepth, minimumIndent: countColumns(lineStart.slice(quote.length)) };
}

function readOpener(line: string, findListItem: () => Container | undefined): Opener | null {
  const match = RANGE_OPENER.exec(line);
  if (!match) return null;
  const [, lineStart = '', marker = ''] = match;
  if (lineStart === '') return { marker, container: TOP_LEVEL };
  if (LIST_ITEM.test(lineStart))
    return { marker, container: createListContainer(lineStart), startsListItem: true };

  const { quoteDepth, whitespace } = readPrefix(line);
  const listItem = whitespace === '' ? undefined : findListItem();
  const container =
    listItem?.quoteDepth === quoteDepth ? listItem : { quoteDepth, minimumIndent: 0 };
  const isText = countColumns(whitespace) - container.minimumIndent >= CODE_INDENT;
  return isText ? null : { marker, container };
}

function isClosingFence(line: string, { marker, container }: Opener): boolean {
  if (line === marker) return true;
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

/** Returns a function that finds the last line of the `%%` comments that chain from a line. */
function createPercentCommentScanner(lines: string[]) {
  // Searching to the end of the file for each unclosed fence would be quadratic.
  let hasUnclosedFence = false;

  /** A `%%` in fenced code, such as a Mermaid comment, closes nothing. */
  function skipClosedFence(index: number): number {
    const line = lines[index] ?? '';
    const { quote, whitespace } = readPrefix(line);
    const opener = readOpener(line, () => createListContainer(quote + whitespace));
    if (!opener || opener.marker === '<!--' || hasUnclosedFence) return index + 1;
    const { end, isClosed } = findRangeEnd(lines, index, opener);
    hasUnclosedFence = !isClosed;
    return isClosed ? end : index + 1;
  }

  return (start: number) => {
    let lastIndex = start;
    for (let index = start + 1; index < lines.length; index = skipClosedFence(index)) {
      const line = lines[index] ?? '';
      const closerOffset = maskCodeSpans(line).indexOf('%%');
      if (closerOffset === -1) continue;
      lastIndex = index;
      if (findOpenPercentComment(line.slice(closerOffset + 2)) === -1) {
        return { lastIndex, isClosed: true };
      }
    }
    return { lastIndex, isClosed: false };
  };
}

/** Returns the indexes of the lines that contain a marker, in order. Most files have none. */
function findMarkerLines(lines: string[]): number[] {
  const text = lines.join('\n');
  const indexes: number[] = [];
  for (const marker of RANGE_MARKERS) {
    let index = 0;
    let lineEnd = 0;
    for (let offset = text.indexOf(marker); offset !== -1; offset = text.indexOf(marker, lineEnd)) {
      while (lineEnd <= offset) lineEnd += (lines[index++]?.length ?? 0) + 1;
      indexes.push(index - 1);
    }
  }
  return indexes.sort((a, b) => a - b);
}

/** Returns a function that gives the list item around a line. Its argument must only increase. */
function createListTracker(lines: string[], isExcluded: boolean[]) {
  const listItems: Container[] = [];
  let cursor = 0;
  return (lineIndex: number): Container | undefined => {
    for (; cursor < lineIndex; cursor++) {
      const line = lines[cursor] ?? '';
      closeContainers(listItems, line);
      const itemStart = isExcluded[cursor] ? undefined : LIST_ITEM.exec(line)?.[0];
      if (itemStart !== undefined) listItems.push(createListContainer(itemStart));
    }
    closeContainers(listItems, lines[lineIndex] ?? '');
    return listItems.at(-1);
  };
}

export function findExcludedRanges(lines: string[], bodyStart: number): ExcludedRanges {
  const isExcluded = new Array<boolean>(lines.length).fill(false).fill(true, 0, bodyStart);
  const unclosedRanges: UnclosedRange[] = [];
  const fences: ExcludedRanges['fences'] = [];
  const findListItem = createListTracker(lines, isExcluded);
  const findPercentCommentEnd = createPercentCommentScanner(lines);
  let cursor = bodyStart;

  for (const index of findMarkerLines(lines)) {
    if (index < cursor) continue;
    const line = lines[index] ?? '';
    const opener = readOpener(line, () => findListItem(index));
    cursor = index + 1;

    if (opener) {
      const { end, isClosed } = findRangeEnd(lines, index, opener);
      const marker = opener.marker === '<!--' ? 'htmlComment' : 'fence';
      if (!isClosed) unclosedRanges.push({ marker, lineIndex: index });
      if (marker === 'fence') fences.push({ start: index, end });
      cursor = end;
    } else if (findOpenPercentComment(line) !== -1) {
      const { lastIndex, isClosed } = findPercentCommentEnd(index);
      if (!isClosed) unclosedRanges.push({ marker: 'percentComment', lineIndex: lastIndex });
      cursor = lastIndex + 1;
    }
    // A list marker or text before the opener is outside the range, so its line is not excluded.
    isExcluded.fill(true, opener && !opener.startsListItem ? index : index + 1, cursor);
  }
  return { isExcluded, unclosedRanges, fences };
}
