import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DraftInput } from '../dictation/draftInput';
import type { AppThunk } from '../store';
import type { WriteThunk } from '../vault/withCurrentTask';

interface ListDraftsState {
  /** The unsent text of each file's "+" row. */
  inputsByFileId: Record<string, DraftInput>;
}

type DraftAction = PayloadAction<{ fileId: string; input: DraftInput }>;

const initialState: ListDraftsState = { inputsByFileId: {} };

export const listDraftsSlice = createSlice({
  name: 'listDrafts',
  initialState,
  reducers: {
    listDraftChanged({ inputsByFileId }, { payload: { fileId, input } }: DraftAction) {
      if (input.text === '') Reflect.deleteProperty(inputsByFileId, fileId);
      else inputsByFileId[fileId] = input;
    },
    /** Text typed while the write was pending stays, on a line after the restored text. */
    listDraftRestored({ inputsByFileId }, { payload: { fileId, input } }: DraftAction) {
      const newerText = inputsByFileId[fileId]?.text;
      inputsByFileId[fileId] = newerText
        ? { ...input, text: `${input.text}\n${newerText}` }
        : input;
    },
  },
});

export const { listDraftChanged, listDraftRestored } = listDraftsSlice.actions;

export function selectListDraft(
  { listDrafts }: { listDrafts: ListDraftsState },
  fileId: string,
): DraftInput | undefined {
  return listDrafts.inputsByFileId[fileId];
}

/**
 * Empties the draft at once, for the next task, and restores it if `write` fails. A second submit
 * finds no draft and writes nothing.
 */
export function submitListDraft(fileId: string, write: WriteThunk): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const input = selectListDraft(getState(), fileId);
    if (!input) return;
    dispatch(listDraftChanged({ fileId, input: { ...input, text: '' } }));
    const result = await dispatch(write);
    if (!result.ok) dispatch(listDraftRestored({ fileId, input }));
  };
}
