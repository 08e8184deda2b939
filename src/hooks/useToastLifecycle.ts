import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { toastDismissed, type Toast } from '../store/toastSlice';
import { announceMessage } from '../utils/announceMessage';

const DURATION_MS = 5_000;
const ERROR_DURATION_MS = 8_000;
/** Reaching a toast's button with VoiceOver takes several gestures. */
const SCREEN_READER_DURATION_MS = 30_000;

function getDurationMs(toast: Toast, isScreenReaderEnabled: boolean): number {
  const hasAction = toast.undo !== undefined || toast.openFileId !== undefined;
  if (hasAction && isScreenReaderEnabled) return SCREEN_READER_DURATION_MS;
  return toast.kind === 'error' ? ERROR_DURATION_MS : DURATION_MS;
}

/** Announces each toast once and dismisses it after a timeout, whichever screen shows it. */
export function useToastLifecycle(): void {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;
    void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
      if (!isCurrent) return;
      timer = setTimeout(() => dispatch(toastDismissed(toast.id)), getDurationMs(toast, isEnabled));
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, toast]);
}
