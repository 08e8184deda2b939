import { type EditRefusalReason, EditRefusedError } from './errors';
import { BLANK_LINE } from './patterns';
import { applySplices, type LineSplice } from './source';
import { scanStructure, type Structure } from './structure';

export interface EditPlan {
  splices: LineSplice[];
  /** How many of the new lines are tasks. */
  addedTaskCount: number;
  /** The existing task whose note may gain lines. */
  noteOwnerIndex?: number;
}

/**
 * True when line `index` of `edited` is the same kind of line, in the same task, as the line of
 * `original` that `sourceIndexes` maps it to.
 */
export function hasSameRole(
  original: Structure,
  edited: Structure,
  sourceIndexes: number[],
  index: number,
): boolean {
  const sourceIndex = sourceIndexes[index] ?? -1;
  if (edited.isTask[index] !== original.isTask[sourceIndex]) return false;
  const owner = edited.ownerIndexes[index] ?? -1;
  const originalOwner = original.ownerIndexes[sourceIndex];
  if (owner === -1 || originalOwner === -1) return owner === originalOwner;
  return sourceIndexes[owner] === originalOwner;
}

export function isBlankLine({ lines }: Structure, index: number): boolean {
  return BLANK_LINE.test(lines[index] ?? '');
}

function findCause(original: Structure, edited: Structure, index: number): EditRefusalReason {
  const range = edited.unclosedRanges.filter(({ lineIndex }) => lineIndex <= index).at(-1);
  if (range && edited.isExcluded[index]) {
    return range.marker === 'fence' ? 'unclosedFence' : 'unclosedComment';
  }
  const hasOpenComment = original.unclosedRanges.some(({ marker }) => marker === 'percentComment');
  return hasOpenComment && edited.isExcluded[index] ? 'unclosedComment' : 'wouldChangeOtherTasks';
}

/** Returns the edited lines, or throws unless every other line keeps its role. */
export function applyPlan(original: Structure, plan: EditPlan): string[] {
  const { lines, sourceIndexes } = applySplices(original.lines, plan.splices);
  const edited = scanStructure(lines);
  let addedTaskCount = 0;

  for (let index = 0; index < lines.length; index++) {
    let isValid;
    if (sourceIndexes[index] === -1) {
      addedTaskCount += edited.isTask[index] ?? 0;
      const existingOwner = sourceIndexes[edited.ownerIndexes[index] ?? -1] ?? -1;
      isValid = edited.isTask[index] || existingOwner === (plan.noteOwnerIndex ?? -1);
    } else {
      isValid = hasSameRole(original, edited, sourceIndexes, index);
    }
    if (!isValid && !isBlankLine(edited, index)) {
      throw new EditRefusedError(findCause(original, edited, index));
    }
  }
  if (addedTaskCount !== plan.addedTaskCount) {
    throw new EditRefusedError(findCause(original, edited, sourceIndexes.indexOf(-1)));
  }
  return lines;
}
