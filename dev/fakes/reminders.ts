import type { Reminder, ReminderList, ReminderStore } from '../../src/services/reminders';
import {
  assertPermissionGranted,
  createFakePermissionGate,
  type FakePermissionGate,
  type FakePermissionOptions,
} from './permission';

const sampleReminderLists: ReminderList[] = [
  { id: 'personal', title: 'Personal' },
  { id: 'groceries', title: 'Groceries' },
  { id: 'work', title: 'Work' },
];

export const sampleReminders: Reminder[] = [
  {
    id: 'library',
    listId: 'personal',
    title: 'Renew the library books',
    notes: null,
    dueDate: '2027-01-14',
  },
  {
    id: 'meter',
    listId: 'personal',
    title: 'Send the meter reading',
    notes: null,
    dueDate: '2027-02-01',
  },
  { id: 'pump', listId: 'personal', title: 'Find the bike pump', notes: null, dueDate: null },
  { id: 'lemons', listId: 'groceries', title: 'Lemons', notes: null, dueDate: null },
  {
    id: 'expenses',
    listId: 'work',
    title: 'Submit travel expenses',
    notes: 'The train tickets are in the blue folder.',
    dueDate: null,
  },
];

export interface FakeReminderOptions {
  permission?: FakePermissionOptions;
  lists?: ReminderList[];
  reminders?: Reminder[];
}

export interface FakeReminderStore extends ReminderStore, FakePermissionGate {
  getCompletedIds(): string[];
  /** Simulates edits in the Reminders app. */
  setReminders(reminders: Reminder[]): void;
}

export function createFakeReminderStore(options: FakeReminderOptions = {}): FakeReminderStore {
  const gate = createFakePermissionGate(options.permission);
  const completedIds = new Set<string>();
  let reminders = options.reminders ?? sampleReminders;

  return {
    ...gate,
    async listReminderLists() {
      await assertPermissionGranted(gate);
      return options.lists ?? sampleReminderLists;
    },
    async listIncompleteReminders() {
      await assertPermissionGranted(gate);
      return reminders.filter(({ id }) => !completedIds.has(id));
    },
    async completeReminders(reminderIds) {
      await assertPermissionGranted(gate);
      for (const { id } of reminders) if (reminderIds.includes(id)) completedIds.add(id);
    },

    getCompletedIds: () => [...completedIds],
    setReminders(nextReminders) {
      reminders = nextReminders;
    },
  };
}
