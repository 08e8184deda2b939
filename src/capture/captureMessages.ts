import type { RootState } from '../store';
import { getFailureMessage } from '../vault/failureMessages';
import { selectFile, selectFileTitle, selectHasVaultAccess } from '../vault/selectors';
import { isConflict, type WriteFailure } from '../vault/writeFailure';
import type { CaptureRejection } from './captureLinks';
import { selectCaptureFileId } from './selectTargetFileId';

export const REJECTION_MESSAGES: Record<CaptureRejection, string> = {
  emptyText: 'Nothing added: a task needs some text.',
  tooLong: 'Nothing added: that text is too long for a task.',
};

/** Why nothing can be written now; null if the capture file is readable or does not exist. */
export function getWaitingMessage(state: RootState): string | null {
  if (!selectHasVaultAccess(state)) return 'Your task will be added once you choose your folder.';
  const file = selectFile(state, selectCaptureFileId(state));
  if (!file || file.status === 'ready') return null;
  return file.status === 'unreadable'
    ? `Your task is kept for later: “${file.title}” can’t be read.`
    : `Your task will be added once “${file.title}” has downloaded.`;
}

/** Never says "try again", as the messages of other writes do: that would add the task twice. */
export function getKeptMessage(state: RootState, { reason, fileId }: WriteFailure): string {
  const fileTitle = selectFileTitle(state, fileId);
  const isCauseUnknown = reason === 'ioFailure' || reason === 'alreadyExists' || isConflict(reason);
  const cause = isCauseUnknown
    ? `“${fileTitle}” couldn’t be written.`
    : getFailureMessage(reason, fileTitle);
  return getWaitingMessage(state) ?? `${cause} Your task is kept for later.`;
}
