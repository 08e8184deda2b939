import type { RootState } from '../store';
import { selectFile } from '../vault/selectors';

export const INBOX_FILE_ID = 'Inbox.md';

/** An inbox that the user made under another spelling is used instead of a second one. */
const INBOX_SPELLINGS = [INBOX_FILE_ID, 'inbox.md', 'INBOX.md', 'Inbox.MD'];

/** The file that `writeCapturedTasks` will write for `targetFileId`. It may not exist yet. */
export function selectTargetFileId(state: RootState, targetFileId: string | null): string {
  if (targetFileId !== null && selectFile(state, targetFileId)) return targetFileId;
  return INBOX_SPELLINGS.find(fileId => selectFile(state, fileId)) ?? INBOX_FILE_ID;
}

export function selectCaptureFileId(state: RootState): string {
  return selectTargetFileId(state, state.settings.captureFileId);
}
