import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ScreenProps } from '../navigation/types';
import type { ListRow } from './listRows';
import type { ListScroller } from './listScroller';

const HIGHLIGHT_DURATION_MS = 3000;

/** Scrolls to the task once it has a row, then clears the route's parameter after a timeout. */
export function useTaskHighlight(
  taskId: string | undefined,
  rows: ListRow[],
  scroller: ListScroller,
): void {
  const navigation = useNavigation<ScreenProps<'FileList'>['navigation']>();
  const rowKey = taskId !== undefined && rows.some(row => row.key === taskId) ? taskId : null;
  useEffect(() => {
    if (rowKey === null) return;
    scroller.setAnchor({ rowKey });
    const timer = setTimeout(
      () => navigation.setParams({ highlightTaskId: undefined }),
      HIGHLIGHT_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      scroller.setAnchor(null);
    };
  }, [navigation, rowKey, scroller]);
}
