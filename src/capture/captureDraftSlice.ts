import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  createDraftInput,
  getTaskDrafts,
  splitInput,
  type DraftInput,
} from '../dictation/draftInput';
import type { AppThunk, RootState } from '../store';
import { getCurrentDate } from '../utils/dates';
import { directoryChanged } from '../vault/vaultSlice';
import { captureTasks } from './captureTasks';

export interface CaptureDraft {
  id: number;
  input: DraftInput;
}

interface CaptureDraftState {
  drafts: CaptureDraft[];
  /** The sheet's last row, which receives typing and dictation. */
  composer: DraftInput;
  /** Overrides the capture file of Settings until the drafts are added. */
  target: { fileId: string | null } | null;
  nextDraftId: number;
  isSaving: boolean;
}

function createInitialState(): CaptureDraftState {
  const composer = createDraftInput(getCurrentDate());
  return { drafts: [], composer, target: null, nextDraftId: 0, isSaving: false };
}

function createDrafts(state: CaptureDraftState, inputs: DraftInput[]): CaptureDraft[] {
  return inputs.map(input => ({ id: state.nextDraftId++, input }));
}

export const captureDraftSlice = createSlice({
  name: 'captureDraft',
  initialState: createInitialState,
  reducers: {
    composerChanged(state, { payload: input }: PayloadAction<DraftInput>) {
      state.composer = input;
    },
    composerSubmitted(state) {
      state.drafts.push(...createDrafts(state, splitInput(state.composer)));
      state.composer = createDraftInput(state.composer.entryDate);
    },
    draftChanged(state, { payload: changed }: PayloadAction<CaptureDraft>) {
      state.drafts = state.drafts.map(draft => (draft.id === changed.id ? changed : draft));
    },
    /** Removes the draft if it was emptied, and splits it if it now holds several tasks. */
    draftEditEnded(state, { payload: draftId }: PayloadAction<number>) {
      state.drafts = state.drafts.flatMap(draft => {
        if (draft.id !== draftId) return [draft];
        const [input, ...otherInputs] = splitInput(draft.input);
        return input ? [{ id: draftId, input }, ...createDrafts(state, otherInputs)] : [];
      });
    },
    draftRemoved(state, { payload: draftId }: PayloadAction<number>) {
      state.drafts = state.drafts.filter(draft => draft.id !== draftId);
    },
    draftsDiscarded: createInitialState,
    targetChosen(state, { payload: fileId }: PayloadAction<string | null>) {
      state.target = { fileId };
    },
    saveStarted(state) {
      state.isSaving = true;
    },
    saveFailed(state) {
      state.isSaving = false;
    },
    /** Takes the ids of the written drafts: others may have been entered during the write. */
    saveSucceeded(state, { payload: draftIds }: PayloadAction<number[]>) {
      state.drafts = state.drafts.filter(draft => !draftIds.includes(draft.id));
      state.target = null;
      state.isSaving = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(directoryChanged, state => {
      state.target = null;
    }),
});

export const {
  composerChanged,
  composerSubmitted,
  draftChanged,
  draftEditEnded,
  draftRemoved,
  draftsDiscarded,
  targetChosen,
} = captureDraftSlice.actions;

const { saveFailed, saveStarted, saveSucceeded } = captureDraftSlice.actions;

/** Null means `Inbox.md`. */
export function selectCaptureTargetFileId({ captureDraft, settings }: RootState): string | null {
  return captureDraft.target ? captureDraft.target.fileId : settings.captureFileId;
}

/** Adds all drafts in one write, and resolves to whether this call added them. */
export function saveCaptureDrafts(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (getState().captureDraft.isSaving) return false;
    dispatch(composerSubmitted());
    const { drafts } = getState().captureDraft;
    const taskDrafts = drafts.flatMap(draft => getTaskDrafts(draft.input));
    if (taskDrafts.length === 0) return false;

    dispatch(saveStarted());
    const targetFileId = selectCaptureTargetFileId(getState());
    const { ok } = await dispatch(captureTasks(taskDrafts, { targetFileId }));
    dispatch(ok ? saveSucceeded(drafts.map(draft => draft.id)) : saveFailed());
    return ok;
  };
}
