import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useLayoutEffect, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../services/ServicesContext';
import type { SpeechErrorCode } from '../services/speech';
import { useAppSelector, useAppStore } from '../store/hooks';
import { useRecorder } from './DictationProvider';
import { dictationFailed, dictationNoticeDismissed } from './dictationSlice';
import type { RecordingClient, RecordingHandle, RecordingStatus } from './recorder';
import { selectContextualStrings } from './selectContextualStrings';

export const LEVEL_HISTORY_LENGTH = 23;
const SILENT_LEVELS = Array.from({ length: LEVEL_HISTORY_LENGTH }, () => 0);

export interface Dictation extends RecordingHandle {
  /** False when dictation is off in Settings or its permission is denied. */
  isAvailable: boolean;
  /** From the tap on the mic until the final words have arrived. */
  isActive: boolean;
  status: RecordingStatus;
  /** The latest audio levels, oldest first. Changes render nothing in React. */
  levels: SharedValue<number[]>;
  noticeCode: SpeechErrorCode | null;
  start: () => void;
  dismissNotice: () => void;
}

interface DictationOptions {
  /** Called at the start of each recording, before any transcript. */
  onStart: () => void;
  onTranscript: RecordingClient['onTranscript'];
}

/** Records for one field. The recording stops when its screen, or the app, is left. */
export function useDictation({ onStart, onTranscript }: DictationOptions): Dictation {
  const ownerId = useId();
  const recorder = useRecorder();
  const store = useAppStore();
  const { haptics, lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isEnabled = useAppSelector(state => state.settings.dictationEnabled);
  const isDenied = useAppSelector(state => state.dictation.permission === 'denied');
  const noticeCode = useAppSelector(({ dictation: { notice } }) =>
    notice?.ownerId === ownerId ? notice.code : null,
  );
  const [status, setStatus] = useState<RecordingStatus>('idle');
  const levels = useSharedValue(SILENT_LEVELS);
  const recordingRef = useRef<RecordingHandle>(null);
  const onTranscriptRef = useRef(onTranscript);

  useLayoutEffect(() => {
    onTranscriptRef.current = onTranscript;
  });

  useEffect(() => {
    if (!isFocused) return;
    const stopRecording = () => void recordingRef.current?.stop();
    const unsubscribe = lifecycle.subscribe(state => {
      if (state === 'background') stopRecording();
    });
    return () => {
      unsubscribe();
      stopRecording();
    };
  }, [isFocused, lifecycle]);

  // Explains a mic that is hidden because the permission was withdrawn in the system settings.
  useEffect(() => {
    if (isFocused && isEnabled && isDenied) {
      store.dispatch(dictationFailed({ ownerId, code: 'permissionDenied' }));
    }
  }, [isDenied, isEnabled, isFocused, ownerId, store]);

  function dismissNotice() {
    store.dispatch(dictationNoticeDismissed(ownerId));
  }

  function start() {
    const levelHistory = [...SILENT_LEVELS];
    levels.set(SILENT_LEVELS);
    dismissNotice();
    // iOS plays no haptics while the microphone is open.
    haptics.playHaptic('selectionChanged');
    onStart();
    recordingRef.current = recorder.startRecording({
      contextualStrings: selectContextualStrings(store.getState()),
      onStatusChange: setStatus,
      onTranscript: (text, provisionalLength) => onTranscriptRef.current(text, provisionalLength),
      onError: code => store.dispatch(dictationFailed({ ownerId, code })),
      onLevel(level) {
        levelHistory.shift();
        levelHistory.push(level);
        levels.set([...levelHistory]);
      },
    });
  }

  return {
    isAvailable: isEnabled && !isDenied,
    isActive: status !== 'idle',
    status,
    levels,
    noticeCode,
    start,
    stop: async () => recordingRef.current?.stop(),
    abort: () => recordingRef.current?.abort(),
    dismissNotice,
  };
}
