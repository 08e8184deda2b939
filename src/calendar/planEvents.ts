import { getPlainText } from '../markdown';
import { createTaskUrl } from '../navigation/taskLinks';
import type { CalendarEvent, CalendarEventDraft } from '../services/calendar';
import type { RootState } from '../store';
import { forEachInSlices } from '../utils/forEachInSlices';
import { getSkipReason, isFileListed } from '../vault/fileFilter';
import { isInsideAnyDirectory } from '../vault/paths';
import { selectFile } from '../vault/selectors';
import type { Task } from '../vault/types';

/** Foundation's Gregorian calendar lacks some earlier dates, and one would fail its whole batch. */
const MIN_EVENT_DATE = '1583-01-01';

export type DatedTask = Task & { dueDate: string };

/** An event that some installation of the app created. */
export interface MirrorEvent extends Omit<CalendarEvent, 'title'> {
  fileId: string;
  taskUrl: string;
  /** This installation created it. */
  isOwn: boolean;
}

export interface EventPlan {
  eventsToCreate: (Omit<CalendarEventDraft, 'url'> & { taskUrl: string })[];
  eventsToDelete: MirrorEvent[];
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
 * URL changes with the task's text, and a calendar server may shorten a title. The event of
 * another installation is only ever replaced by an equal one, so that a reinstall doubles none.
 */
export async function planEvents(
  tasks: DatedTask[],
  events: Iterable<MirrorEvent>,
  calendarId: string,
): Promise<EventPlan> {
  const tasksByUrl = new Map<string, DatedTask>();
  await forEachInSlices(tasks, task => tasksByUrl.set(createTaskUrl(task), task));

  const plan: EventPlan = { eventsToCreate: [], eventsToDelete: [] };
  const mirroredUrls = new Set<string>();
  await forEachInSlices(events, event => {
    const { taskUrl, date, isOwn } = event;
    const isCurrent = event.calendarId === calendarId && tasksByUrl.get(taskUrl)?.dueDate === date;
    if (isOwn && isCurrent && !mirroredUrls.has(taskUrl)) mirroredUrls.add(taskUrl);
    else if (isOwn || isCurrent) plan.eventsToDelete.push(event);
  });
  await forEachInSlices(tasksByUrl, ([taskUrl, { text, dueDate }]) => {
    if (mirroredUrls.has(taskUrl)) return;
    const title = getPlainText(text) || text;
    plan.eventsToCreate.push({ calendarId, title, date: dueDate, taskUrl });
  });
  return plan;
}
