import { QUOTE_MARKER } from './patterns';
import { getCarriageReturn, stripCarriageReturn } from './source';

const TAB_WIDTH = 4;

/** The indentation of a blank line, which never ends a container. */
export const BLANK = Infinity;
/** The indentation of a line that has left the quote. */
const OUTSIDE_QUOTE = -1;

/** A range of lines that have `quoteDepth` `>` markers and `minimumIndent` columns after them. */
export interface Container {
  quoteDepth: number;
  minimumIndent: number;
}

/** The start of a line: `>` markers, then whitespace. */
export interface LinePrefix {
  quoteDepth: number;
  quote: string;
  whitespace: string;
}

export const NO_PREFIX: LinePrefix = { quoteDepth: 0, quote: '', whitespace: '' };

export function countColumns(text: string): number {
  if (!text.includes('\t')) return text.length;
  let columns = 0;
  for (let offset = 0; offset < text.length; offset++) {
    columns += text[offset] === '\t' ? TAB_WIDTH - (columns % TAB_WIDTH) : 1;
  }
  return columns;
}

/** Reads at most `maximumQuoteDepth` markers; any further `>` is content. */
export function readPrefix(line: string, maximumQuoteDepth = Infinity): LinePrefix {
  // The usual case, an unindented list item, needs no pattern.
  if (line[0] === '-') return NO_PREFIX;

  let quoteDepth = 0;
  let quoteLength = 0;
  // Offsets instead of slices: Hermes copies on every slice, which would be quadratic here.
  while (quoteDepth < maximumQuoteDepth) {
    QUOTE_MARKER.lastIndex = quoteLength;
    if (!QUOTE_MARKER.test(line)) break;
    quoteLength = QUOTE_MARKER.lastIndex;
    quoteDepth++;
  }
  const rest = line.slice(quoteLength);
  return {
    quoteDepth,
    quote: line.slice(0, quoteLength),
    whitespace: rest.slice(0, rest.length - rest.trimStart().length),
  };
}

export function measureIndent(line: string, quoteDepth: number): number {
  let rest = line;
  if (quoteDepth > 0) {
    const prefix = readPrefix(line, quoteDepth);
    if (prefix.quoteDepth < quoteDepth) return OUTSIDE_QUOTE;
    rest = line.slice(prefix.quote.length);
  }
  const contentLength = rest.trimStart().length;
  if (contentLength === 0) return BLANK;
  return contentLength === rest.length ? 0 : countColumns(rest.slice(0, -contentLength));
}

/** Pops the containers that `line` ends. Returns its indentation in the innermost one left. */
export function closeContainers(stack: Container[], line: string): number {
  let measuredDepth = -1;
  let indent = 0;
  for (let top = stack[stack.length - 1]; top; top = stack[stack.length - 1]) {
    if (top.quoteDepth !== measuredDepth) {
      measuredDepth = top.quoteDepth;
      indent = measureIndent(line, measuredDepth);
    }
    if (indent >= top.minimumIndent) break;
    stack.pop();
  }
  return indent;
}

/** Removes `base` from the start of `line`, and the `\r` from its end. A blank line becomes ''. */
export function removePrefix(line: string, base: LinePrefix): string {
  const { quote, whitespace } = readPrefix(line, base.quoteDepth);
  const content = stripCarriageReturn(line.slice(quote.length + whitespace.length));
  if (content === '') return '';
  if (whitespace.startsWith(base.whitespace)) {
    return whitespace.slice(base.whitespace.length) + content;
  }
  const columns = countColumns(whitespace) - countColumns(base.whitespace);
  return ' '.repeat(Math.max(0, columns)) + content;
}

export function addPrefix(text: string, { quote, whitespace }: LinePrefix): string {
  if (text === '') return quote.trimEnd();
  const indented = whitespace + text;
  // The first space after `>` is part of the marker, not of the indentation.
  const padding = quote.endsWith('>') && indented.startsWith(' ') ? ' ' : '';
  return quote + padding + indented;
}

/** Gives a block's first line the prefix `target`; the other lines keep their relative columns. */
export function reindentBlock(lines: string[], target: LinePrefix): string[] {
  const base = readPrefix(lines[0] ?? '');
  if (base.quote === target.quote && base.whitespace === target.whitespace) return lines;
  const shift = countColumns(target.whitespace) - countColumns(base.whitespace);

  return lines.map(line => {
    const text = removePrefix(line, base);
    const ending = getCarriageReturn(line);
    const reindented = addPrefix(text, target);
    const expectedIndent = measureIndent(line, base.quoteDepth) + shift;
    if (measureIndent(reindented, target.quoteDepth) === expectedIndent) return reindented + ending;

    // A tab has another width at its new column, which could change a subtask's parent.
    const spaces = ' '.repeat(Math.max(0, expectedIndent - countColumns(target.whitespace)));
    return addPrefix(spaces + text.trimStart(), target) + ending;
  });
}
