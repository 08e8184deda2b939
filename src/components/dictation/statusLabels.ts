import type { RecordingStatus } from '../../dictation/recorder';

export const STATUS_LABELS: Record<Exclude<RecordingStatus, 'idle'>, string> = {
  preparing: 'Getting ready…',
  starting: 'Getting ready…',
  listening: 'Listening…',
  stopping: 'Finishing…',
};
