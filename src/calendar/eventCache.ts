import { parseTaskUrl, TASK_URL_PREFIX } from '../navigation/taskLinks';
import type { CalendarEvent, CalendarStore } from '../services/calendar';
import { forEachInSlices } from '../utils/forEachInSlices';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { createEventUrl, parseEventUrl } from './eventUrls';
import type { DateRange } from './eventYears';
import type { EventPlan, MirrorEvent } from './planEvents';

/** The number of events in one EventKit commit. */
const BATCH_SIZE = 250;

/** The mirror's events, by file, as listed and as written through the cache since. */
export interface EventCache {
  /** Adds the events in `dateRanges`, which must not have been listed before. */
  listEvents(dateRanges: DateRange[]): Promise<void>;
  getFileIds(): Iterable<string>;
  getEvents(fileIds: Iterable<string>): Iterable<MirrorEvent>;
  findOwnEvents(): Promise<MirrorEvent[]>;
  /** Resolves to false if an event to delete was not found, so its id may have been reassigned. */
  applyPlan(plan: EventPlan): Promise<boolean>;
}

export function createEventCache(calendar: CalendarStore, ownInstallationId: string): EventCache {
  const eventsByFileId = new Map<string, Set<MirrorEvent>>();

  function addEvent({ id, url, calendarId, date }: CalendarEvent) {
    const { taskUrl, installationId } = parseEventUrl(url);
    const fileId = parseTaskUrl(taskUrl)?.fileId;
    if (fileId === undefined || installationId === undefined) return;
    const isOwn = installationId === ownInstallationId;
    const events = eventsByFileId.get(fileId) ?? new Set();
    eventsByFileId.set(fileId, events.add({ id, url, calendarId, date, fileId, taskUrl, isOwn }));
  }

  function* getEvents(fileIds: Iterable<string>) {
    for (const fileId of fileIds) yield* eventsByFileId.get(fileId) ?? [];
  }

  return {
    async listEvents(dateRanges) {
      for (const dateRange of dateRanges) {
        const events = await calendar.listEvents({ urlPrefix: TASK_URL_PREFIX, ...dateRange });
        await forEachInSlices(events, addEvent);
      }
    },
    getFileIds: () => eventsByFileId.keys(),
    getEvents,
    async findOwnEvents() {
      const ownEvents: MirrorEvent[] = [];
      await forEachInSlices(getEvents(eventsByFileId.keys()), event => {
        if (event.isOwn) ownEvents.push(event);
      });
      return ownEvents;
    },
    async applyPlan({ eventsToCreate, eventsToDelete }) {
      // Creating first means that a failure never leaves a task without an event.
      for (const batch of splitIntoBatches(eventsToCreate, BATCH_SIZE)) {
        const drafts = batch.map(({ taskUrl, ...event }) => ({
          ...event,
          url: createEventUrl(taskUrl, ownInstallationId),
        }));
        const ids = await calendar.createEvents(drafts);
        drafts.forEach((draft, index) => addEvent({ ...draft, id: ids[index] ?? '' }));
      }
      let deletedCount = 0;
      for (const events of splitIntoBatches(eventsToDelete, BATCH_SIZE)) {
        deletedCount += await calendar.deleteEvents(events.map(({ id, url }) => ({ id, url })));
        for (const event of events) eventsByFileId.get(event.fileId)?.delete(event);
      }
      return deletedCount === eventsToDelete.length;
    },
  };
}
