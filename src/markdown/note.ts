import { BLANK, type LinePrefix, measureIndent, readPrefix, removePrefix } from './indentation';
import type { Structure, TaskBlock } from './structure';

/** The prefix of the note's least indented line; null when the task has no note. */
export function findNotePrefix({ lines }: Structure, block: TaskBlock): LinePrefix | null {
  let minimumIndent = BLANK;
  let leastIndentedLine = null;
  for (const index of block.noteLineIndexes) {
    const line = lines[index] ?? '';
    const indent = measureIndent(line, block.quoteDepth);
    if (indent < minimumIndent) {
      minimumIndent = indent;
      leastIndentedLine = line;
    }
  }
  return leastIndentedLine === null ? null : readPrefix(leastIndentedLine, block.quoteDepth);
}

/** One entry for each of `block.noteLineIndexes`, without the common indentation. */
export function readNoteLines(structure: Structure, block: TaskBlock): string[] {
  const prefix = findNotePrefix(structure, block);
  if (!prefix) return [];
  return block.noteLineIndexes.map(index => removePrefix(structure.lines[index] ?? '', prefix));
}
