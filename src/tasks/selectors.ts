import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectRecentTicks } from '../taskRows/taskRowsSlice';
import type { RootState } from '../store';
import { isFileListed } from '../vault/fileFilter';
import { findFile } from '../vault/fileIndex';
import { selectFileIndex } from '../vault/selectors';
import { createEntryFactory, type TaskEntry } from './taskEntry';
import type { TaskOrder } from './taskOrder';

/** It follows the file index, by a microtask after an edit and by longer after a large change. */
export function selectTaskOrder(state: RootState): TaskOrder | null {
  return state.taskOrder;
}

export function selectIsTaskOrderCurrent(state: RootState): boolean {
  const order = selectTaskOrder(state);
  return order?.index === selectFileIndex(state) && order.filterMode === state.settings.filterMode;
}

/** The entries of tasks that were just ticked: sorted as before the tick, with the current task. */
const selectTickedEntries = createSelector(
  [selectRecentTicks, selectTaskOrder],
  (recentTicks, order): TaskEntry[] =>
    Object.values(recentTicks).flatMap(({ task: openTask }) => {
      const file = order && findFile(order.index, openTask.fileId);
      const task = file?.tasks.find(({ id }) => id === openTask.id);
      if (!order || !file || !task || !isFileListed(file, order.filterMode)) return [];
      return { ...createEntryFactory(file, order.currentDate)(openTask), task };
    }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** What the Tasks tab lists. */
export const selectTasksTabSource = createSelector(
  [selectTaskOrder, selectTickedEntries],
  (order, tickedEntries) => ({ order, tickedEntries }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export type TasksTabSource = ReturnType<typeof selectTasksTabSource>;

/** A scan has completed and its tasks are in the order, so an empty group really is empty. */
export function selectIsTaskOrderComplete(state: RootState): boolean {
  return state.vault.isIndexComplete && selectIsTaskOrderCurrent(state);
}
