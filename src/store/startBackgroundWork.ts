import type { Persistor } from 'redux-persist';
import type { AppStore } from '.';
import { startCalendarMirror } from '../calendar/startCalendarMirror';
import { startCaptureQueue } from '../capture/startCaptureQueue';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import { startTaskOrder } from '../tasks/startTaskOrder';
import { startVaultSync } from '../vault/startVaultSync';
import { startWidgetSync } from '../widget/startWidgetSync';

/** Starts the work that belongs to no screen. Call it after the store has been rehydrated. */
export function startBackgroundWork(
  { store, persistor }: { store: AppStore; persistor: Persistor },
  services: Services,
): Unsubscribe {
  const subscriptions = [
    startVaultSync(store, services),
    startTaskOrder(store, services),
    startWidgetSync(store, services),
    startCalendarMirror(store, services),
    startCaptureQueue(store, services),
    services.lifecycle.subscribe(state => {
      if (state === 'background') void persistor.flush();
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
