import axios from 'axios';
import type { components, paths } from './schema';

export type FeedbackSubmission = components['schemas']['FeedbackSubmission'];

const FEEDBACK_PATH: keyof paths = '/feedback';
const TIMEOUT_MS = 10_000;

/** Resolves only on 204: the 200 of a Wi-Fi sign-in page does not mean that anything was stored. */
export async function postFeedback(baseURL: string, submission: FeedbackSubmission): Promise<void> {
  await axios.post(FEEDBACK_PATH, submission, {
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: status => status === 204,
  });
}
