import { useState } from 'react';
import type { RootState } from '../store';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { isCloudFile } from '../vault/fileFilter';
import { selectFile, selectTask } from '../vault/selectors';
import type { Task } from '../vault/types';
import type { WriteFailure } from '../vault/writeFailure';
import { saveEdit, type SaveMode } from './editActions';
import { getConflictingFields, type EditableField, type FieldChanges } from './unsavedEdit';
import { selectUnsavedEdit, taskEdited } from './unsavedEditsSlice';

export interface EditedTask {
  /** The task as it is in the file. Undefined if it is gone, or if `isFilePending`. */
  currentTask: Task | undefined;
  /** What the form shows: the task with the unsaved changes applied. */
  values: Task | undefined;
  /** The file is not scanned or not downloaded yet, so the task may still appear. */
  isFilePending: boolean;
  hasUnsavedEdit: boolean;
  conflictingFields: EditableField[];
  isSaving: boolean;
  /** The cause of the last failed save, until the next change or save. */
  failure: WriteFailure | null;
  applyChanges: (changes: FieldChanges) => void;
  /** Resolves to true if nothing is left unsaved. */
  saveChanges: (mode: SaveMode) => Promise<boolean>;
}

function selectIsFilePending(state: RootState, fileId: string): boolean {
  const file = selectFile(state, fileId);
  return file
    ? isCloudFile(file)
    : state.vault.scanStatus === 'scanning' && !state.vault.isIndexComplete;
}

export function useEditedTask(fileId: string, taskId: string): EditedTask {
  const dispatch = useAppDispatch();
  const storedTask = useAppSelector(state => selectTask(state, fileId, taskId));
  const edit = useAppSelector(state => selectUnsavedEdit(state, taskId));
  const isFilePending = useAppSelector(state => selectIsFilePending(state, fileId));
  const [failure, setFailure] = useState<WriteFailure | null>(null);
  // The store shows a write's result at once, and new text gives the task a new id. The screen
  // keeps what it showed before the save, so that its own write does not look like a deletion.
  const [saveSnapshot, setSaveSnapshot] = useState<{ task?: Task; values?: Task } | null>(null);

  const currentTask = saveSnapshot ? saveSnapshot.task : storedTask;
  const baseTask = currentTask ?? edit?.seenTask;
  const values = saveSnapshot?.values ?? (baseTask && { ...baseTask, ...edit?.changes });

  return {
    currentTask,
    values,
    isFilePending,
    hasUnsavedEdit: edit !== undefined,
    conflictingFields: edit && currentTask ? getConflictingFields(edit, currentTask) : [],
    isSaving: saveSnapshot !== null,
    failure,
    applyChanges(changes) {
      if (!baseTask || saveSnapshot) return;
      setFailure(null);
      dispatch(taskEdited({ task: baseTask, changes }));
    },
    async saveChanges(mode) {
      setFailure(null);
      setSaveSnapshot({ task: currentTask, values });
      const result = await dispatch(saveEdit(taskId, mode));
      setSaveSnapshot(null);
      if (result && !result.ok) setFailure(result.failure);
      return result?.ok ?? false;
    },
  };
}
