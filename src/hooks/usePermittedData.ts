import { useEffect, useState } from 'react';
import type { PermissionGate } from '../services/permission';
import { useServices } from '../services/ServicesContext';

export type PermittedDataState<Data> =
  { status: 'loading' | 'denied' | 'failed' } | { status: 'ready'; data: Data };

async function loadState<Store extends PermissionGate, Data>(
  store: Store,
  loadData: (store: Store) => Promise<Data>,
): Promise<PermittedDataState<Data>> {
  try {
    if ((await store.requestPermission()) !== 'granted') return { status: 'denied' };
    return { status: 'ready', data: await loadData(store) };
  } catch {
    return { status: 'failed' };
  }
}

/**
 * Asks for the permission of `store` and loads from it, on mount and on each return to the
 * foreground. `loadData` must be a stable function.
 */
export function usePermittedData<Store extends PermissionGate, Data>(
  store: Store,
  loadData: (store: Store) => Promise<Data>,
) {
  const { lifecycle } = useServices();
  const [state, setState] = useState<PermittedDataState<Data>>({ status: 'loading' });
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void loadState(store, loadData).then(nextState => isCurrent && setState(nextState));
    const unsubscribe = lifecycle.subscribe(appState => {
      if (appState === 'foreground') setLoadCount(loadCount + 1);
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [lifecycle, loadCount, loadData, store]);

  function reload() {
    setState({ status: 'loading' });
    setLoadCount(loadCount + 1);
  }

  return { state, reload };
}
