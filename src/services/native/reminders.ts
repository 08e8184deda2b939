import { requireNativeModule } from 'expo';
import type { ReminderStore } from '../reminders';

export function createReminderStore(): ReminderStore {
  const native = requireNativeModule<ReminderStore>('TickjotReminders');
  return {
    getPermission: () => native.getPermission(),
    requestPermission: () => native.requestPermission(),
    listReminderLists: () => native.listReminderLists(),
    listIncompleteReminders: () => native.listIncompleteReminders(),
    completeReminders: reminderIds => native.completeReminders(reminderIds),
  };
}
