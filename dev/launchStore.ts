import type { Services } from '../src/services';
import { createAppStore } from '../src/store';

/** The store without the screens, rehydrated as at launch. */
export function launchStore(services: Services): Promise<ReturnType<typeof createAppStore>> {
  const { store, persistor } = createAppStore(services);
  return new Promise(resolve => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve({ store, persistor });
    });
  });
}
