import type { RecentTicks } from '../taskRows/taskRowsSlice';
import type { Task, VaultFile } from '../vault/types';

export interface HeadingListRow {
  type: 'heading';
  key: string;
  text: string;
}

export interface TaskListRow {
  type: 'task';
  key: string;
  task: Task;
  /** Outermost first, hidden ones included. */
  ancestors: Task[];
  /** The number of ancestors that have a row. */
  depth: number;
  /** The task's parent, if that is completed and so has no row. */
  hiddenParent: Task | null;
}

export type ListRow = HeadingListRow | TaskListRow;

interface RowOptions {
  showCompleted: boolean;
  recentTicks: RecentTicks;
}

/** The file's visible tasks in order, each section under the nearest heading above it. */
export function buildListRows(
  { tasks, headings }: Pick<VaultFile, 'tasks' | 'headings'>,
  { showCompleted, recentTicks }: RowOptions,
): ListRow[] {
  const rows: ListRow[] = [];
  const addedTaskIds = new Set(Object.values(recentTicks).map(tick => tick.addedTaskId));
  const hiddenTasks = new Set<Task>();
  const lastTaskByDepth: Task[] = [];
  let headingCount = 0;

  function addHeadingAbove({ lineIndex }: Task) {
    const previousCount = headingCount;
    while ((headings[headingCount]?.lineIndex ?? Infinity) < lineIndex) headingCount += 1;
    const heading = headingCount > previousCount && headings[headingCount - 1];
    if (heading) rows.push({ type: 'heading', key: `heading-${headingCount}`, text: heading.text });
  }

  for (const task of tasks) {
    lastTaskByDepth[task.depth] = task;
    if (addedTaskIds.has(task.id)) continue;
    if (task.done && !showCompleted && !recentTicks[task.id]) {
      hiddenTasks.add(task);
      continue;
    }
    addHeadingAbove(task);
    const ancestors = lastTaskByDepth.slice(0, task.depth);
    const parent = ancestors.at(-1);
    rows.push({
      type: 'task',
      key: task.id,
      task,
      ancestors,
      depth: ancestors.filter(ancestor => !hiddenTasks.has(ancestor)).length,
      hiddenParent: parent && hiddenTasks.has(parent) ? parent : null,
    });
  }
  return rows;
}
