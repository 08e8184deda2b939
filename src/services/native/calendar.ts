import { requireNativeModule } from 'expo';
import type { CalendarEvent, CalendarStore } from '../calendar';

interface CalendarModule extends Omit<CalendarStore, 'listEvents'> {
  listEvents(urlPrefix: string, startDate: string, endDate: string): Promise<CalendarEvent[]>;
}

export function createCalendarStore(): CalendarStore {
  const native = requireNativeModule<CalendarModule>('TickjotCalendar');
  return {
    getPermission: () => native.getPermission(),
    requestPermission: () => native.requestPermission(),
    listCalendars: () => native.listCalendars(),
    listEvents: ({ urlPrefix, startDate, endDate }) =>
      native.listEvents(urlPrefix, startDate, endDate),
    createEvents: drafts => native.createEvents(drafts),
    deleteEvents: events => native.deleteEvents(events),
  };
}
