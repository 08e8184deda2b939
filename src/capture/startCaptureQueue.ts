import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { AppStore, RootState } from '../store';
import { observeState } from '../store/observeState';
import { toastShown } from '../store/toastSlice';
import { createCoalescedJob } from '../utils/createCoalescedJob';
import { selectFile, selectHasVaultAccess } from '../vault/selectors';
import { createCaptureJournal } from './captureJournal';
import { isCaptureUrl, parseCaptureUrl } from './captureLinks';
import { captureTasks } from './captureTasks';
import { drainCaptureQueue, type DrainResult } from './drainCaptureQueue';
import { selectCaptureFileId } from './selectTargetFileId';

const UNREADABLE_QUEUE: DrainResult = {
  status: 'waiting',
  message: 'Tasks from Siri couldn’t be read. Tickjot will try again next time.',
};

/** Changes when a write that was not possible may have become so. */
function selectTargetKey(state: RootState): string {
  const fileId = selectCaptureFileId(state);
  const file = selectFile(state, fileId);
  const { isIndexComplete } = state.vault;
  return [
    selectHasVaultAccess(state),
    isIndexComplete,
    fileId,
    file?.status,
    file?.stat?.modifiedAt,
  ].join();
}

/** Adds the tasks that arrive from Siri and as capture links, all through the persistent queue. */
export function startCaptureQueue(store: AppStore, services: Services): Unsubscribe {
  const { captureQueue, lifecycle, links } = services;
  const journal = createCaptureJournal(services.storage);
  /** A failed write predicts and reverts the target, and that change must not repeat the write. */
  let failedTargetKey: string | null = null;
  let lastMessage: string | null = null;

  const job = createCoalescedJob(async () => {
    if (selectTargetKey(store.getState()) === failedTargetKey) return;
    const result = await store.dispatch(drainCaptureQueue(journal)).catch(() => UNREADABLE_QUEUE);
    failedTargetKey = result.status === 'failed' ? selectTargetKey(store.getState()) : null;
    if (result.status === 'idle') return;
    const { status, message } = result;
    // A failed write has just shown its own toast, which omits that the task is kept.
    if (status === 'failed') store.dispatch(toastShown({ message, kind: 'error' }));
    else if (message !== lastMessage) store.dispatch(toastShown({ message }));
    lastMessage = message;
  });

  function retryDrain() {
    failedTargetKey = null;
    job.request();
  }

  async function enqueueUrl(url: string | null) {
    if (url === null || !isCaptureUrl(url)) return;
    try {
      await captureQueue.addEntry(url);
    } catch {
      // Without the queue, a direct write is the only way to keep the text.
      const draft = parseCaptureUrl(url);
      if (typeof draft !== 'string') await store.dispatch(captureTasks([draft]));
    }
  }

  const subscriptions = [
    captureQueue.subscribe(() => {
      lastMessage = null;
      retryDrain();
    }),
    lifecycle.subscribe(state => state === 'foreground' && retryDrain()),
    links.subscribe(url => void enqueueUrl(url)),
    observeState(store, selectTargetKey, job.request),
    job.stop,
  ];
  void links.getInitialUrl().then(enqueueUrl, () => undefined);
  job.request();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
