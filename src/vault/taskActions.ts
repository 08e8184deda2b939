import type { TaskChanges, TaskDraft } from '../markdown';
import { countCompletion } from '../reward/countCompletion';
import type { UndoRecord } from '../store/toastSlice';
import { createAddEdit, createGuardedEdit } from './fileEdits';
import { moveBlock } from './moveBlock';
import { queueFileEdit } from './queueWrite';
import { reportResult } from './reportResult';
import { revertChanges } from './revertChanges';
import { selectFileTitle } from './selectors';
import type { Task } from './types';
import { refuseAsConflict, withCurrentTask, type WriteThunk } from './withCurrentTask';

function writeAndReport(write: WriteThunk, message: string): WriteThunk {
  return async dispatch => dispatch(reportResult(await dispatch(write), { message }));
}

/** Refused if a field in `changes` no longer has the value that the user saw in `seenTask`. */
export function writeTaskChanges(seenTask: Task, changes: TaskChanges): WriteThunk {
  return withCurrentTask(seenTask, (task, file) => {
    const fields = Object.keys(changes) as (keyof TaskChanges)[];
    if (fields.some(field => task[field] !== seenTask[field])) return refuseAsConflict(file.id);
    const { lineIndex } = task;
    return queueFileEdit(createGuardedEdit(file, { type: 'update', lineIndex, changes }));
  });
}

export function updateTask(task: Task, changes: Omit<TaskChanges, 'done'>, message = 'Saved') {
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
  const write = withCurrentTask(task, ({ lineIndex }, file) =>
    queueFileEdit(createGuardedEdit(file, { type: 'delete', lineIndex })),
  );
  return writeAndReport(write, 'Task deleted');
}

/** `targetFileId` must differ from the task's own file. */
export function moveTask(seenTask: Task, targetFileId: string): WriteThunk {
  return (dispatch, getState) => {
    const { placement } = getState().settings;
    const write = withCurrentTask(seenTask, (task, sourceFile) =>
      moveBlock({ task, sourceFile, targetFileId, placement }),
    );
    return dispatch(writeAndReport(write, `Moved to ${selectFileTitle(getState(), targetFileId)}`));
  };
}

export function undoEdit({ changes, completion }: UndoRecord): WriteThunk {
  return async dispatch => {
    const result = await dispatch(revertChanges(changes));
    if (result.ok && completion) dispatch(countCompletion(completion.text, !completion.done));
    return dispatch(reportResult(result, { message: 'Undone', undo: undefined }));
  };
}
