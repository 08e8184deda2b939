import type { AppThunk } from '../store';
import { toastShown, type ToastContent, type UndoRecord } from '../store/toastSlice';
import { getFailureMessage } from './failureMessages';
import type { WriteResult } from './queueWrite';
import { selectFileTitle } from './selectors';
import { isConflict, type WriteFailure } from './writeFailure';

export function reportFailure({ reason, fileId }: WriteFailure, undo?: UndoRecord): AppThunk {
  return (dispatch, getState) => {
    const message = getFailureMessage(reason, selectFileTitle(getState(), fileId));
    dispatch(toastShown({ message, kind: isConflict(reason) ? 'reloaded' : 'error', undo }));
  };
}

/** Shows the cause of a failure, or `successToast` with Undo. */
export function reportResult(
  result: WriteResult,
  successToast: ToastContent,
): AppThunk<WriteResult> {
  return dispatch => {
    if (result.ok) dispatch(toastShown({ undo: { changes: result.changes }, ...successToast }));
    else dispatch(reportFailure(result.failure));
    return result;
  };
}
