import { usePermittedData } from '../hooks/usePermittedData';
import type { CalendarStore } from '../services/calendar';
import { useServices } from '../services/ServicesContext';

const listCalendars = (store: CalendarStore) => store.listCalendars();

/** The writable calendars. Asks for permission if it is undetermined. */
export function useCalendars() {
  return usePermittedData(useServices().calendar, listCalendars);
}
