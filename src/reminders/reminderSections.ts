import { predictTaskText } from '../capture/externalText';
import type { TaskDraft } from '../markdown';
import type { Reminder, ReminderList, ReminderStore } from '../services/reminders';
import type { Task } from '../vault/types';
import { createReminderDraft } from './createReminderDraft';

export interface ReminderItem {
  id: string;
  draft: TaskDraft;
  /** Equal to the key of the task that `draft` becomes. */
  matchKey: string;
}

export interface ReminderSection extends ReminderList {
  data: ReminderItem[];
}

function createMatchKey(text: string, dueDate: string | null): string {
  return `${dueDate ?? ''}/${text.normalize('NFC')}`;
}

/** The `matchKey` values that count as imported into a file with these tasks. */
export function getImportedKeys(tasks: readonly Task[]): Set<string> {
  return new Set(
    tasks.filter(task => !task.done).map(({ text, dueDate }) => createMatchKey(text, dueDate)),
  );
}

function createItem(reminder: Reminder): ReminderItem {
  const draft = createReminderDraft(reminder);
  const matchKey = createMatchKey(predictTaskText(draft), reminder.dueDate);
  return { id: reminder.id, draft, matchKey };
}

/** Earliest first, and undated last. */
function compareDueDates({ dueDate: first }: Reminder, { dueDate: second }: Reminder): number {
  if (first === second) return 0;
  return first === null || (second !== null && first > second) ? 1 : -1;
}

/** One section for each list that has reminders. */
export async function loadSections(store: ReminderStore): Promise<ReminderSection[]> {
  const [lists, reminders] = await Promise.all([
    store.listReminderLists(),
    store.listIncompleteReminders(),
  ]);
  const itemsByListId = new Map(lists.map(({ id }) => [id, [] as ReminderItem[]]));
  for (const reminder of [...reminders].sort(compareDueDates)) {
    itemsByListId.get(reminder.listId)?.push(createItem(reminder));
  }
  return lists
    .map(list => ({ ...list, data: itemsByListId.get(list.id) ?? [] }))
    .filter(section => section.data.length > 0);
}
