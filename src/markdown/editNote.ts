import { findHunks } from './alignLines';
import { escapeOpenPercentComment } from './editText';
import { addPrefix, type LinePrefix, readPrefix } from './indentation';
import { findNotePrefix, readNoteLines } from './note';
import { LINE_BREAK, RANGE_OPENER } from './patterns';
import { getCarriageReturn, type LineSplice, stripCarriageReturn } from './source';
import { scanStructure, type Structure, type TaskBlock } from './structure';

interface NoteContext {
  taskLine: string;
  prefix: LinePrefix;
  /** The note before the edit. */
  oldLines?: string[];
}

/** An unchanged line keeps a separator such as U+2028, which ends no line in the file. */
function splitNote(note: string, oldLines: string[]): string[] {
  const unchangedLines = new Set(oldLines);
  const lines = note
    .split('\n')
    .flatMap(line =>
      unchangedLines.has(line) ? line : stripCarriageReturn(line).split(LINE_BREAK),
    )
    .map(line => (line.trim() === '' ? '' : line));
  while (lines.at(-1) === '') lines.pop();
  const firstContentIndex = lines.findIndex(line => line !== '');
  return lines.slice(Math.max(0, firstContentIndex));
}

function escapeOpeners(line: string): string {
  return escapeOpenPercentComment(line.replace(RANGE_OPENER, '$1\\$2'));
}

/** Splits `note` and escapes the lines that would become a task or hide one under `taskLine`. */
export function prepareNoteLines(
  note: string,
  { taskLine, prefix, oldLines = [] }: NoteContext,
): string[] {
  const scanBlock = (lines: string[]) =>
    scanStructure([taskLine, ...lines.map(line => addPrefix(line, prefix))]);
  const findUnclosedIndexes = (lines: string[]) =>
    scanBlock(lines).unclosedRanges.map(range => range.lineIndex - 1);

  // An opener that was unclosed before the edit is the user's own text, and stays as it is.
  const oldOpeners = new Set(findUnclosedIndexes(oldLines).map(index => oldLines[index]));
  const findNewOpenerIndex = (lines: string[]) =>
    findUnclosedIndexes(lines).find(index => !oldOpeners.has(lines[index])) ?? Infinity;

  let lines = splitNote(note, oldLines);
  const firstIndex = findNewOpenerIndex(lines);
  lines = lines.map((line, index) => (index === firstIndex ? escapeOpeners(line) : line));
  // Each escape can expose another opener. Escaping all the rest at once keeps this linear.
  const nextIndex = findNewOpenerIndex(lines);
  lines = lines.map((line, index) => (index >= nextIndex ? escapeOpeners(line) : line));

  const { isTask } = scanBlock(lines);
  return lines.map((line, index) => (isTask[index + 1] ? line.replace('[', '\\[') : line));
}

/** The first subtask's indentation, else the column of the opening bracket. */
function chooseNewNotePrefix({ lines, blocks }: Structure, block: TaskBlock): LinePrefix {
  const subtask = blocks.find(other => other.parent === block);
  if (subtask) return readPrefix(lines[subtask.lineIndex] ?? '', block.quoteDepth);

  const line = lines[block.lineIndex] ?? '';
  const prefix = readPrefix(line);
  const marker = line.slice(prefix.quote.length, line.indexOf('['));
  return { ...prefix, whitespace: marker.replace(/\S/g, ' ') };
}

export function planNoteEdit(
  structure: Structure,
  block: TaskBlock,
  note: string,
  carriageReturn: string,
): LineSplice[] {
  const oldLines = readNoteLines(structure, block);
  if (note === oldLines.join('\n')) return [];
  const prefix = findNotePrefix(structure, block) ?? chooseNewNotePrefix(structure, block);
  const taskLine = structure.lines[block.lineIndex] ?? '';
  const newLines = prepareNoteLines(note, { taskLine, prefix, oldLines });
  const indexes = block.noteLineIndexes;

  return findHunks(oldLines, newLines).flatMap(hunk => {
    // Subtasks may stand between note lines, so each line is removed on its own.
    const removedIndexes = indexes.slice(hunk.start, hunk.end);
    const previousIndex = indexes[hunk.start - 1];
    const noteStart = indexes[0] ?? block.lineIndex + 1;
    const start =
      removedIndexes[0] ?? (previousIndex === undefined ? noteStart : previousIndex + 1);
    const replacedLine = hunk.end > hunk.start ? structure.lines[start] : undefined;
    const ending = replacedLine === undefined ? carriageReturn : getCarriageReturn(replacedLine);
    const lines = newLines
      .slice(hunk.newStart, hunk.newEnd)
      .map(line => addPrefix(line, prefix) + ending);
    return [
      { start, deleteCount: 0, lines },
      ...removedIndexes.map(index => ({ start: index, deleteCount: 1, lines: [] })),
    ];
  });
}
