import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface FeedbackDraft {
  text: string;
  includeDevice: boolean;
  status: 'draft' | 'sending' | 'sent' | 'failed';
}

const initialState: FeedbackDraft = { text: '', includeDevice: false, status: 'draft' };

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    feedbackEdited(state, { payload }: PayloadAction<Partial<Omit<FeedbackDraft, 'status'>>>) {
      Object.assign(state, payload);
    },
    feedbackSendStarted(state) {
      state.status = 'sending';
    },
    feedbackSendFailed(state) {
      state.status = 'failed';
    },
    feedbackSent: (): FeedbackDraft => ({ ...initialState, status: 'sent' }),
    feedbackClosed(state) {
      if (state.status === 'sent') state.status = 'draft';
    },
  },
});

export const {
  feedbackClosed,
  feedbackEdited,
  feedbackSendFailed,
  feedbackSendStarted,
  feedbackSent,
} = feedbackSlice.actions;
