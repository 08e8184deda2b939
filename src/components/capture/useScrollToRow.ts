import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance } from 'react-native';
import { spacing } from '../../theme';

/**
 * Returns props for a scroll view that keep the content offset `rowBottom` in sight while the row
 * grows or the keyboard shrinks the viewport. Null leaves the scroll position to the user.
 */
export function useScrollToRow(rowBottom: number | null) {
  const ref = useRef<ScrollViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (rowBottom === null || viewportHeight === 0) return;
    const y = Math.max(0, rowBottom + spacing.xs - viewportHeight);
    ref.current?.scrollTo({ y, animated: false });
  }, [rowBottom, viewportHeight]);

  return {
    ref,
    onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
  };
}
