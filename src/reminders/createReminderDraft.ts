import { escapeFields, splitExternalText } from '../capture/externalText';
import type { TaskDraft } from '../markdown';
import type { Reminder } from '../services/reminders';

const UNTITLED_TEXT = 'Untitled reminder';

/**
 * The first non-blank line of the title and notes becomes the task's text, and the rest its note.
 * Task syntax in that line is escaped, because it means nothing in Reminders, and because the
 * reminder's own due date would overwrite a date there.
 */
export function createReminderDraft({ title, notes, dueDate }: Reminder): TaskDraft {
  const draft = splitExternalText(`${title}\n${notes ?? ''}`) ?? { text: UNTITLED_TEXT };
  return { ...draft, text: escapeFields(draft.text), dueDate };
}
