import type { CalendarEvent, CalendarStore, WritableCalendar } from '../../src/services/calendar';
import {
  assertPermissionGranted,
  createFakePermissionGate,
  type FakePermissionGate,
  type FakePermissionOptions,
} from './permission';

export const sampleCalendars: WritableCalendar[] = [
  { id: 'home', title: 'Home', sourceTitle: 'iCloud', color: '#1BADF8', isDefault: true },
  { id: 'family', title: 'Family', sourceTitle: 'iCloud', color: '#63DA38', isDefault: false },
  { id: 'work', title: 'Work', sourceTitle: 'Exchange', color: '#CC73E1', isDefault: false },
];

export interface FakeCalendarOptions {
  permission?: FakePermissionOptions;
  calendars?: WritableCalendar[];
  events?: CalendarEvent[];
}

export interface FakeCalendarStore extends CalendarStore, FakePermissionGate {
  getEvents(): CalendarEvent[];
  /** Simulates edits in the Calendar app. */
  setEvents(events: CalendarEvent[]): void;
  /** Also deletes the events of any calendar that is no longer present. */
  setCalendars(calendars: WritableCalendar[]): void;
}

export function createFakeCalendarStore(options: FakeCalendarOptions = {}): FakeCalendarStore {
  const gate = createFakePermissionGate(options.permission);
  let calendars = options.calendars ?? sampleCalendars;
  let events = options.events ?? [];
  let createdEventCount = 0;

  const hasCalendar = (calendarId: string) => calendars.some(({ id }) => id === calendarId);

  return {
    ...gate,
    async listCalendars() {
      await assertPermissionGranted(gate);
      return calendars;
    },
    async listEvents({ urlPrefix, startDate, endDate }) {
      await assertPermissionGranted(gate);
      return events.filter(
        ({ url, date }) => url.startsWith(urlPrefix) && date >= startDate && date <= endDate,
      );
    },
    async createEvents(drafts) {
      await assertPermissionGranted(gate);
      const invalidDraft = drafts.find(draft => !hasCalendar(draft.calendarId));
      if (invalidDraft) throw new Error(`Calendar ${invalidDraft.calendarId} does not exist`);
      const created = drafts.map(draft => ({ ...draft, id: `event-${++createdEventCount}` }));
      events = [...events, ...created];
      return created.map(event => event.id);
    },
    async deleteEvents(targets) {
      await assertPermissionGranted(gate);
      const urlsById = new Map(targets.map(({ id, url }) => [id, url]));
      const previousCount = events.length;
      events = events.filter(event => urlsById.get(event.id) !== event.url);
      return previousCount - events.length;
    },

    getEvents: () => events,
    setEvents(nextEvents) {
      events = nextEvents;
    },
    setCalendars(nextCalendars) {
      calendars = nextCalendars;
      events = events.filter(event => hasCalendar(event.calendarId));
    },
  };
}
