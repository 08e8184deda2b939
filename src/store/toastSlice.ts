import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { FileChange } from '../vault/types';
import { directoryChanged } from '../vault/vaultSlice';

export interface UndoRecord {
  changes: FileChange[];
  /** Set when the edit completed or reopened a task, so that undo corrects today's count. */
  completion?: { text: string; done: boolean };
}

export interface ToastContent {
  message: string;
  kind?: 'reloaded' | 'error';
  undo?: UndoRecord;
  /** Offers to open this file. */
  openFileId?: string;
}

export interface Toast extends ToastContent {
  id: string;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: {
      prepare: (content: ToastContent) => ({ payload: { ...content, id: nanoid() } }),
      reducer: (_, { payload: toast }: PayloadAction<Toast>) => toast,
    },
    toastDismissed: (state, { payload: toastId }: PayloadAction<string>) =>
      state?.id === toastId ? null : state,
  },
  // An undo record is meaningless in another directory.
  extraReducers: builder => builder.addCase(directoryChanged, () => null),
});

export const { toastDismissed, toastShown } = toastSlice.actions;
