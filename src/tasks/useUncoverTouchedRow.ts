import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useAppStore } from '../store/hooks';
import { observeState } from '../store/observeState';
import { sizes } from '../theme';

/** A toast that comes later than this after a touch is not the answer to it. */
const TOUCH_TIMEOUT_MS = 2_000;

/**
 * Scrolls the touched row out of the bottom `coveredHeight` points when a toast answers the touch.
 * Returns props for the list, whose parent must start at the top of the window.
 */
export function useUncoverTouchedRow<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  coveredHeight: number,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onTouchEnd'> {
  const store = useAppStore();
  const metricsRef = useRef({ bottom: 0, scrollOffset: 0 });
  const touchRef = useRef<{ pageY: number; time: number }>(null);

  useEffect(
    () =>
      observeState(
        store,
        state => state.toast,
        toast => {
          const touch = touchRef.current;
          if (!toast || !touch || Date.now() - touch.time > TOUCH_TIMEOUT_MS) return;
          touchRef.current = null;
          const { bottom, scrollOffset } = metricsRef.current;
          const overlap = touch.pageY + sizes.row / 2 - (bottom - coveredHeight);
          if (overlap > 0) listRef.current?.scrollToOffset({ offset: scrollOffset + overlap });
        },
      ),
    [coveredHeight, listRef, store],
  );

  return {
    onLayout({ nativeEvent: { layout } }) {
      metricsRef.current.bottom = layout.y + layout.height;
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      metricsRef.current.scrollOffset = contentOffset.y;
    },
    onTouchEnd({ nativeEvent: { changedTouches } }) {
      touchRef.current = { pageY: changedTouches[0]?.pageY ?? 0, time: Date.now() };
    },
  };
}
