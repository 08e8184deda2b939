import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { AppStore } from '../store';
import { observeState } from '../store/observeState';
import { toastShown } from '../store/toastSlice';
import { createCoalescedJob } from '../utils/createCoalescedJob';
import { selectFileIndex } from '../vault/selectors';
import { createReconciler, selectIsIndexSettled, selectListingKey } from './createReconciler';

/** A repeated attempt lists the events again, which finds new ids and a revoked permission. */
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 60_000;
const FAILURE_MESSAGE = 'Your calendar couldn’t be updated. Tickjot will keep trying.';

/** Keeps one all-day event for each open dated task of a listed file while the mirror is on. */
export function startCalendarMirror(store: AppStore, services: Services): Unsubscribe {
  const reconcileEvents = createReconciler(store, services);
  let hasReportedFailure = false;
  let hasBeenInBackground = false;

  const job = createCoalescedJob(async () => {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      const reconciliation = reconcileEvents(hasBeenInBackground);
      hasBeenInBackground = false;
      const outcome = await reconciliation.catch(() => 'failed');
      if (outcome === 'reconciled') hasReportedFailure = false;
      if (outcome === 'reconciled' || outcome === 'skipped') return;
    }
    if (!hasReportedFailure) {
      store.dispatch(toastShown({ message: FAILURE_MESSAGE, kind: 'error' }));
    }
    hasReportedFailure = true;
    job.requestAfter(RETRY_DELAY_MS);
  });

  const subscriptions = [
    observeState(store, selectListingKey, job.request),
    observeState(store, selectIsIndexSettled, job.request),
    observeState(
      store,
      state => state.settings.calendarMirror && selectFileIndex(state),
      job.request,
    ),
    // The end of the scan that the foreground starts requests the reconciliation.
    services.lifecycle.subscribe(state => {
      if (state === 'foreground') hasBeenInBackground = true;
    }),
    job.stop,
  ];
  job.request();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
