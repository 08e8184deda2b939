import { nanoid } from '@reduxjs/toolkit';
import { toggleTask } from '../reward/toggleTask';
import type { AppThunk } from '../store';
import { selectFile, selectTask } from '../vault/selectors';
import type { Task } from '../vault/types';
import { rowUsed, selectRecentTicks, tickEnded, tickUpdated } from './taskRowsSlice';

const EXIT_DELAY_MS = 1000;
export const EXIT_DURATION_MS = 260;

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** The next occurrence is inserted directly above the completed line. */
function findAddedTaskId(previousTasks: Task[], tasks: Task[], taskId: string): string | null {
  if (tasks.length <= previousTasks.length) return null;
  const index = previousTasks.findIndex(({ id }) => id === taskId);
  return tasks.slice(index, index + 2).find(({ id }) => id !== taskId)?.id ?? null;
}

function completeRow(task: Task): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getTasks = () => selectFile(getState(), task.fileId)?.tasks ?? [];
    const tick = { tickId: nanoid(), task, addedTaskId: null, isExiting: false };
    const isCurrentTick = () => selectRecentTicks(getState())[task.id]?.tickId === tick.tickId;
    const previousTasks = getTasks();

    dispatch(tickUpdated(tick));
    const write = dispatch(toggleTask(task));
    const addedTaskId = findAddedTaskId(previousTasks, getTasks(), task.id);
    if (addedTaskId !== null) dispatch(tickUpdated({ ...tick, addedTaskId }));
    // False after a cancelled confirmation, a failed write or an undo.
    const isCompleted = () =>
      addedTaskId === null
        ? selectTask(getState(), task.fileId, task.id)?.done === true
        : getTasks().length > previousTasks.length;

    await write;
    if (isCompleted()) await waitForTimeout(EXIT_DELAY_MS);
    if (isCompleted() && isCurrentTick()) {
      dispatch(tickUpdated({ ...tick, addedTaskId, isExiting: true }));
      await waitForTimeout(EXIT_DURATION_MS);
    }
    if (isCurrentTick()) dispatch(tickEnded(task.id));
  };
}

/** Toggles the task, and keeps a completion in `recentTicks` until its row has left. */
export function toggleRow(task: Task): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A second tap would complete the next occurrence, which the row does not show yet.
    if (selectRecentTicks(getState())[task.id]?.addedTaskId) return;
    dispatch(rowUsed(task.id));
    if (task.done) dispatch(tickEnded(task.id));
    await dispatch(task.done ? toggleTask(task) : completeRow(task));
  };
}
