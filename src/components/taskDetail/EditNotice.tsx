import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useAppSelector } from '../../store/hooks';
import { formatLongDate } from '../../taskDetail/formatLongDate';
import type { EditableField } from '../../taskDetail/unsavedEdit';
import type { EditedTask } from '../../taskDetail/useEditedTask';
import { spacing } from '../../theme';
import { quoteExcerpt } from '../../utils/quoteExcerpt';
import { CONFLICT_MESSAGE, getFailureMessage } from '../../vault/failureMessages';
import { selectFileTitle } from '../../vault/selectors';
import type { Task } from '../../vault/types';
import { isConflict } from '../../vault/writeFailure';
import { FLAG_APPEARANCES } from '../flags';
import { Notice } from '../Notice';

const MAX_EXCERPT_LENGTH = 280;

function describeField(field: EditableField, task: Task, currentDate: string): string {
  switch (field) {
    case 'dueDate':
      return task.dueDate === null
        ? 'The due date was removed.'
        : `The due date is now ${formatLongDate(task.dueDate, currentDate)}.`;
    case 'flag':
      return task.flag === 'none'
        ? 'The flag was removed.'
        : `The flag is now ${FLAG_APPEARANCES[task.flag].label}.`;
    default:
      return task[field] === ''
        ? `The ${field} was removed.`
        : `The ${field} now reads ${quoteExcerpt(task[field], MAX_EXCERPT_LENGTH)}`;
  }
}

interface EditNoticeProps {
  editedTask: EditedTask;
  onAddAsNew: () => void;
}

/** Says why the edits on screen are not in the file, and how to get them there. */
export function EditNotice({ editedTask, onAddAsNew }: EditNoticeProps) {
  const { currentTask, conflictingFields, failure, isFilePending } = editedTask;
  const currentDate = useCurrentDate();
  const failedFileTitle = useAppSelector(
    state => failure && selectFileTitle(state, failure.fileId),
  );
  const addAsNewAction = {
    label: 'Save as a new task',
    hint: 'Adds your version and leaves the other one as it is',
    onPress: onAddAsNew,
  };

  function getNotice(): ComponentProps<typeof Notice> | null {
    if (!currentTask && isFilePending) {
      return {
        icon: 'cloudDownload',
        title: 'Waiting for the file',
        message: 'Your edits are still here. You can save them once the file has loaded.',
        action: addAsNewAction,
      };
    }
    if (failure && failure.reason !== 'emptyText' && !isConflict(failure.reason)) {
      return {
        icon: 'warning',
        tone: 'red',
        title: getFailureMessage(failure.reason, failedFileTitle ?? ''),
        ...(currentTask
          ? { message: 'Your edits are still here. Tap Save to try again.' }
          : { message: 'Your edits are still here.', action: addAsNewAction }),
      };
    }
    const reloaded = { icon: 'refresh', title: CONFLICT_MESSAGE } as const;
    if (!currentTask) {
      const message = 'This task was reworded, moved or deleted. Your edits are still here.';
      return { ...reloaded, message, action: addAsNewAction };
    }
    if (conflictingFields.length > 0) {
      const lines = conflictingFields.map(field => describeField(field, currentTask, currentDate));
      const message = [...lines, 'Your version is still here, below.'].join('\n');
      return { ...reloaded, message, action: addAsNewAction };
    }
    if (failure && isConflict(failure.reason)) {
      return { ...reloaded, message: 'Your edits are still here. Tap Save to add them.' };
    }
    return null;
  }

  const notice = getNotice();
  return notice && <Notice {...notice} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
