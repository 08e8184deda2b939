import type { UnavailableImageStatus } from '../../images/useNoteImage';
import type { IconName } from '../icons';

interface ImageStatusAppearance {
  /** Without an icon, a spinner is shown. */
  icon?: IconName;
  /** Short enough for a thumbnail. */
  label: string;
  title: string;
  advice?: string;
}

export const IMAGE_STATUS_APPEARANCES: Record<UnavailableImageStatus, ImageStatusAppearance> = {
  loading: { label: 'Loading', title: 'Loading…' },
  downloading: { icon: 'cloudDownload', label: 'Loading', title: 'Downloading…' },
  downloadFailed: {
    icon: 'cloudAlert',
    label: 'Retry',
    title: 'Download failed',
    advice: 'Check your connection, then try again.',
  },
  missing: {
    icon: 'imageOff',
    label: 'Missing',
    title: 'Picture not found',
    advice:
      'It may have been moved, renamed or deleted. Put it back in your folder, then try again.',
  },
  unreadable: {
    icon: 'fileAlert',
    label: 'Error',
    title: 'Can’t show this picture',
    advice: 'The file may be damaged. You can check it in the Files app.',
  },
};
