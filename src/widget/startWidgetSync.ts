import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { AppStore, AppThunk } from '../store';
import { observeState } from '../store/observeState';
import { selectTaskOrder } from '../tasks/selectors';
import { createCoalescedJob } from '../utils/createCoalescedJob';
import { selectHasVaultAccess } from '../vault/selectors';
import { getSnapshotContent, type SnapshotContent } from './snapshotContent';

/** While edits are queued the store shows their predicted result, which may never reach the disk. */
function getContentAfterWrites(): AppThunk<Promise<SnapshotContent | null>> {
  return async (_, getState, { writeQueue }) => {
    while (writeQueue.pendingFiles.size > 0) await writeQueue.enqueue(() => Promise.resolve());
    return getSnapshotContent(getState());
  };
}

/** Writes the widget's snapshot whenever its content changes. It needs `startTaskOrder` to run. */
export function startWidgetSync(store: AppStore, { widget }: Services): Unsubscribe {
  let writtenContentJson: string | null = null;

  const job = createCoalescedJob(async () => {
    const content = await store.dispatch(getContentAfterWrites());
    const contentJson = JSON.stringify(content);
    if (content === null || contentJson === writtenContentJson) return;
    try {
      await widget.writeSnapshot({ version: 1, generatedAt: new Date().toISOString(), ...content });
      writtenContentJson = contentJson;
    } catch {
      // The next change or scan writes again, whatever its content.
      writtenContentJson = null;
    }
  });

  const subscriptions = [
    // The order changes with every write and scan result, the filter and the date.
    observeState(store, selectTaskOrder, job.request),
    observeState(store, state => state.vault.scanStatus, job.request),
    observeState(store, state => state.settings.widgetFileId, job.request),
    observeState(store, selectHasVaultAccess, job.request),
    job.stop,
  ];
  job.request();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
