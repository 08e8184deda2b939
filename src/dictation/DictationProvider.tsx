import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { announceRecording } from './announceRecording';
import { speechPermissionChanged } from './dictationSlice';
import { createRecorder, type Recorder } from './recorder';

const RecorderContext = createContext<Recorder | null>(null);

/** Owns the app's one recorder, and follows permission changes made in the system settings. */
export function DictationProvider({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { lifecycle, speech } = useServices();
  const [recorder] = useState(() =>
    createRecorder({
      speech,
      announce: announceRecording,
      onPermissionChange: permission => dispatch(speechPermissionChanged(permission)),
    }),
  );

  useEffect(() => {
    async function refreshPermission() {
      dispatch(speechPermissionChanged(await speech.getPermission()));
    }
    void refreshPermission();
    return lifecycle.subscribe(state => {
      if (state === 'foreground') void refreshPermission();
    });
  }, [dispatch, lifecycle, speech]);

  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}

export function useRecorder(): Recorder {
  const recorder = use(RecorderContext);
  if (!recorder) throw new Error('useRecorder requires a DictationProvider.');
  return recorder;
}
