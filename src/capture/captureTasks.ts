import type { Placement, TaskDraft } from '../markdown';
import type { RootState } from '../store';
import type { ToastContent } from '../store/toastSlice';
import { isFileListed } from '../vault/fileFilter';
import { reportResult } from '../vault/reportResult';
import { selectFile, selectFileTitle } from '../vault/selectors';
import type { WriteThunk } from '../vault/withCurrentTask';
import { writeCapturedTasks } from './writeCapturedTasks';

export interface CaptureOptions {
  /** Defaults to the capture file of Settings. Null means `Inbox.md`. */
  targetFileId?: string | null;
  /** Defaults to the placement of Settings. */
  placement?: Placement;
}

function createCaptureToast(state: RootState, fileId: string, taskCount: number): ToastContent {
  const file = selectFile(state, fileId);
  const subject = taskCount === 1 ? 'Added' : `${taskCount} tasks added`;
  const message = `${subject} to ${selectFileTitle(state, fileId)}`;
  if (file && isFileListed(file, state.settings.filterMode)) return { message };
  return { message: `${message}, which your filter hides`, openFileId: fileId };
}

/** Writes the drafts and shows a toast that names the file and offers Undo. */
export function captureTasks(drafts: TaskDraft[], options: CaptureOptions = {}): WriteThunk {
  return async (dispatch, getState) => {
    const { settings } = getState();
    const { targetFileId = settings.captureFileId, placement = settings.placement } = options;
    const result = await dispatch(writeCapturedTasks(drafts, { targetFileId, placement }));
    const fileId = (result.ok ? result.changes[0] : result.failure)?.fileId ?? '';
    return dispatch(reportResult(result, createCaptureToast(getState(), fileId, drafts.length)));
  };
}
