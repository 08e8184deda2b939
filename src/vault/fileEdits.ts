import {
  applyTaskEdit,
  isEditTargetUnchanged,
  type Placement,
  type TaskDraft,
  type TaskEdit,
} from '../markdown';
import { getCurrentDate } from '../utils/dates';
import type { ContentTransform } from './disk';
import type { FileEdit } from './queueWrite';
import type { VaultFile } from './types';
import { WriteFailure } from './writeFailure';

/** The prediction and the write usually transform equal content, so the last result is kept. */
export function createFileEdit(fileId: string, transform: ContentTransform): FileEdit {
  let lastCall: { content: string; result: string } | undefined;
  return {
    fileId,
    transform(content) {
      if (lastCall?.content !== content) lastCall = { content, result: transform(content) };
      return lastCall.result;
    },
  };
}

/** An edit of tasks that the user saw in `file`. It is refused if they have changed since. */
export function createGuardedEdit(file: VaultFile, edit: TaskEdit): FileEdit {
  const baseContent = file.content ?? '';
  return createFileEdit(file.id, content => {
    if (content !== baseContent && !isEditTargetUnchanged(baseContent, content, edit)) {
      throw new WriteFailure('conflict', file.id);
    }
    return applyTaskEdit(content, edit, { currentDate: getCurrentDate() });
  });
}

export function createAddEdit(fileId: string, drafts: TaskDraft[], placement: Placement): FileEdit {
  const edit: TaskEdit = { type: 'addMany', placement, drafts };
  return createFileEdit(fileId, content =>
    applyTaskEdit(content, edit, { currentDate: getCurrentDate() }),
  );
}
