import { INBOX_FILE_ID } from '../../capture/selectTargetFileId';
import type { FileSettingName } from '../../navigation/types';
import type { LeadingChoice } from '../filePicker/FilePicker';
import type { IconName } from '../icons';

interface FileSettingText {
  title: string;
  icon: IconName;
  description: string;
  /** What a null value means. */
  defaultChoice: LeadingChoice;
}

const INBOX_CHOICE = {
  title: 'Inbox',
  subtitle: 'Default, created when needed',
  icon: 'inbox',
  fileId: INBOX_FILE_ID,
} as const;

export const FILE_SETTINGS: Record<FileSettingName, FileSettingText> = {
  captureFileId: {
    title: 'Voice capture target',
    icon: 'inbox',
    description: 'Tasks from Siri and “Add task” go here.',
    defaultChoice: INBOX_CHOICE,
  },
  remindersFileId: {
    title: 'Reminders target',
    icon: 'bell',
    description: 'Imported reminders go here.',
    defaultChoice: INBOX_CHOICE,
  },
  widgetFileId: {
    title: 'Widget shows',
    icon: 'grid',
    description: 'The open tasks on your Home Screen.',
    defaultChoice: { title: 'All files', subtitle: 'Every file in Lists', icon: 'files' },
  },
};
