import type { TaskDraft } from '../markdown';
import type { AppThunk, RootState } from '../store';
import { toastShown } from '../store/toastSlice';
import { selectFile, selectHasVaultAccess } from '../vault/selectors';
import type { CaptureAttempt, CaptureJournal } from './captureJournal';
import { parseCaptureUrl } from './captureLinks';
import { getKeptMessage, getWaitingMessage, REJECTION_MESSAGES } from './captureMessages';
import { captureTasks } from './captureTasks';
import { predictTaskText } from './externalText';
import { selectCaptureFileId } from './selectTargetFileId';

interface Capture {
  id: string;
  draft: TaskDraft;
}

export type DrainResult =
  /** The queue is empty, or waits for the first scan, which needs no notice. */
  | { status: 'idle' }
  /** `waiting`: no write was possible. `failed`: the write failed, and its toast is showing. */
  | { status: 'waiting' | 'failed'; message: string };

function countTasks(state: RootState, fileId: string, taskText: string): number {
  return selectFile(state, fileId)?.tasks.filter(task => task.text === taskText).length ?? 0;
}

function isAttemptWritten(state: RootState, attempt: CaptureAttempt): boolean {
  return countTasks(state, attempt.fileId, attempt.taskText) > attempt.taskCount;
}

/** Adds the captures in one write, so that one toast and one Undo cover them all. */
function writeCaptures(
  captures: Capture[],
  journal: CaptureJournal,
): AppThunk<Promise<DrainResult>> {
  return async (dispatch, getState) => {
    const drafts = captures.map(({ draft }) => draft);
    const [firstDraft] = drafts;
    if (!firstDraft) return { status: 'idle' };
    const entryIds = captures.map(({ id }) => id);
    const fileId = selectCaptureFileId(getState());
    const taskText = predictTaskText(firstDraft);
    const taskCount = countTasks(getState(), fileId, taskText);
    const { handledIds } = await journal.loadState();
    await journal.saveState({ handledIds, attempt: { entryIds, fileId, taskText, taskCount } });

    const result = await dispatch(captureTasks(drafts));
    // A failed attempt is cleared too, or a task typed later could pass for its result.
    const writtenIds = result.ok ? entryIds : [];
    await journal.saveState({ handledIds: [...handledIds, ...writtenIds], attempt: null });
    if (result.ok) return { status: 'idle' };
    return { status: 'failed', message: getKeptMessage(getState(), result.failure) };
  };
}

function addCaptures(captures: Capture[], journal: CaptureJournal): AppThunk<Promise<DrainResult>> {
  return async (dispatch, getState) => {
    const { handledIds, attempt } = await journal.loadState();
    const state = getState();
    // The saved scan cannot tell whether an interrupted write took place.
    if (selectHasVaultAccess(state) && !state.vault.isIndexComplete) return { status: 'idle' };
    const message = getWaitingMessage(state);
    if (message !== null) return { status: 'waiting', message };

    const writtenIds = attempt && isAttemptWritten(state, attempt) ? attempt.entryIds : [];
    if (writtenIds.length > 0) {
      await journal.saveState({ handledIds: [...handledIds, ...writtenIds], attempt: null });
    }
    const unwrittenCaptures = captures.filter(({ id }) => !writtenIds.includes(id));
    return dispatch(writeCaptures(unwrittenCaptures, journal));
  };
}

/** Notifies of each entry that has no usable text, and returns the others that are not handled. */
function readCaptures(journal: CaptureJournal): AppThunk<Promise<Capture[]>> {
  return async (dispatch, _, { services }) => {
    const entries = await services.captureQueue.listEntries();
    const captures: Capture[] = [];
    for (const { id, url } of entries) {
      const { handledIds, attempt } = await journal.loadState();
      if (handledIds.includes(id)) continue;
      const draft = parseCaptureUrl(url);
      if (typeof draft === 'string') {
        dispatch(toastShown({ message: REJECTION_MESSAGES[draft], kind: 'error' }));
        await journal.saveState({ handledIds: [...handledIds, id], attempt });
      } else {
        captures.push({ id, draft });
      }
    }
    return captures;
  };
}

/** Adds the queued captures and removes their entries. Rejects if the queue cannot be read. */
export function drainCaptureQueue(journal: CaptureJournal): AppThunk<Promise<DrainResult>> {
  return async (dispatch, _, { services: { captureQueue } }) => {
    const captures = await dispatch(readCaptures(journal));
    const result: DrainResult =
      captures.length > 0 ? await dispatch(addCaptures(captures, journal)) : { status: 'idle' };

    const { handledIds, attempt } = await journal.loadState();
    if (handledIds.length === 0) return result;
    const unremovedIds: string[] = [];
    for (const id of handledIds) {
      await captureQueue.removeEntry(id).catch(() => unremovedIds.push(id));
    }
    await journal.saveState({ handledIds: unremovedIds, attempt });
    return result;
  };
}
