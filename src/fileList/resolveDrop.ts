import type { Task } from '../vault/types';
import type { ListRow, TaskListRow } from './listRows';

/** A subtask may be dropped this many rows outside its parent's block and still land inside it. */
const OVERSHOOT_ROW_COUNT = 1;

export type DropRefusal = 'outsideParent' | 'insideOwnBlock' | 'alreadyFirst' | 'alreadyLast';

export type DropResolution =
  { targetTask: Task; position: 'before' | 'after' } | { refusal: DropRefusal };

/** A valid position. Gap `n` lies directly above row `n`. */
interface DropSlot {
  gapIndex: number;
  targetTask: Task;
  position: 'before' | 'after';
}

/** The gaps above and below each block with the same parent as `task`, in row order. */
function findSlots(rows: ListRow[], task: Task): DropSlot[] {
  const slots: DropSlot[] = [];
  rows.forEach((row, rowIndex) => {
    if (row.type !== 'task') return;
    const targetTask = row.task.depth === task.depth ? row.task : row.ancestors[task.depth];
    if (targetTask?.parentLineIndex !== task.parentLineIndex) return;
    if (slots.at(-1)?.targetTask === targetTask) slots.pop();
    else slots.push({ gapIndex: rowIndex, targetTask, position: 'before' });
    slots.push({ gapIndex: rowIndex + 1, targetTask, position: 'after' });
  });
  return slots;
}

/** Splits the slots by where they would take the row's block. Those beside it change nothing. */
function findMoves(rows: ListRow[], { task }: TaskListRow) {
  const slots = findSlots(rows, task);
  const [start = 0, end = 0] = slots
    .filter(slot => slot.targetTask === task)
    .map(slot => slot.gapIndex);
  return {
    up: slots.filter(slot => slot.gapIndex < start).reverse(),
    down: slots.filter(slot => slot.gapIndex > end),
    firstGapIndex: slots[0]?.gapIndex ?? 0,
    lastGapIndex: slots.at(-1)?.gapIndex ?? 0,
    blockEnd: end,
  };
}

function createResolution(slot: DropSlot | undefined, isUpward: boolean): DropResolution {
  if (!slot) return { refusal: isUpward ? 'alreadyFirst' : 'alreadyLast' };
  return { targetTask: slot.targetTask, position: slot.position };
}

/** The nearest sibling position, in the direction of the drag, for `row` dropped at `toIndex`. */
export function resolveDrop(rows: ListRow[], row: TaskListRow, toIndex: number): DropResolution {
  const isUpward = toIndex < rows.indexOf(row);
  const gapIndex = isUpward ? toIndex : toIndex + 1;
  const { up, down, firstGapIndex, lastGapIndex, blockEnd } = findMoves(rows, row);
  if (!isUpward && gapIndex <= blockEnd) return { refusal: 'insideOwnBlock' };

  const slots = isUpward ? up : down;
  const overshoot = Math.max(firstGapIndex - gapIndex, gapIndex - lastGapIndex);
  if (row.task.depth > 0 && (slots.length === 0 || overshoot > OVERSHOOT_ROW_COUNT)) {
    return { refusal: 'outsideParent' };
  }
  const getDistance = (slot: DropSlot) => Math.abs(slot.gapIndex - gapIndex);
  const [nearestSlot] = slots.sort((first, second) => getDistance(first) - getDistance(second));
  return createResolution(nearestSlot, isUpward);
}

/** The next sibling position in `direction`. Crossing a heading is one step. */
export function resolveStep(
  rows: ListRow[],
  row: TaskListRow,
  direction: 'up' | 'down',
): DropResolution {
  return createResolution(findMoves(rows, row)[direction][0], direction === 'up');
}
