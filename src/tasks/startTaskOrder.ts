import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { AppStore } from '../store';
import { observeState } from '../store/observeState';
import { createCoalescedJob } from '../utils/createCoalescedJob';
import { getCurrentDate, getNextMidnight } from '../utils/dates';
import { selectFileIndex } from '../vault/selectors';
import { selectTaskOrder } from './selectors';
import { updateTaskOrder } from './taskOrder';
import { taskOrderUpdated } from './taskOrderReducer';

/** Keeps `state.taskOrder` in step with the file index, the filter mode and the date. */
export function startTaskOrder(store: AppStore, { lifecycle }: Services): Unsubscribe {
  const job = createCoalescedJob(async () => {
    const state = store.getState();
    const nextMidnight = getNextMidnight();
    const previousOrder = selectTaskOrder(state);
    const order = await updateTaskOrder(previousOrder, {
      index: selectFileIndex(state),
      filterMode: state.settings.filterMode,
      currentDate: getCurrentDate(),
    });
    const isSameDirectory = store.getState().vault.directory?.id === state.vault.directory?.id;
    if (isSameDirectory && order !== previousOrder) store.dispatch(taskOrderUpdated(order));
    job.requestAfter(nextMidnight - Date.now());
  });

  const subscriptions = [
    observeState(store, selectFileIndex, job.request),
    observeState(store, state => state.settings.filterMode, job.request),
    observeState(store, state => state.vault.directory?.id, job.request),
    // Timers do not run in the background, where the date can change.
    lifecycle.subscribe(state => state === 'foreground' && job.request()),
    job.stop,
  ];
  job.request();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
