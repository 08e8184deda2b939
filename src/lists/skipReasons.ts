import { MAX_FILE_BYTES } from '../services/fileSystem';
import type { SkippedItem } from './selectors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The cause and the next step, in the user's words. */
export function getSkipMessage(reason: SkippedItem['reason']): string {
  switch (reason) {
    case 'invalidUtf8':
      return 'It isn’t UTF-8 text. Save it as UTF-8 in your editor.';
    case 'tooLarge':
      return `It is over ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB. Split it into smaller notes.`;
    case 'malformedTags':
      return 'The tags at the top can’t be read. Look for a missing bracket or quote.';
    case 'permissionDenied':
      return 'Tickjot isn’t allowed to read it. Check its permissions.';
    case 'unreadableDirectory':
      return 'This folder couldn’t be opened. Check it in the Files app.';
    default:
      return 'It couldn’t be read. Check that it opens in the Files app.';
  }
}
