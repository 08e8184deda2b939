import { captureTasks } from '../capture/captureTasks';
import { moveOverflowToNote } from '../markdown';
import type { Confirmation } from '../services/system';
import type { AppThunk } from '../store';
import type { WriteResult } from '../vault/queueWrite';
import { reportResult } from '../vault/reportResult';
import { selectFile, selectTask } from '../vault/selectors';
import { addTasks, writeTaskChanges } from '../vault/taskActions';
import type { Task } from '../vault/types';
import type { WriteThunk } from '../vault/withCurrentTask';
import { WriteFailure } from '../vault/writeFailure';
import { formatFieldNames } from './fieldLabels';
import {
  getConflictingFields,
  getEffectiveChanges,
  hasChanges,
  type UnsavedEdit,
} from './unsavedEdit';
import { editClosed, selectUnsavedEdit } from './unsavedEditsSlice';

export type SaveMode = 'update' | 'addAsNew';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved to the file.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Resolves to false if the user wants to keep the task's unsaved edit. */
export function confirmDiscard(taskId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    if (!selectUnsavedEdit(getState(), taskId)) return true;
    const isConfirmed = await services.dialogs.requestConfirmation(DISCARD_CONFIRMATION);
    if (isConfirmed) dispatch(editClosed(taskId));
    return isConfirmed;
  };
}

/** Resolves to null if the user declines to replace another app's change. */
function updateCurrentTask(edit: UnsavedEdit, task: Task): AppThunk<Promise<WriteResult | null>> {
  return async (dispatch, _, { services }) => {
    const changes = getEffectiveChanges(edit.changes, task);
    if (!hasChanges(changes)) return { ok: true, changes: [] };

    const conflictingFields = getConflictingFields(edit, task);
    if (conflictingFields.length > 0) {
      const isConfirmed = await services.dialogs.requestConfirmation({
        title: 'Replace the other change?',
        message: `Another app changed this task’s ${formatFieldNames(conflictingFields)} while you were editing.`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return null;
    }
    const result = await dispatch(writeTaskChanges(task, changes));
    // A failure gets no toast, because the screen shows its cause above the edits.
    return result.ok ? dispatch(reportResult(result, { message: 'Saved' })) : result;
  };
}

/** Adds to the task's own file, or to the capture file if that one is gone or unreadable. */
function addAsNewTask({ fileId, text, note, dueDate, flag }: Task): WriteThunk {
  return (dispatch, getState) => {
    const drafts = [moveOverflowToNote({ text, note, dueDate, flag })];
    const isFileReady = selectFile(getState(), fileId)?.status === 'ready';
    return dispatch(isFileReady ? addTasks(fileId, drafts) : captureTasks(drafts));
  };
}

/**
 * Writes the task's unsaved edit in one write, and keeps it unless that succeeds. A task that no
 * longer exists is added as a new one. Resolves to null if the user calls the save off.
 */
export function saveEdit(taskId: string, mode: SaveMode): AppThunk<Promise<WriteResult | null>> {
  return async (dispatch, getState) => {
    const edit = selectUnsavedEdit(getState(), taskId);
    if (!edit) return { ok: true, changes: [] };
    const { seenTask, changes } = edit;
    if (changes.text?.trim() === '') {
      return { ok: false, failure: new WriteFailure('emptyText', seenTask.fileId) };
    }

    const task = selectTask(getState(), seenTask.fileId, taskId);
    const result =
      task && mode === 'update'
        ? await dispatch(updateCurrentTask(edit, task))
        : await dispatch(addAsNewTask({ ...(task ?? seenTask), ...changes }));
    if (result?.ok) dispatch(editClosed(taskId));
    return result;
  };
}
