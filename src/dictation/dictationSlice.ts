import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../services/permission';
import type { SpeechErrorCode } from '../services/speech';

interface DictationNotice {
  /** Identifies the field that shows the notice. */
  ownerId: string;
  code: SpeechErrorCode;
}

interface DictationState {
  permission: PermissionStatus;
  /** Reset when the permission returns, so that each denial is explained once. */
  hasShownDeniedNotice: boolean;
  notice: DictationNotice | null;
}

const initialState: DictationState = {
  permission: 'undetermined',
  hasShownDeniedNotice: false,
  notice: null,
};

export const dictationSlice = createSlice({
  name: 'dictation',
  initialState,
  reducers: {
    speechPermissionChanged(state, { payload: permission }: PayloadAction<PermissionStatus>) {
      state.permission = permission;
      if (permission !== 'granted') return;
      state.hasShownDeniedNotice = false;
      if (state.notice?.code === 'permissionDenied') state.notice = null;
    },
    dictationFailed(state, { payload: notice }: PayloadAction<DictationNotice>) {
      if (notice.code === 'permissionDenied') {
        state.permission = 'denied';
        if (state.hasShownDeniedNotice) return;
        state.hasShownDeniedNotice = true;
      }
      state.notice = notice;
    },
    dictationNoticeDismissed(state, { payload: ownerId }: PayloadAction<string>) {
      if (state.notice?.ownerId === ownerId) state.notice = null;
    },
  },
});

export const { dictationFailed, dictationNoticeDismissed, speechPermissionChanged } =
  dictationSlice.actions;
