import { splitSource, stripCarriageReturn } from './source';
import { findBlock, getBlockLines, scanStructure, type Structure } from './structure';
import type { TaskEdit } from './types';

function readTarget(structure: Structure, lineIndex: number, scope: 'line' | 'block') {
  const block = findBlock(structure, lineIndex);
  if (!block) return null;
  const lines = getBlockLines(structure, block).slice(0, scope === 'line' ? 1 : undefined);
  return lines.map(stripCarriageReturn).join('\n');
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
  const isUnchanged = (lineIndex: number, scope: 'line' | 'block') => {
    const expected = readTarget(base, lineIndex, scope);
    return expected !== null && expected === readTarget(current, lineIndex, scope);
  };

  if (edit.type === 'update') {
    return isUnchanged(edit.lineIndex, edit.changes.note === undefined ? 'line' : 'block');
  }
  if (edit.type === 'reorder' && !isUnchanged(edit.targetLineIndex, 'block')) return false;
  return isUnchanged(edit.lineIndex, 'block');
}
