import { writeCapturedTasks } from '../capture/writeCapturedTasks';
import type { AppThunk } from '../store';
import { toastShown } from '../store/toastSlice';
import { formatCount } from '../utils/formatCount';
import { reportFailure } from '../vault/reportResult';
import { selectFileTitle } from '../vault/selectors';
import type { ReminderItem } from './reminderSections';

/** Resolves to whether the reminders were marked complete. */
export function completeReminders(reminderIds: string[]): AppThunk<Promise<boolean>> {
  return (_, __, { services }) =>
    services.reminders.completeReminders(reminderIds).then(
      () => true,
      () => false,
    );
}

/** Appends the reminders in one write, and marks them complete only after that has succeeded. */
export function importReminders(
  items: ReminderItem[],
  { shouldComplete }: { shouldComplete: boolean },
): AppThunk<Promise<'imported' | 'writeFailed' | 'completionFailed'>> {
  return async (dispatch, getState) => {
    const drafts = items.map(({ draft }) => draft);
    const targetFileId = getState().settings.remindersFileId;
    const result = await dispatch(
      writeCapturedTasks(drafts, { targetFileId, placement: 'bottom' }),
    );
    if (!result.ok) {
      dispatch(reportFailure(result.failure));
      return 'writeFailed';
    }

    const { changes } = result;
    const openFileId = changes[0]?.fileId ?? '';
    const fileTitle = selectFileTitle(getState(), openFileId);
    const message = `${formatCount(items.length, 'reminder')} added to ${fileTitle}`;
    if (!shouldComplete) {
      dispatch(toastShown({ message, openFileId, undo: { changes } }));
      return 'imported';
    }

    // No Undo: it cannot reopen the reminders, so they would be left in neither app.
    const isCompleted = await dispatch(completeReminders(items.map(({ id }) => id)));
    const failureMessage = `${message}, but not marked as done`;
    dispatch(
      toastShown(
        isCompleted
          ? { message, openFileId }
          : { message: failureMessage, kind: 'error', openFileId },
      ),
    );
    return isCompleted ? 'imported' : 'completionFailed';
  };
}
