import { getPlainText } from '../markdown';
import { createTaskUrl } from '../navigation/taskLinks';
import type { CalendarEvent, CalendarEventDraft } from '../services/calendar';
import type { RootState } from '../store';
import { getSkipReason, isFileListed } from '../vault/fileFilter';
import { isInsideAnyDirectory } from '../vault/paths';
import { selectFile } from '../vault/selectors';
import type { Task } from '../vault/types';

/** Foundation's Gregorian calendar lacks some earlier dates, and one would fail its whole batch. */
const MIN_EVENT_DATE = '1583-01-01';

type DatedTask = Task & { dueDate: string };

export interface EventPlan {
  eventsToCreate: CalendarEventDraft[];
  eventsToDelete: CalendarEvent[];
}

function isMirrored(task: Task): task is DatedTask {
  return !task.done && task.dueDate !== null && task.dueDate >= MIN_EVENT_DATE;
}

/** The tasks of a file that need an event. Null while its content on disk is unknown. */
export function selectMirroredTasks(state: RootState, fileId: string): DatedTask[] | null {
  const { filterMode } = state.settings;
  const file = selectFile(state, fileId);
  if (!file) return isInsideAnyDirectory(fileId, state.vault.unreadableDirectoryPaths) ? null : [];
  const isPredicted = file.stat === null;
  if (isPredicted || file.status !== 'ready' || getSkipReason(file, filterMode)) return null;
  return isFileListed(file, filterMode) ? file.tasks.filter(isMirrored) : [];
}

/**
 * The writes that leave exactly one of `events` for each of `tasks`. Titles are not compared: the
 * URL changes with the task's text, and a calendar server may shorten a title.
 */
export function planEvents(
  tasks: DatedTask[],
  events: Iterable<CalendarEvent>,
  calendarId: string,
): EventPlan {
  const unmatchedTasks = new Map(tasks.map(task => [createTaskUrl(task), task]));
  const eventsToDelete: CalendarEvent[] = [];
  for (const event of events) {
    const isCurrent =
      event.calendarId === calendarId && unmatchedTasks.get(event.url)?.dueDate === event.date;
    if (isCurrent) unmatchedTasks.delete(event.url);
    else eventsToDelete.push(event);
  }
  const eventsToCreate = [...unmatchedTasks].map(([url, { text, dueDate }]) => ({
    calendarId,
    title: getPlainText(text) || text,
    date: dueDate,
    url,
  }));
  return { eventsToCreate, eventsToDelete };
}
