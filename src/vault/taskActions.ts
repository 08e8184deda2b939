import type { TaskChanges, TaskDraft } from '../markdown';
import { countCompletion } from '../reward/countCompletion';
import { completedTaskRenamed } from '../reward/rewardSlice';
import { toastShown, type UndoRecord } from '../store/toastSlice';
import { createAddEdit, createGuardedEdit } from './fileEdits';
import { moveBlock } from './moveBlock';
import { queueFileEdit } from './queueWrite';
import { reportFailure, reportResult } from './reportResult';
import { revertChanges } from './revertChanges';
import { selectFileTitle } from './selectors';
import type { Task } from './types';
import {
  refuseAsConflict,
  withCurrentTask,
  withUnchangedTask,
  type WriteThunk,
} from './withCurrentTask';
import { isConflict } from './writeFailure';

function writeAndReport(write: WriteThunk, message: string): WriteThunk {
  return async dispatch => dispatch(reportResult(await dispatch(write), { message }));
}

/** Refused if a field in `changes` no longer has the value that the user saw in `seenTask`. */
export function writeTaskChanges(seenTask: Task, changes: TaskChanges): WriteThunk {
  const write = withCurrentTask(seenTask, (task, file) => {
    const fields = Object.keys(changes) as (keyof TaskChanges)[];
    if (fields.some(field => task[field] !== seenTask[field])) return refuseAsConflict(file.id);
    const { lineIndex } = task;
    return queueFileEdit(createGuardedEdit(file, { type: 'update', lineIndex, changes }));
  });
  return async dispatch => {
    const result = await dispatch(write);
    if (result.ok && seenTask.done && changes.text !== undefined) {
      dispatch(completedTaskRenamed({ oldText: seenTask.text, newText: changes.text }));
    }
    return result;
  };
}

export function updateTask(
  task: Task,
  changes: Omit<TaskChanges, 'done'>,
  message = 'Saved',
): WriteThunk {
  return writeAndReport(writeTaskChanges(task, changes), message);
}

export function addTasks(fileId: string, drafts: TaskDraft[]): WriteThunk {
  return (dispatch, getState) => {
    const write = queueFileEdit(createAddEdit(fileId, drafts, getState().settings.placement));
    const message = drafts.length === 1 ? 'Task added' : `${drafts.length} tasks added`;
    return dispatch(writeAndReport(write, message));
  };
}

export function reorderTask(task: Task, targetTask: Task, position: 'before' | 'after') {
  const write = withCurrentTask(task, ({ lineIndex }, file) =>
    withCurrentTask(targetTask, ({ lineIndex: targetLineIndex }) =>
      queueFileEdit(
        createGuardedEdit(file, { type: 'reorder', lineIndex, targetLineIndex, position }),
      ),
    ),
  );
  return writeAndReport(write, 'Order changed');
}

export function deleteTask(task: Task): WriteThunk {
  const write = withUnchangedTask(task, ({ lineIndex }, file) =>
    queueFileEdit(createGuardedEdit(file, { type: 'delete', lineIndex })),
  );
  return writeAndReport(write, 'Task deleted');
}

export function moveTask(seenTask: Task, targetFileId: string): WriteThunk {
  return (dispatch, getState) => {
    if (targetFileId === seenTask.fileId) return Promise.resolve({ ok: true, changes: [] });
    const { placement } = getState().settings;
    const write = withUnchangedTask(seenTask, (task, sourceFile) =>
      moveBlock({ task, sourceFile, targetFileId, placement }),
    );
    return dispatch(writeAndReport(write, `Moved to ${selectFileTitle(getState(), targetFileId)}`));
  };
}

export function undoEdit(undo: UndoRecord): WriteThunk {
  return async dispatch => {
    const { changes, completion } = undo;
    const result = await dispatch(revertChanges(changes));
    if (result.ok) {
      if (completion) dispatch(countCompletion(completion.text, !completion.done));
      dispatch(toastShown({ message: 'Undone' }));
    } else {
      // After a delete, `undo` holds the only copy of the task, so a failed write offers it again.
      const { reason } = result.failure;
      const canRetry = !isConflict(reason) && reason !== 'duplicated';
      dispatch(reportFailure(result.failure, canRetry ? undo : undefined));
    }
    return result;
  };
}
