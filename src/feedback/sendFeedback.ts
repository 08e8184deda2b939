import { postFeedback, type FeedbackSubmission } from '../api/postFeedback';
import type { Device } from '../services/system';
import type { AppThunk } from '../store';
import {
  feedbackSendFailed,
  feedbackSendStarted,
  feedbackSent,
  type FeedbackDraft,
} from './feedbackSlice';
import { isFeedbackSendable, prepareFeedbackText } from './feedbackText';

function createSubmission(draft: FeedbackDraft, device: Device): FeedbackSubmission {
  const text = prepareFeedbackText(draft.text);
  if (!draft.includeDevice) return { text };
  return { text, device: device.getModel(), appVersion: device.getAppVersion() };
}

export function sendFeedback(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { device, feedbackApiUrl } }) => {
    const draft = getState().feedback;
    if (draft.status === 'sending' || !isFeedbackSendable(draft.text)) return;
    dispatch(feedbackSendStarted());
    try {
      if (!(await device.isOnline())) throw new Error('The device is offline');
      await postFeedback(feedbackApiUrl, createSubmission(draft, device));
      dispatch(feedbackSent());
    } catch {
      dispatch(feedbackSendFailed());
    }
  };
}
