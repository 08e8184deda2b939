import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toastSlice';
import { completeReminders, importReminders } from './importReminders';
import type { ReminderItem } from './reminderSections';

/** Runs one import at a time, and leaves the screen once nothing remains to be done. */
export function useReminderImport({ onWritten }: { onWritten: () => void }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  /** Imported reminders that could not be marked complete. */
  const [uncompletedIds, setUncompletedIds] = useState<string[]>([]);
  // A second tap can arrive before the render that disables the button.
  const isLocked = useRef(false);

  async function runExclusively(run: () => Promise<boolean>) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsBusy(true);
    const isFinished = await run();
    if (isFinished && navigation.isFocused()) {
      // The lock is kept, because the screen stays mounted during the transition.
      navigation.goBack();
    } else {
      isLocked.current = false;
      setIsBusy(false);
    }
  }

  const startImport = (items: ReminderItem[], shouldComplete: boolean) =>
    runExclusively(async () => {
      const outcome = await dispatch(importReminders(items, { shouldComplete }));
      if (outcome !== 'writeFailed') onWritten();
      if (outcome === 'completionFailed') {
        setUncompletedIds([...uncompletedIds, ...items.map(({ id }) => id)]);
      }
      return outcome === 'imported' && uncompletedIds.length === 0;
    });

  const retryCompletion = () =>
    runExclusively(async () => {
      const isCompleted = await dispatch(completeReminders(uncompletedIds));
      if (isCompleted) setUncompletedIds([]);
      dispatch(
        toastShown(
          isCompleted
            ? { message: 'Marked as done in Reminders' }
            : { message: 'Reminders still couldn’t be changed.', kind: 'error' },
        ),
      );
      return isCompleted;
    });

  return { isBusy, uncompletedCount: uncompletedIds.length, startImport, retryCompletion };
}
