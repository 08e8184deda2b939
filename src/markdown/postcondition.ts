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
  /** Only a checkbox's character changes, which cannot affect another line. */
  isStatusOnly?: boolean;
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
  const isFrontmatter = index < edited.bodyStart;
  if (isFrontmatter !== sourceIndex < original.bodyStart) return false;

  const owner = edited.ownerIndexes[index] ?? -1;
  const originalOwner = original.ownerIndexes[sourceIndex];
  if (owner === -1 || originalOwner === -1) return owner === originalOwner;
  return sourceIndexes[owner] === originalOwner;
}

/** A `>` alone is blank in a quote, but content in the note of an unquoted task. */
export function isBlankLine({ lines, ownerIndexes }: Structure, index: number): boolean {
  return ownerIndexes[index] === -1 && BLANK_LINE.test(lines[index] ?? '');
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
  if (plan.isStatusOnly) return lines;

  const edited = scanStructure(lines);
  let addedTaskCount = 0;

  for (let index = 0; index < lines.length; index++) {
    let isValid;
    if (sourceIndexes[index] === -1) {
      if (edited.isTask[index]) addedTaskCount++;
      const existingOwner = sourceIndexes[edited.ownerIndexes[index] ?? -1] ?? -1;
      isValid =
        existingOwner === (plan.noteOwnerIndex ?? -1) ||
        edited.isTask[index] ||
        isBlankLine(edited, index);
    } else {
      isValid = hasSameRole(original, edited, sourceIndexes, index);
    }
    if (!isValid) {
      throw new EditRefusedError(findCause(original, edited, index));
    }
  }
  if (addedTaskCount !== plan.addedTaskCount) {
    throw new EditRefusedError(findCause(original, edited, sourceIndexes.indexOf(-1)));
  }
  return lines;
}
