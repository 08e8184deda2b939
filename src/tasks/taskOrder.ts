import BTree, { simpleComparator } from 'sorted-btree';
import type { FilterMode } from '../store/settingsSlice';
import { yieldToEventLoop } from '../utils/forEachInSlices';
import { isFileListed } from '../vault/fileFilter';
import { diffFileIndexes, EMPTY_FILE_INDEX, type FileIndex } from '../vault/fileIndex';
import type { Task, VaultFile } from '../vault/types';
import { createEntryFactory, TASK_GROUPS, type TaskEntry, type TaskGroup } from './taskEntry';

/** The number of entries that are added or removed between two yields to the event loop. */
const SLICE_ENTRY_COUNT = 300;

type EntryTree = BTree<string, TaskEntry>;

export interface TaskOrderInput {
  index: FileIndex;
  filterMode: FilterMode;
  currentDate: string;
}

/** Every open task of the listed files, once, in display order. A published order never changes. */
export interface TaskOrder extends TaskOrderInput {
  /** Keyed by `sortKey`. A clone shares its nodes, so an update copies only what it changes. */
  groups: Record<TaskGroup, EntryTree>;
}

function createGroups(createTree: (group: TaskGroup) => EntryTree): TaskOrder['groups'] {
  const pairs = TASK_GROUPS.map(group => [group, createTree(group)]);
  return Object.fromEntries(pairs) as TaskOrder['groups'];
}

function getOpenTasks(file: VaultFile | undefined, filterMode: FilterMode): Task[] {
  return file && isFileListed(file, filterMode) ? file.tasks.filter(task => !task.done) : [];
}

/** The entries of `file` that `otherFile`, another version of the same file, does not have. */
function* getExclusiveEntries(
  file: VaultFile | undefined,
  otherFile: VaultFile | undefined,
  { filterMode, currentDate }: TaskOrderInput,
): Generator<TaskEntry> {
  const tasks = getOpenTasks(file, filterMode);
  if (!file || tasks.length === 0) return;
  const createEntry = createEntryFactory(file, currentDate);
  // Unchanged tasks keep their identity, but a new title changes every entry.
  const sharedTasks = new Set(
    otherFile?.title === file.title ? getOpenTasks(otherFile, filterMode) : [],
  );
  for (const task of tasks) if (!sharedTasks.has(task)) yield createEntry(task);
}

/**
 * Returns the order for `input`, visiting only the files that differ from `previousOrder`. Another
 * filter mode or date rebuilds it. A change of less than one slice waits for no timer.
 */
export async function updateTaskOrder(
  previousOrder: TaskOrder | null,
  input: TaskOrderInput,
): Promise<TaskOrder> {
  const isReusable =
    previousOrder?.filterMode === input.filterMode &&
    previousOrder.currentDate === input.currentDate;
  const baseOrder = isReusable ? previousOrder : null;
  if (baseOrder?.index === input.index) return baseOrder;

  const groups = createGroups(
    group => baseOrder?.groups[group].clone() ?? new BTree<string, TaskEntry>([], simpleComparator),
  );
  const differences = diffFileIndexes(baseOrder?.index ?? EMPTY_FILE_INDEX, input.index);
  let entryCount = 0;
  for (const { previousFile, file } of differences) {
    for (const entry of getExclusiveEntries(previousFile, file, input)) {
      groups[entry.group].delete(entry.sortKey);
      if (++entryCount % SLICE_ENTRY_COUNT === 0) await yieldToEventLoop();
    }
    for (const entry of getExclusiveEntries(file, previousFile, input)) {
      groups[entry.group].set(entry.sortKey, entry);
      if (++entryCount % SLICE_ENTRY_COUNT === 0) await yieldToEventLoop();
    }
  }
  return { ...input, groups };
}

export function getOpenCount({ groups }: TaskOrder): number {
  return TASK_GROUPS.reduce((count, group) => count + groups[group].size, 0);
}

export function getFirstEntries(order: TaskOrder, group: TaskGroup, maxCount: number): TaskEntry[] {
  // `toArray` returns one pair more than its limit.
  const pairs = order.groups[group].toArray(maxCount).slice(0, maxCount);
  return pairs.map(([, entry]) => entry);
}
