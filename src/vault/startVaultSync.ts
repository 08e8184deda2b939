import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { AppStore } from '../store';
import { observeState } from '../store/observeState';
import { restoreVault } from './access';
import { scanVault } from './scanVault';

const FIRST_POLL_DELAY_MS = 1_000;
const MAX_POLL_DELAY_MS = 30_000;

/** Download progress shows only in a listing, so scans repeat, with backoff, until it ends. */
function startDownloadPolling(store: AppStore): Unsubscribe {
  let delayMs = FIRST_POLL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = observeState(
    store,
    state => state.vault.scanStatus,
    scanStatus => {
      clearTimeout(timer);
      if (scanStatus === 'scanning') return;
      if (store.getState().vault.hasPendingDownloads) {
        timer = setTimeout(() => void store.dispatch(scanVault()), delayMs);
        delayMs = Math.min(delayMs * 1.5, MAX_POLL_DELAY_MS);
      } else {
        delayMs = FIRST_POLL_DELAY_MS;
      }
    },
  );
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Scans on launch, in the foreground, on a new filter tag and while files download. */
export function startVaultSync(store: AppStore, services: Services): Unsubscribe {
  const subscriptions = [
    startDownloadPolling(store),
    observeState(
      store,
      state => state.settings.filterTag,
      () => void store.dispatch(scanVault()),
    ),
    services.lifecycle.subscribe(state => {
      if (state === 'foreground') void store.dispatch(restoreVault());
    }),
  ];
  void store.dispatch(restoreVault());
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
