import { splitSource, stripCarriageReturn } from './source';
import {
  findBlock,
  getBlockLines,
  scanStructure,
  type Structure,
  type TaskBlock,
} from './structure';
import { splitTaskLine } from './taskLine';
import type { TaskEdit } from './types';

type Scope = 'line' | 'block';

function hasDuplicateLine({ lines, blocks }: Structure, { lineIndex }: TaskBlock): boolean {
  const line = lines[lineIndex]?.trim();
  return blocks.some(
    other => other.lineIndex !== lineIndex && lines[other.lineIndex]?.trim() === line,
  );
}

/** What tells identical lines apart: their ancestors, and the heading or prose above the list. */
function readContext(structure: Structure, block: TaskBlock): string[] {
  const { lines, isTask, ownerIndexes } = structure;
  const context = [];
  for (let parent = block.parent; parent; parent = parent.parent) {
    context.push(splitTaskLine(structure, parent).body);
  }
  for (let index = block.lineIndex; index >= 0; index--) {
    const text = lines[index]?.trim();
    if (text && !isTask[index] && ownerIndexes[index] === -1) return [text, ...context];
  }
  return context;
}

function isSameTarget(base: Structure, current: Structure, lineIndex: number, scope: Scope) {
  const baseBlock = findBlock(base, lineIndex);
  const currentBlock = findBlock(current, lineIndex);
  if (!baseBlock || !currentBlock) return false;

  // After a shift, an identical line of another task may stand at the same index.
  const isAmbiguous = hasDuplicateLine(base, baseBlock) || hasDuplicateLine(current, currentBlock);
  const readTarget = (structure: Structure, block: TaskBlock) => {
    const lines = getBlockLines(structure, block).map(stripCarriageReturn);
    if (isAmbiguous) return [...readContext(structure, block), ...lines].join('\n');
    return scope === 'line' ? lines[0] : lines.join('\n');
  };
  return readTarget(base, baseBlock) === readTarget(current, currentBlock);
}

/** True when `edit`, made while looking at `baseContent`, means the same in `currentContent`. */
export function isEditTargetUnchanged(
  baseContent: string,
  currentContent: string,
  edit: TaskEdit,
): boolean {
  if (edit.type === 'add' || edit.type === 'addMany' || edit.type === 'insertBlock') return true;

  const base = scanStructure(splitSource(baseContent).lines);
  const current =
    currentContent === baseContent ? base : scanStructure(splitSource(currentContent).lines);
  const isUnchanged = (lineIndex: number, scope: Scope) =>
    isSameTarget(base, current, lineIndex, scope);

  if (edit.type === 'update') {
    return isUnchanged(edit.lineIndex, edit.changes.note === undefined ? 'line' : 'block');
  }
  if (edit.type === 'reorder' && !isUnchanged(edit.targetLineIndex, 'block')) return false;
  return isUnchanged(edit.lineIndex, 'block');
}
