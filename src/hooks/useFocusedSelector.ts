import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { RootState } from '../store';
import { useAppSelector, useAppStore } from '../store/hooks';

/**
 * Like `useAppSelector`, but while another screen has the focus it keeps its last value and does
 * not run `select`. For memoized selectors whose cost grows with the vault.
 */
export function useFocusedSelector<Value extends object>(
  select: (state: RootState) => Value,
): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(() => select(store.getState()));
  const value = useAppSelector(state => (isFocused ? select(state) : lastValue));
  if (value !== lastValue) setLastValue(value);
  return value;
}
