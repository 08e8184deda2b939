import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHeaderTitle } from '../hooks/useHeaderTitle';
import { useToastClearance } from '../hooks/useScreenInsets';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { observeState } from '../store/observeState';
import { swipeDismissed } from '../taskRows/taskRowsSlice';
import type { ListRow } from './listRows';
import { createListScroller } from './listScroller';
import { useRenderWindow } from './useRenderWindow';

/** Connects a `ListScroller` to the list, the native header and the toast. */
export function useListScroll(rows: ListRow[], title: string, isDragging: boolean) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const toastClearance = useToastClearance();
  const headerTitle = useHeaderTitle(title);
  const [scroller] = useState(createListScroller);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const renderWindow = useRenderWindow(isDragging, viewportHeight);

  useEffect(() => scroller.updateMetrics({ rows }), [rows, scroller]);
  useEffect(
    () =>
      observeState(
        store,
        state => state.toast,
        toast => {
          const { lastUsedTaskId } = store.getState().taskRows;
          if (toast && lastUsedTaskId !== null) scroller.uncoverRow(lastUsedTaskId, toastClearance);
        },
      ),
    [scroller, store, toastClearance],
  );

  const handleScroll = (offset: number) => {
    headerTitle.setScrollOffset(offset);
    renderWindow.setScrollOffset(offset);
    scroller.setScrollOffset(offset);
  };
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scheduleOnRN(handleScroll, contentOffset.y);
  });

  return {
    listRef: scroller.setList,
    scroller,
    /** The rows do not all fit on the screen. */
    isOverflowing: contentHeight - toastClearance > viewportHeight,
    scrollProps: {
      getItemLayout: scroller.getItemLayout,
      windowSize: renderWindow.windowSize,
      onScroll,
      onScrollBeginDrag() {
        scroller.setAnchor(null);
        dispatch(swipeDismissed());
      },
      // The scroller is told directly, because a render can lag behind on a busy thread.
      onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        scroller.updateMetrics({ viewportHeight: layout.height });
        setViewportHeight(layout.height);
      },
      onContentSizeChange(_width: number, height: number) {
        scroller.updateMetrics({ contentHeight: height });
        setContentHeight(height);
      },
    },
  };
}
