import type { PermissionGate } from './permission';

export interface WritableCalendar {
  id: string;
  title: string;
  /** The account's name, such as "iCloud". */
  sourceTitle: string;
  /** `#RRGGBB`. */
  color: string;
  isDefault: boolean;
}

export interface CalendarEventDraft {
  calendarId: string;
  title: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** Marks the event as Tickjot's and identifies its task. */
  url: string;
}

export interface CalendarEvent extends CalendarEventDraft {
  id: string;
}

export interface CalendarEventQuery {
  urlPrefix: string;
  /** Inclusive `YYYY-MM-DD` bounds, of any length. */
  startDate: string;
  endDate: string;
}

/** All-day events in the system calendar. Write-only access counts as `denied`. */
export interface CalendarStore extends PermissionGate {
  listCalendars(): Promise<WritableCalendar[]>;
  /** The events of all writable calendars whose URL starts with `urlPrefix`, each once. */
  listEvents(query: CalendarEventQuery): Promise<CalendarEvent[]>;
  /** Saves the events in one commit and resolves to their ids, in order. */
  createEvents(drafts: CalendarEventDraft[]): Promise<string[]>;
  /** Deletes each event that still has the given URL, and resolves to the number deleted. */
  deleteEvents(events: Pick<CalendarEvent, 'id' | 'url'>[]): Promise<number>;
}
