import type { AppThunk } from '../store';
import type { WriteResult } from './queueWrite';
import { selectFile } from './selectors';
import type { Task, VaultFile } from './types';
import { WriteFailure } from './writeFailure';

export type WriteThunk = AppThunk<Promise<WriteResult>>;

export function refuseAsConflict(fileId: string): WriteThunk {
  return () => Promise.resolve({ ok: false, failure: new WriteFailure('conflict', fileId) });
}

/** Compares what a task's id leaves out, except for the status. */
function hasSameDetails(first: Task, second: Task): boolean {
  return (
    first.note === second.note && first.dueDate === second.dueDate && first.flag === second.flag
  );
}

/** Tasks with the same text trade ids when one of them is added, removed or reordered. */
function findCurrentTask({ tasks }: VaultFile, seenTask: Task): Task | undefined {
  const task = tasks.find(({ id }) => id === seenTask.id);
  if (!task || hasSameDetails(task, seenTask)) return task;
  const isAmbiguous = tasks.some(
    other => other.text === seenTask.text && hasSameDetails(other, seenTask),
  );
  return isAmbiguous ? undefined : task;
}

/** A screen's copy of a task may be older than the store's, whose line index is the valid one. */
export function withCurrentTask(
  seenTask: Task,
  createWrite: (task: Task, file: VaultFile) => WriteThunk,
): WriteThunk {
  return (dispatch, getState) => {
    const file = selectFile(getState(), seenTask.fileId);
    const task = file && findCurrentTask(file, seenTask);
    return dispatch(file && task ? createWrite(task, file) : refuseAsConflict(seenTask.fileId));
  };
}

/** For a delete or a move, which must not take away anything that the user has not seen. */
export function withUnchangedTask(
  seenTask: Task,
  createWrite: (task: Task, file: VaultFile) => WriteThunk,
): WriteThunk {
  return withCurrentTask(seenTask, (task, file) =>
    hasSameDetails(task, seenTask) ? createWrite(task, file) : refuseAsConflict(file.id),
  );
}
