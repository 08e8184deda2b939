const BOM = '\uFEFF';

/** A file split so that joining it gives the same bytes. */
export interface Source {
  bom: string;
  /** Split at `\n`: a CRLF line keeps its `\r`, so its ending moves with it. */
  lines: string[];
  /** What a new line ends in, before the `\n`: `\r` when the first line has CRLF. */
  carriageReturn: string;
  /** What was appended to terminate the last line; empty when the file has a final newline. */
  missingEnding: string;
}

export interface LineSplice {
  start: number;
  deleteCount: number;
  lines: string[];
  /** For each of `lines`, the index of the line that it rewrites or moves; -1 or absent if new. */
  sourceIndexes?: number[];
}

export interface SplicedLines {
  lines: string[];
  /** For each line, its index before the splices, or -1. */
  sourceIndexes: number[];
}

export function splitSource(content: string): Source {
  const bom = content.startsWith(BOM) ? BOM : '';
  const lines = content.slice(bom.length).split('\n');
  const lastLine = lines.pop() ?? '';
  const carriageReturn = getCarriageReturn(lines[0] ?? '');
  if (lastLine === '') return { bom, lines, carriageReturn, missingEnding: '' };

  const padding = lastLine.endsWith('\r') ? '' : carriageReturn;
  lines.push(lastLine + padding);
  return { bom, lines, carriageReturn, missingEnding: `${padding}\n` };
}

export function joinSource(source: Source, lines: string[]): string {
  if (lines.length === 0) return source.bom;
  const text = source.bom + lines.join('\n');
  if (source.missingEnding === '') return `${text}\n`;

  const endsInLoneCarriageReturn =
    source.missingEnding === '\n' && source.lines.at(-1)?.endsWith('\r');
  return endsInLoneCarriageReturn ? text : stripCarriageReturn(text);
}

export function getCarriageReturn(line: string): string {
  return line.endsWith('\r') ? '\r' : '';
}

export function stripCarriageReturn(line: string): string {
  return line.endsWith('\r') ? line.slice(0, -1) : line;
}

/** `splices` use indexes into `lines` and must not overlap. */
export function applySplices(lines: string[], splices: LineSplice[]): SplicedLines {
  const result: SplicedLines = { lines: [], sourceIndexes: [] };
  let cursor = 0;
  const copyUntil = (end: number) => {
    for (; cursor < end; cursor++) {
      result.lines.push(lines[cursor] ?? '');
      result.sourceIndexes.push(cursor);
    }
  };

  const sorted = [...splices].sort((a, b) => a.start - b.start || a.deleteCount - b.deleteCount);
  for (const splice of sorted) {
    copyUntil(splice.start);
    splice.lines.forEach((line, offset) => {
      result.lines.push(line);
      result.sourceIndexes.push(splice.sourceIndexes?.[offset] ?? -1);
    });
    cursor += splice.deleteCount;
  }
  copyUntil(lines.length);
  return result;
}
