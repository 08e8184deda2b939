import { parseTaskUrl, TASK_URL_PREFIX } from '../navigation/taskLinks';
import type { CalendarEvent, CalendarStore } from '../services/calendar';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import type { DateRange } from './eventYears';
import type { EventPlan } from './planEvents';

/** The number of events in one EventKit commit. */
const BATCH_SIZE = 250;

/** The mirror's events, by file, as listed and as written through the cache since. */
export interface EventCache {
  /** Adds the events in `dateRanges`, which must not have been listed before. */
  listEvents(dateRanges: DateRange[]): Promise<void>;
  getFileIds(): string[];
  getEvents(fileId: string): CalendarEvent[];
  getAllEvents(): CalendarEvent[];
  /** Resolves to false if an event to delete was not found, so its id may have been reassigned. */
  applyPlan(plan: EventPlan): Promise<boolean>;
}

export function createEventCache(calendar: CalendarStore): EventCache {
  const eventsByFileId = new Map<string, Set<CalendarEvent>>();

  function addEvent(event: CalendarEvent) {
    const link = parseTaskUrl(event.url);
    // The mirror's links always name a task, so any other event is the user's own.
    if (!link?.taskId) return;
    eventsByFileId.set(link.fileId, (eventsByFileId.get(link.fileId) ?? new Set()).add(event));
  }

  function removeEvent(event: CalendarEvent) {
    const link = parseTaskUrl(event.url);
    if (link) eventsByFileId.get(link.fileId)?.delete(event);
  }

  return {
    async listEvents(dateRanges) {
      for (const dateRange of dateRanges) {
        const events = await calendar.listEvents({ urlPrefix: TASK_URL_PREFIX, ...dateRange });
        events.forEach(addEvent);
      }
    },
    getFileIds: () => [...eventsByFileId.keys()],
    getEvents: fileId => [...(eventsByFileId.get(fileId) ?? [])],
    getAllEvents: () => [...eventsByFileId.values()].flatMap(events => [...events]),
    async applyPlan({ eventsToCreate, eventsToDelete }) {
      // Creating first means that a failure never leaves a task without an event.
      for (const drafts of splitIntoBatches(eventsToCreate, BATCH_SIZE)) {
        const ids = await calendar.createEvents(drafts);
        drafts.forEach((draft, index) => addEvent({ ...draft, id: ids[index] ?? '' }));
      }
      let deletedCount = 0;
      for (const events of splitIntoBatches(eventsToDelete, BATCH_SIZE)) {
        deletedCount += await calendar.deleteEvents(events.map(({ id, url }) => ({ id, url })));
        events.forEach(removeEvent);
      }
      return deletedCount === eventsToDelete.length;
    },
  };
}
