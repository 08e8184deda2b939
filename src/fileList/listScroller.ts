import type { FlatList } from 'react-native';
import type { ListRow } from './listRows';
import { createRowLayout } from './rowLayout';

/** A row that a link points to comes to rest this far down the viewport. */
const ANCHOR_VIEWPORT_FRACTION = 0.3;
/** A longer scroll jumps, because an animation would mount the rows that it passes. */
const MAX_ANIMATED_VIEWPORT_COUNT = 2;
/** Scrolling this far from a reached anchor, by whatever means, releases it. */
const RELEASE_DISTANCE = 100;

export type ScrollAnchor = 'start' | 'end' | { rowKey: string };

interface ListMetrics {
  rows: ListRow[];
  viewportHeight: number;
  contentHeight: number;
}

export type ListScroller = ReturnType<typeof createListScroller>;

/** Scrolls File list. An anchor stays in view while rows are measured or the keyboard opens. */
export function createListScroller() {
  const layout = createRowLayout();
  let metrics: ListMetrics = { rows: [], viewportHeight: 0, contentHeight: 0 };
  let list: FlatList<ListRow> | null = null;
  let scrollOffset = 0;
  let anchor: ScrollAnchor | null = null;
  let isUpdateScheduled = false;
  let target = { offset: 0, isReached: false };

  function scrollToOffset(targetOffset: number) {
    const { contentHeight, viewportHeight } = metrics;
    const offset = Math.max(0, Math.min(targetOffset, contentHeight - viewportHeight));
    const distance = Math.abs(offset - scrollOffset);
    const animated = distance < MAX_ANIMATED_VIEWPORT_COUNT * viewportHeight;
    target = { offset, isReached: distance < 1 };
    if (!target.isReached) list?.scrollToOffset({ offset, animated });
  }

  function findRowLayout(rowKey: string) {
    const index = metrics.rows.findIndex(row => row.key === rowKey);
    return index === -1 ? null : layout.getItemLayout(metrics.rows, index);
  }

  function scrollToAnchor() {
    isUpdateScheduled = false;
    if (anchor === null) return;
    if (typeof anchor === 'string') {
      scrollToOffset(anchor === 'start' ? 0 : Infinity);
      return;
    }
    const row = findRowLayout(anchor.rowKey);
    if (row) scrollToOffset(row.offset - metrics.viewportHeight * ANCHOR_VIEWPORT_FRACTION);
  }

  function scheduleUpdate() {
    if (anchor === null || isUpdateScheduled) return;
    isUpdateScheduled = true;
    requestAnimationFrame(scrollToAnchor);
  }

  return {
    getItemLayout: layout.getItemLayout,
    scrollToOffset,
    setList: (nextList: FlatList<ListRow> | null) => {
      list = nextList;
    },
    updateMetrics: (changes: Partial<ListMetrics>) => {
      metrics = { ...metrics, ...changes };
      scheduleUpdate();
    },
    setHeaderHeight: (height: number) => {
      layout.setHeaderHeight(height);
      scheduleUpdate();
    },
    setRowHeight: (rowKey: string, height: number) => {
      layout.setRowHeight(rowKey, height);
      scheduleUpdate();
    },
    setAnchor: (nextAnchor: ScrollAnchor | null) => {
      anchor = nextAnchor;
      target.isReached = false;
      scheduleUpdate();
    },
    setScrollOffset: (nextOffset: number) => {
      scrollOffset = nextOffset;
      const distance = Math.abs(scrollOffset - target.offset);
      if (distance < 1) target.isReached = true;
      else if (target.isReached && distance > RELEASE_DISTANCE) anchor = null;
    },
    /** Scrolls a visible row out of the bottom `coveredHeight` points, as far as its top allows. */
    uncoverRow: (rowKey: string, coveredHeight: number) => {
      const row = findRowLayout(rowKey);
      const { viewportHeight } = metrics;
      if (!row || anchor !== null || row.offset > scrollOffset + viewportHeight) return;
      const offset = Math.min(row.offset, row.offset + row.length + coveredHeight - viewportHeight);
      if (offset > scrollOffset) scrollToOffset(offset);
    },
  };
}
