import type { PermissionGate } from './permission';

export interface ReminderList {
  id: string;
  title: string;
}

export interface Reminder {
  id: string;
  listId: string;
  title: string;
  notes: string | null;
  /** `YYYY-MM-DD`. */
  dueDate: string | null;
}

export interface ReminderStore extends PermissionGate {
  listReminderLists(): Promise<ReminderList[]>;
  listIncompleteReminders(): Promise<Reminder[]>;
  /** Rejects if any reminder could not be marked; an id that no longer exists is ignored. */
  completeReminders(reminderIds: string[]): Promise<void>;
}
