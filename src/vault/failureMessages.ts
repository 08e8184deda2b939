import { isConflict, type WriteFailureReason } from './writeFailure';

export const CONFLICT_MESSAGE = 'File changed elsewhere – reloaded';

/** What the user reads when a write to the file titled `fileTitle` fails. */
export function getFailureMessage(reason: WriteFailureReason, fileTitle: string): string {
  if (isConflict(reason)) return CONFLICT_MESSAGE;
  const title = `“${fileTitle}”`;
  switch (reason) {
    case 'accessLost':
      return 'Not saved: Tickjot can no longer open your folder.';
    case 'directoryChanged':
      return 'Not saved: you switched to another folder.';
    case 'diskFull':
      return 'Not saved: your iPhone is out of space.';
    case 'notFound':
      return `Not saved: ${title} was moved or deleted.`;
    case 'notDownloaded':
      return `Not saved: ${title} is still downloading. Try again in a moment.`;
    case 'permissionDenied':
      return `Not saved: Tickjot isn’t allowed to change ${title}.`;
    case 'invalidUtf8':
      return `Not saved: ${title} isn’t UTF-8 text.`;
    case 'tooLarge':
      return `Not saved: ${title} would be over 5 MB.`;
    case 'malformedTags':
      return `Not saved: the tags at the top of ${title} can’t be read.`;
    case 'duplicated':
      return `The move didn’t finish, so there may be an extra copy in ${title}.`;
    case 'emptyText':
      return 'A task needs some text.';
    case 'unclosedFence':
      return `Not saved: ${title} has a code block that is never closed.`;
    case 'unclosedComment':
      return `Not saved: ${title} has a comment that is never closed.`;
    case 'differentParent':
      return 'A subtask stays with its task.';
    case 'wouldChangeOtherTasks':
      return `Not saved: that would change other tasks in ${title}.`;
    default:
      return `Not saved: ${title} couldn’t be written. Try again.`;
  }
}
