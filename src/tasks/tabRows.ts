import { findMatchingEntries, getAllEntries } from './search';
import type { TasksTabSource } from './selectors';
import { TASK_GROUPS, type TaskEntry, type TaskGroup } from './taskEntry';
import { getFirstEntries } from './taskOrder';

/** The number of tasks that the list holds at first, and gains whenever its end comes into view. */
export const PAGE_TASK_COUNT = 100;

export type TabRow =
  | { kind: 'heading'; key: string; group: TaskGroup }
  | { kind: 'task'; key: string; entry: TaskEntry; isFirst: boolean; isLast: boolean };

export interface TabRowOptions {
  /** From `getSearchWords`. A task must contain all of them. */
  searchWords: string[];
  /** The group keeps its heading. */
  isAnytimeCollapsed: boolean;
  maxTaskCount: number;
}

function getGroupEntries(
  { order, tickedEntries }: TasksTabSource,
  group: TaskGroup,
  words: string[],
  maxCount: number,
): TaskEntry[] {
  if (order === null) return [];
  const candidateCount = maxCount + tickedEntries.length;
  const openEntries =
    words.length === 0
      ? getFirstEntries(order, group, candidateCount)
      : findMatchingEntries(getAllEntries(order, group), words, candidateCount);
  // A repeating task's next occurrence has the ticked row's id, and appears once that row has left.
  const tickedIds = new Set(tickedEntries.map(({ task }) => task.id));
  return [
    ...findMatchingEntries(tickedEntries, words).filter(entry => entry.group === group),
    ...openEntries.filter(({ task }) => !tickedIds.has(task.id)),
  ].sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** Without a search, the cost follows `maxTaskCount` and not the vault. */
export function getTabRows(
  source: TasksTabSource,
  { searchWords, isAnytimeCollapsed, maxTaskCount }: TabRowOptions,
): { rows: TabRow[]; hasMoreTasks: boolean } {
  const rows: TabRow[] = [];
  let remainingCount = maxTaskCount;
  for (const group of TASK_GROUPS) {
    // One entry beyond the limit reveals whether the group continues.
    const entries = getGroupEntries(source, group, searchWords, remainingCount + 1);
    if (entries.length === 0) continue;
    rows.push({ kind: 'heading', key: group, group });
    if (group === 'anytime' && isAnytimeCollapsed) continue;
    entries.slice(0, remainingCount).forEach((entry, index) => {
      const isLast = index === entries.length - 1;
      rows.push({ kind: 'task', key: entry.task.id, entry, isFirst: index === 0, isLast });
    });
    remainingCount -= entries.length;
    if (remainingCount < 0) return { rows, hasMoreTasks: true };
  }
  return { rows, hasMoreTasks: false };
}
