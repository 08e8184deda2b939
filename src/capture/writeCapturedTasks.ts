import { moveOverflowToNote, type Placement, type TaskDraft } from '../markdown';
import { createAddEdit } from '../vault/fileEdits';
import { queueFileEdit, queueWrite } from '../vault/queueWrite';
import type { WriteThunk } from '../vault/withCurrentTask';
import { convertToWriteFailure } from '../vault/writeFailure';
import { selectTargetFileId } from './selectTargetFileId';

const PLAIN_YAML_TAG = /^[a-z][\w/-]*$/i;

function createInboxHeader(filterTag: string): string {
  const tag = PLAIN_YAML_TAG.test(filterTag) ? filterTag : JSON.stringify(filterTag);
  return `---\ntags: [${tag}]\n---\n`;
}

function addToInbox(drafts: TaskDraft[], placement: Placement): WriteThunk {
  return (dispatch, getState) => {
    const fileId = selectTargetFileId(getState(), null);
    const edit = createAddEdit(fileId, drafts, placement);
    const header = createInboxHeader(getState().settings.filterTag);
    return dispatch(
      queueWrite([edit], async disk => {
        try {
          return [await disk.updateFile(fileId, edit.transform)];
        } catch (error) {
          if (convertToWriteFailure(error, fileId).reason !== 'notFound') throw error;
        }
        const content = edit.transform(header);
        await disk.createFile(fileId, content);
        return [{ fileId, before: header, after: content }];
      }),
    );
  };
}

/**
 * Adds the drafts in one write, to `Inbox.md` if the target is not set or no longer exists.
 * The result's one change names the file that received them.
 */
export function writeCapturedTasks(
  drafts: TaskDraft[],
  { targetFileId, placement }: { targetFileId: string | null; placement: Placement },
): WriteThunk {
  return async dispatch => {
    const fittedDrafts = drafts.map(moveOverflowToNote);
    if (targetFileId !== null) {
      const edit = createAddEdit(targetFileId, fittedDrafts, placement);
      const result = await dispatch(queueFileEdit(edit));
      if (result.ok || result.failure.reason !== 'notFound') return result;
    }
    return dispatch(addToInbox(fittedDrafts, placement));
  };
}
