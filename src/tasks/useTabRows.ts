import { useDeferredValue, useState } from 'react';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useAppSelector } from '../store/hooks';
import { getSearchWords } from './search';
import { selectTasksTabSource, type TasksTabSource } from './selectors';
import { getTabRows, PAGE_TASK_COUNT } from './tabRows';
import { getOpenCount } from './taskOrder';

function hasOnlyAnytimeTasks({ order, tickedEntries }: TasksTabSource): boolean {
  if (order === null || tickedEntries.some(({ group }) => group !== 'anytime')) return false;
  const anytimeCount = order.groups.anytime.size;
  return anytimeCount + tickedEntries.length > 0 && anytimeCount === getOpenCount(order);
}

/** The rows of the Tasks tab, with the search, the paging and the Anytime toggle that shape them. */
export function useTabRows() {
  const source = useFocusedSelector(selectTasksTabSource);
  const hasScanned = useAppSelector(state => state.vault.lastScanAt !== null);
  const [query, setQuery] = useState('');
  const [maxTaskCount, setMaxTaskCount] = useState(PAGE_TASK_COUNT);
  const [anytimeState, setAnytimeState] = useState<'automatic' | 'expanded' | 'collapsed'>(
    'automatic',
  );

  const isAnytimeExpanded =
    anytimeState === 'automatic' ? hasOnlyAnytimeTasks(source) : anytimeState === 'expanded';
  // Once it is open it stays open, so that giving one task a date does not hide all the others.
  if (anytimeState === 'automatic' && isAnytimeExpanded && hasScanned) setAnytimeState('expanded');

  // The field shows each keystroke at once; the rows follow in a render that the next one interrupts.
  const searchWords = getSearchWords(useDeferredValue(query));
  const isSearching = searchWords.length > 0;
  const isAnytimeCollapsed = !isAnytimeExpanded && !isSearching;
  const { rows, hasMoreTasks } = getTabRows(source, {
    searchWords,
    isAnytimeCollapsed,
    maxTaskCount,
  });

  return {
    rows,
    query,
    isSearching,
    isAnytimeExpanded,
    todayCount: source.order?.groups.today.size ?? 0,
    anytimeCount: source.order?.groups.anytime.size ?? 0,
    changeQuery: (nextQuery: string) => {
      setQuery(nextQuery);
      setMaxTaskCount(PAGE_TASK_COUNT);
    },
    toggleAnytime: () => setAnytimeState(isAnytimeExpanded ? 'collapsed' : 'expanded'),
    loadMoreTasks: () => {
      if (hasMoreTasks) setMaxTaskCount(maxTaskCount + PAGE_TASK_COUNT);
    },
  };
}
