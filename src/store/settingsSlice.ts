import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Placement } from '../markdown';
import { directoryChanged } from '../vault/vaultSlice';

export type FilterMode = 'tag' | 'any';

export interface Settings {
  filterMode: FilterMode;
  filterTag: string;
  placement: Placement;
  showCompleted: boolean;
  calendarMirror: boolean;
  calendarId: string | null;
  /** Null: `Inbox.md`, created when first needed. */
  captureFileId: string | null;
  /** Null: `Inbox.md`, created when first needed. */
  remindersFileId: string | null;
  dictationEnabled: boolean;
  /** Null: all listed files. */
  widgetFileId: string | null;
}

const initialState: Settings = {
  filterMode: 'tag',
  filterTag: 'todo',
  placement: 'bottom',
  showCompleted: true,
  calendarMirror: false,
  calendarId: null,
  captureFileId: null,
  remindersFileId: null,
  dictationEnabled: true,
  widgetFileId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload: changes }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, changes);
    },
  },
  extraReducers: builder =>
    builder.addCase(directoryChanged, state => {
      state.captureFileId = null;
      state.remindersFileId = null;
      state.widgetFileId = null;
    }),
});

export const { settingsChanged } = settingsSlice.actions;
