import { diffArrays } from 'diff/lib/diff/array.js';

/** Bounds the diff, whose cost is quadratic in the number of differing lines. */
const MAX_EDIT_LENGTH = 400;

/** Lines `start` to `end` of the old version became lines `newStart` to `newEnd` of the new. */
export interface Hunk {
  start: number;
  end: number;
  newStart: number;
  newEnd: number;
}

function findSharedIndexes(lines: string[], otherLines: string[]): number[] {
  const others = new Set(otherLines);
  return lines.flatMap((line, index) => (others.has(line) ? [index] : []));
}

/** Lines that only one side has can never match, so they are dropped before the diff. */
function matchLines(oldLines: string[], newLines: string[]): [number, number][] {
  const oldIndexes = findSharedIndexes(oldLines, newLines);
  const newIndexes = findSharedIndexes(newLines, oldLines);
  const changes = diffArrays(
    oldIndexes.map(index => oldLines[index]),
    newIndexes.map(index => newLines[index]),
    { maxEditLength: MAX_EDIT_LENGTH },
  );

  const matches: [number, number][] = [];
  let oldCursor = 0;
  let newCursor = 0;
  for (const { added, removed, count } of changes ?? []) {
    for (let offset = 0; !added && !removed && offset < count; offset++) {
      matches.push([oldIndexes[oldCursor + offset] ?? 0, newIndexes[newCursor + offset] ?? 0]);
    }
    if (!added) oldCursor += count;
    if (!removed) newCursor += count;
  }
  return matches;
}

/** Returns the differing ranges in order. Too many differences yield one range that spans all. */
export function findHunks(oldLines: string[], newLines: string[]): Hunk[] {
  let start = 0;
  let oldEnd = oldLines.length;
  let newEnd = newLines.length;
  while (start < oldEnd && start < newEnd && oldLines[start] === newLines[start]) start++;
  while (start < oldEnd && start < newEnd && oldLines[oldEnd - 1] === newLines[newEnd - 1]) {
    oldEnd--;
    newEnd--;
  }

  const matches = matchLines(oldLines.slice(start, oldEnd), newLines.slice(start, newEnd));
  matches.push([oldEnd - start, newEnd - start]);
  const hunks: Hunk[] = [];
  let next = { start, newStart: start };
  for (const [oldOffset, newOffset] of matches) {
    const hunk = { ...next, end: start + oldOffset, newEnd: start + newOffset };
    if (hunk.end > hunk.start || hunk.newEnd > hunk.newStart) hunks.push(hunk);
    next = { start: hunk.end + 1, newStart: hunk.newEnd + 1 };
  }
  return hunks;
}
