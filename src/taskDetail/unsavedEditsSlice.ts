import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import type { Task } from '../vault/types';
import { addChanges, type FieldChanges, type UnsavedEdit } from './unsavedEdit';

interface UnsavedEditsState {
  /** At most one for each task, newest first. */
  edits: UnsavedEdit[];
}

const initialState: UnsavedEditsState = { edits: [] };

function findEdit({ edits }: UnsavedEditsState, taskId: string): UnsavedEdit | undefined {
  return edits.find(edit => edit.seenTask.id === taskId);
}

function getOtherEdits({ edits }: UnsavedEditsState, taskId: string): UnsavedEdit[] {
  return edits.filter(edit => edit.seenTask.id !== taskId);
}

/** Persisted, and kept when the directory changes, so that only Save or Discard ends an edit. */
export const unsavedEditsSlice = createSlice({
  name: 'unsavedEdits',
  initialState,
  reducers: {
    taskEdited(state, { payload }: PayloadAction<{ task: Task; changes: FieldChanges }>) {
      const { task, changes } = payload;
      const edit = addChanges(findEdit(state, task.id), task, changes);
      state.edits = getOtherEdits(state, task.id);
      if (edit) state.edits.unshift(edit);
    },
    editClosed(state, { payload: taskId }: PayloadAction<string>) {
      state.edits = getOtherEdits(state, taskId);
    },
  },
});

export const { editClosed, taskEdited } = unsavedEditsSlice.actions;

export function selectUnsavedEdit(state: RootState, taskId: string): UnsavedEdit | undefined {
  return findEdit(state.unsavedEdits, taskId);
}
