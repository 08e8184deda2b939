import type { AppStore, RootState } from '.';
import type { Unsubscribe } from '../services/subscription';

/** Calls `onChange` whenever the selected value differs from the previous one. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}
