import type { AppThunk } from '../store';
import type { WriteResult } from './queueWrite';
import { selectFile } from './selectors';
import type { Task, VaultFile } from './types';
import { WriteFailure } from './writeFailure';

export type WriteThunk = AppThunk<Promise<WriteResult>>;

export function refuseAsConflict(fileId: string): WriteThunk {
  return () => Promise.resolve({ ok: false, failure: new WriteFailure('conflict', fileId) });
}

/** A screen's copy of a task may be older than the store's, whose line index is the valid one. */
export function withCurrentTask(
  { id, fileId }: Task,
  createWrite: (task: Task, file: VaultFile) => WriteThunk,
): WriteThunk {
  return (dispatch, getState) => {
    const file = selectFile(getState(), fileId);
    const task = file?.tasks.find(candidate => candidate.id === id);
    return dispatch(file && task ? createWrite(task, file) : refuseAsConflict(fileId));
  };
}
