import { BACKTICK_RUN, WIKI_LINK } from './patterns';

export interface TextRange {
  start: number;
  end: number;
}

/*
 * Masking overwrites a range with NUL characters. Patterns then skip the range, and the offsets of
 * their matches still apply to the original text.
 */
const MASK = '\0';

function maskRanges(text: string, ranges: TextRange[]): string {
  let masked = '';
  let cursor = 0;
  for (const { start, end } of ranges) {
    masked += text.slice(cursor, start) + MASK.repeat(end - start);
    cursor = end;
  }
  return masked + text.slice(cursor);
}

export function maskCodeSpans(line: string): string {
  if (!line.includes('`')) return line;
  const runs = [];
  const lastStartByLength = new Map<number, number>();
  for (let match = BACKTICK_RUN.exec(line); match; match = BACKTICK_RUN.exec(line)) {
    runs.push({ start: match.index, length: match[0].length });
    lastStartByLength.set(match[0].length, match.index);
  }

  const spans: TextRange[] = [];
  let opener = null;
  for (const run of runs) {
    if (opener === null) {
      const isEscaped = line[run.start - 1] === '\\';
      if (!isEscaped && lastStartByLength.get(run.length) !== run.start) opener = run;
    } else if (run.length === opener.length) {
      spans.push({ start: opener.start, end: run.start + run.length });
      opener = null;
    }
  }
  return maskRanges(line, spans);
}

function maskDelimited(line: string, opener: string, closer: string): string {
  let start = line.indexOf(opener);
  if (start === -1) return line;
  const ranges: TextRange[] = [];
  while (start !== -1) {
    const closerStart = line.indexOf(closer, start + opener.length);
    if (closerStart === -1) break;
    const end = closerStart + closer.length;
    ranges.push({ start, end });
    start = line.indexOf(opener, end);
  }
  return maskRanges(line, ranges);
}

/** Masks code spans and the comments that open and close within `line`. */
export function maskCodeAndComments(line: string): string {
  return maskDelimited(maskDelimited(maskCodeSpans(line), '<!--', '-->'), '%%', '%%');
}

/** Masks everything in which a tag or a date is literal text. */
export function maskLiterals(line: string): string {
  const masked = maskCodeAndComments(line);
  return masked.includes('[[')
    ? masked.replace(WIKI_LINK, link => MASK.repeat(link.length))
    : masked;
}

/** Returns the offset of the `%%` that `line` leaves open, or -1. */
export function findOpenPercentComment(line: string): number {
  return line.includes('%%') ? maskCodeAndComments(line).indexOf('%%') : -1;
}
