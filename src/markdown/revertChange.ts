import { findHunks, type Hunk } from './alignLines';
import { EditRefusedError } from './errors';
import { hasSameRole, isBlankLine } from './postcondition';
import { applySplices, joinSource, type LineSplice, splitSource } from './source';
import { scanStructure, type Structure } from './structure';
import type { ContentChange } from './types';

/**
 * Translates the start of `hunk` past `otherHunks`, which apply to the same version. When both
 * insert at one index, `isAfterInsertion` decides the order.
 */
function shiftHunk(hunk: Hunk, otherHunks: Hunk[], isAfterInsertion: boolean): number {
  let shift = 0;
  for (const other of otherHunks) {
    if (other.start < hunk.end && hunk.start < other.end) {
      const isBetweenRewrittenLines =
        hunk.start === hunk.end && other.end - other.start === other.newEnd - other.newStart;
      if (!isBetweenRewrittenLines) throw new EditRefusedError('conflict');
    } else if (other.end <= hunk.start) {
      const isTie = other.start === hunk.end;
      if (!isTie || isAfterInsertion) shift = other.newEnd - other.end;
    }
  }
  return hunk.start + shift;
}

function findTaskIndexes({ isTask }: Structure, start: number, end: number): number[] {
  const indexes = [];
  for (let index = start; index < end; index++) if (isTask[index]) indexes.push(index);
  return indexes;
}

/**
 * For each line of `edited`, its index in `original`, or -1. A rewritten task counts as the same
 * line; tasks pair from the end of a hunk, because a repeating task's copy goes above it.
 */
function traceLines(original: Structure, edited: Structure): number[] {
  const hunks = findHunks(original.lines, edited.lines);
  const { sourceIndexes } = applySplices(
    original.lines,
    hunks.map(hunk => createSplice(hunk, hunk.start, edited.lines)),
  );
  for (const hunk of hunks) {
    const originalTasks = findTaskIndexes(original, hunk.start, hunk.end);
    for (const index of findTaskIndexes(edited, hunk.newStart, hunk.newEnd).reverse()) {
      sourceIndexes[index] = originalTasks.pop() ?? -1;
    }
  }
  return sourceIndexes;
}

function createSplice(hunk: Hunk, start: number, newLines: string[]): LineSplice {
  const lines = newLines.slice(hunk.newStart, hunk.newEnd);
  return { start, deleteCount: hunk.end - hunk.start, lines };
}

/** True when every line of `reverted` has the role that it has in one of `versions`. */
function keepsRoles(reverted: Structure, versions: Structure[]): boolean {
  const traces = versions.map(version => ({ version, indexes: traceLines(version, reverted) }));
  return reverted.lines.every(
    (_, index) =>
      traces.some(({ version, indexes }) => hasSameRole(version, reverted, indexes, index)) ||
      isBlankLine(reverted, index),
  );
}

/** Undoes `change` in `currentContent`, keeping the unrelated changes made since. */
export function revertChange(currentContent: string, change: ContentChange): string {
  if (currentContent === change.after) return change.before;
  if (change.before === change.after) return currentContent;
  if (currentContent === change.before) throw new EditRefusedError('conflict');

  const current = splitSource(currentContent);
  const beforeLines = splitSource(change.before).lines;
  const afterLines = splitSource(change.after).lines;
  const undoHunks = findHunks(afterLines, beforeLines);
  const laterHunks = findHunks(afterLines, current.lines);
  const versions = [scanStructure(current.lines), scanStructure(beforeLines)];

  for (const isRetry of [false, true]) {
    const splices = undoHunks.map(hunk => {
      // Restored lines first try to follow the line above them; at the top, to precede the next.
      const isAtTop = hunk.start === 0 && afterLines.length > 0;
      const isAfterInsertion = isAtTop !== isRetry;
      return createSplice(hunk, shiftHunk(hunk, laterHunks, isAfterInsertion), beforeLines);
    });
    const { lines } = applySplices(current.lines, splices);
    if (keepsRoles(scanStructure(lines), versions)) return joinSource(current, lines);
  }
  throw new EditRefusedError('conflict');
}
