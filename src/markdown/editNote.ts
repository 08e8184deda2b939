import { findHunks } from './alignLines';
import { escapeOpenPercentComment } from './editText';
import { addPrefix, type LinePrefix, readPrefix } from './indentation';
import { findNotePrefix, readNoteLines } from './note';
import { LINE_BREAK, RANGE_OPENER } from './patterns';
import { getCarriageReturn, type LineSplice } from './source';
import { scanStructure, type Structure, type TaskBlock } from './structure';

function splitNote(note: string): string[] {
  const lines = note.split(LINE_BREAK).map(line => (line.trim() === '' ? '' : line));
  while (lines.at(-1) === '') lines.pop();
  return lines.slice(
    Math.max(
      0,
      lines.findIndex(line => line !== ''),
    ),
  );
}

function escapeOpeners(line: string): string {
  return escapeOpenPercentComment(line.replace(RANGE_OPENER, '$1\\$2'));
}

/** Splits `note` and escapes the lines that would become a task or hide one under `taskLine`. */
export function prepareNoteLines(note: string, taskLine: string, prefix: LinePrefix): string[] {
  const scanBlock = (lines: string[]) =>
    scanStructure([taskLine, ...lines.map(line => addPrefix(line, prefix))]);

  const typedLines = splitNote(note);
  const unclosedIndex = (scanBlock(typedLines).unclosedRanges[0]?.lineIndex ?? Infinity) - 1;
  const lines = typedLines.map((line, index) =>
    index >= unclosedIndex ? escapeOpeners(line) : line,
  );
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
  const newLines = prepareNoteLines(note, structure.lines[block.lineIndex] ?? '', prefix);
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
