import { sizes, typography } from '../theme';
import type { ListRow } from './listRows';

/** Typical values at the default text size, for rows that have not been mounted yet. */
const ESTIMATES = { heading: 43, chips: 27, note: 70, charactersPerLine: 36 };

function estimateHeight(row: ListRow): number {
  if (row.type === 'heading') return ESTIMATES.heading;
  const { text, flag, dueDate, note } = row.task;
  const extraLineCount = Math.floor(text.length / ESTIMATES.charactersPerLine);
  const hasChips = flag !== 'none' || dueDate !== null || row.hiddenParent !== null;
  return (
    sizes.row +
    extraLineCount * typography.body.lineHeight +
    (hasChips ? ESTIMATES.chips : 0) +
    (note === '' ? 0 : ESTIMATES.note)
  );
}

/**
 * Row offsets from measured heights, or estimates until then. Without them a virtualized list can
 * reach a distant row only by mounting every row before it.
 */
export function createRowLayout() {
  const measuredHeights = new Map<string, number>();
  let headerHeight = 0;
  let cache: { rows: ArrayLike<ListRow>; offsets: number[] } | null = null;

  function getOffsets(rows: ArrayLike<ListRow>): number[] {
    if (cache?.rows !== rows) {
      let offset = 0;
      const rowEnds = Array.from(rows, row => {
        offset += measuredHeights.get(row.key) ?? estimateHeight(row);
        return offset;
      });
      cache = { rows, offsets: [0, ...rowEnds] };
    }
    return cache.offsets;
  }

  return {
    setHeaderHeight(height: number) {
      headerHeight = height;
    },
    setRowHeight(key: string, height: number) {
      if (measuredHeights.get(key) === height) return;
      measuredHeights.set(key, height);
      cache = null;
    },
    getItemLayout: (rows: ArrayLike<ListRow> | null | undefined, index: number) => {
      const [start = 0, end = start] = getOffsets(rows ?? []).slice(index, index + 2);
      return { index, offset: headerHeight + start, length: end - start };
    },
  };
}
