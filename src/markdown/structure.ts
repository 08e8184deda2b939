import { type ExcludedRanges, findExcludedRanges } from './excludedRanges';
import { EditRefusedError } from './errors';
import { findBodyStart } from './frontmatter';
import { BLANK, closeContainers, type Container, countColumns, readPrefix } from './indentation';
import { TASK_PREFIX, TYPOGRAPHIC_INDENT } from './patterns';

/** A task line and the deeper lines after it. */
export interface TaskBlock extends Container {
  lineIndex: number;
  /** Exclusive; subtasks are inside, trailing blank lines are not. */
  endLineIndex: number;
  indent: number;
  depth: number;
  parent: TaskBlock | null;
  /** Offset in the task line of the first character after the checkbox and its whitespace. */
  bodyOffset: number;
  /** The lines that belong to no subtask, from the first non-blank one to the last. */
  noteLineIndexes: number[];
}

export interface Structure extends ExcludedRanges {
  lines: string[];
  /** The first line after the frontmatter. */
  bodyStart: number;
  blocks: TaskBlock[];
  /** For each non-blank line, the line of the innermost other task that holds it, or -1. */
  ownerIndexes: number[];
  isTask: boolean[];
}

function createBlock(taskPrefix: string, lineIndex: number, parent: TaskBlock | null): TaskBlock {
  const { quoteDepth, whitespace } = readPrefix(taskPrefix);
  const indent = countColumns(whitespace);
  return {
    lineIndex,
    endLineIndex: lineIndex + 1,
    quoteDepth,
    indent,
    minimumIndent: indent + 1,
    depth: parent ? parent.depth + 1 : 0,
    parent,
    bodyOffset: taskPrefix.length,
    noteLineIndexes: [],
  };
}

/** Chinese and Japanese prose starts with ideographic spaces, which do not nest it in a list. */
export function isIndentedParagraph(line: string): boolean {
  return TYPOGRAPHIC_INDENT.test(line) && !TASK_PREFIX.test(line);
}

/** Finds the tasks and the lines that each one holds, without reading their fields. */
export function scanStructure(lines: string[], bodyStart = findBodyStart(lines)): Structure {
  const { isExcluded, unclosedRanges, fences } = findExcludedRanges(lines, bodyStart);
  const ownerIndexes = new Array<number>(lines.length).fill(-1);
  const isTask = new Array<boolean>(lines.length).fill(false);
  const blocks: TaskBlock[] = [];
  const openBlocks: TaskBlock[] = [];
  const subtasks: TaskBlock[] = [];
  let blankRunStart = bodyStart;

  for (let index = bodyStart; index < lines.length; index++) {
    const line = lines[index] ?? '';
    const mayBeTask = line !== '' && !isExcluded[index] && line.includes(']');
    if (openBlocks.length === 0 && !mayBeTask) continue;
    if (closeContainers(openBlocks, line) === BLANK) continue;
    const followsBlankLine = index > blankRunStart;
    if (followsBlankLine && isIndentedParagraph(line)) {
      const isContinuation = TYPOGRAPHIC_INDENT.test(lines[blankRunStart - 1] ?? '');
      if (!isContinuation) openBlocks.length = 0;
    }

    const owner = openBlocks.at(-1) ?? null;
    const taskPrefix = mayBeTask ? TASK_PREFIX.exec(line) : null;
    if (owner) {
      ownerIndexes[index] = owner.lineIndex;
      owner.endLineIndex = index + 1;
      // Blank lines count only between note lines; those after the last are trimmed below.
      const firstIndex = owner.noteLineIndexes.length > 0 ? blankRunStart : index;
      const endIndex = taskPrefix ? index : index + 1;
      for (let next = firstIndex; next < endIndex; next++) owner.noteLineIndexes.push(next);
    }
    if (taskPrefix) {
      const block = createBlock(taskPrefix[0], index, owner);
      isTask[index] = true;
      blocks.push(block);
      openBlocks.push(block);
      if (owner) subtasks.push(block);
    }
    blankRunStart = index + 1;
  }

  // In reverse, so that each subtask's end is final before it extends its parent.
  for (const { parent, endLineIndex } of subtasks.reverse()) {
    if (!parent) continue;
    parent.endLineIndex = Math.max(parent.endLineIndex, endLineIndex);
    const { noteLineIndexes } = parent;
    while (noteLineIndexes.length > 0 && ownerIndexes[noteLineIndexes.at(-1) ?? 0] === -1) {
      noteLineIndexes.pop();
    }
  }
  return { lines, bodyStart, blocks, ownerIndexes, isTask, isExcluded, unclosedRanges, fences };
}

export function findBlock(structure: Structure, lineIndex: number): TaskBlock | undefined {
  return structure.blocks.find(block => block.lineIndex === lineIndex);
}

export function requireBlock(structure: Structure, lineIndex: number): TaskBlock {
  const block = findBlock(structure, lineIndex);
  if (!block) throw new EditRefusedError('taskNotFound');
  return block;
}

export function getBlockLines({ lines }: Structure, block: TaskBlock): string[] {
  return lines.slice(block.lineIndex, block.endLineIndex);
}
