import { revertChange } from '../markdown';
import type { AppThunk } from '../store';
import { createFileEdit } from './fileEdits';
import { queueWrite, type WriteResult } from './queueWrite';
import type { FileChange } from './types';
import { WriteFailure } from './writeFailure';

/** Reverts the last change first, so that a moved block is back before its copy is removed. */
export function revertChanges(changes: readonly FileChange[]): AppThunk<Promise<WriteResult>> {
  const edits = changes
    .map(change => createFileEdit(change.fileId, content => revertChange(content, change)))
    .reverse();
  return queueWrite(edits, async disk => {
    // A conflict in a later file stops the undo before the first file is touched.
    for (const { fileId, transform } of edits.slice(1)) transform(await disk.readFile(fileId));
    const reverted: FileChange[] = [];
    for (const { fileId, transform } of edits) {
      try {
        reverted.push(await disk.updateFile(fileId, transform));
      } catch (error) {
        throw reverted.length > 0
          ? new WriteFailure('duplicated', fileId, { cause: error })
          : error;
      }
    }
    return reverted;
  });
}
