import { getSortKey } from '../lists/sortNaturally';
import type { TaskFlag } from '../markdown';
import { foldText } from '../utils/foldText';
import type { Task, VaultFile } from '../vault/types';

export const TASK_GROUPS = ['today', 'needsYou', 'comingUp', 'anytime'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** An open task with what the Tasks tab and the widget need to order, search and label it. */
export interface TaskEntry {
  task: Task;
  fileTitle: string;
  group: TaskGroup;
  sortKey: string;
  /** The folded text, note and file title. */
  searchText: string;
}

/** The flags that ask for the user's attention, in display order. */
const ATTENTION_FLAGS: readonly TaskFlag[] = [
  'needsInput',
  'readyForReview',
  'failed',
  'important',
];
/** Sorts after every digit, and so after every flag index and date. */
const ABSENT_KEY_PART = '~';
const LINE_INDEX_WIDTH = 8;

function getTaskGroup({ dueDate, flag }: Task, currentDate: string): TaskGroup {
  if (dueDate !== null && dueDate <= currentDate) return 'today';
  if (ATTENTION_FLAGS.includes(flag)) return 'needsYou';
  return dueDate === null ? 'anytime' : 'comingUp';
}

/**
 * Returns the function that creates entries for tasks of `file`. Inside a group, entries sort by
 * attention flag, due date, file title and line.
 */
export function createEntryFactory(file: VaultFile, currentDate: string) {
  const fileKey = `${getSortKey(file.title)}\0${file.id}\0`;
  return (task: Task): TaskEntry => {
    const flagIndex = ATTENTION_FLAGS.indexOf(task.flag);
    const keyParts = [
      flagIndex === -1 ? ABSENT_KEY_PART : flagIndex,
      task.dueDate ?? ABSENT_KEY_PART,
      fileKey,
      String(task.lineIndex).padStart(LINE_INDEX_WIDTH, '0'),
    ];
    return {
      task,
      fileTitle: file.title,
      group: getTaskGroup(task, currentDate),
      sortKey: keyParts.join(''),
      searchText: foldText(`${task.text}\n${task.note}\n${file.title}`),
    };
  };
}
