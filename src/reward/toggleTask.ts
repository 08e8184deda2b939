import { hasUnsupportedRepeatRule } from '../markdown';
import type { Confirmation } from '../services/system';
import type { AppThunk } from '../store';
import { toastShown } from '../store/toastSlice';
import { getCurrentDate } from '../utils/dates';
import { reportFailure } from '../vault/reportResult';
import { selectFile, selectTask } from '../vault/selectors';
import { writeTaskChanges } from '../vault/taskActions';
import type { Task } from '../vault/types';
import { countCompletion } from './countCompletion';
import { getPraise } from './getPraise';
import { listFinished, selectCompletedCount } from './rewardSlice';

const END_SERIES_CONFIRMATION: Confirmation = {
  title: 'End this repeating task?',
  message:
    'Tickjot can’t work out the next date for this repeat rule, so ticking it here won’t create the next one.',
  confirmLabel: 'Tick anyway',
  cancelLabel: 'Cancel',
};

/** Answers the tick at once, before the write returns, and takes the reward back if it fails. */
export function toggleTask(task: Task): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { text, fileId } = task;
    const done = !task.done;
    const isDoneInStore = () => selectTask(getState(), fileId, task.id)?.done;
    // A second tap can arrive before the row shows the first.
    if (isDoneInStore() === done) return;
    if (done && hasUnsupportedRepeatRule(text)) {
      if (!(await services.dialogs.requestConfirmation(END_SERIES_CONFIRMATION))) return;
    }

    const write = dispatch(writeTaskChanges(task, { done }));
    const isCounted = dispatch(countCompletion(text, done));
    if (done) {
      const isListFinished = selectFile(getState(), fileId)?.openCount === 0;
      services.haptics.playHaptic(isListFinished ? 'listCompleted' : 'taskCompleted');
      if (isListFinished) dispatch(listFinished());
    }

    const result = await write;
    if (!result.ok) {
      // A reopening that failed together with the tick before it has no completion to restore.
      if (isCounted && (done || isDoneInStore())) dispatch(countCompletion(text, !done));
      dispatch(reportFailure(result.failure));
      return;
    }
    const completedCount = selectCompletedCount(getState(), getCurrentDate());
    dispatch(
      toastShown({
        message: done ? getPraise(completedCount) : 'Back on the list',
        undo: { changes: result.changes, completion: isCounted ? { text, done } : undefined },
      }),
    );
  };
}
