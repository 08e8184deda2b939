import type { WritableCalendar } from '../services/calendar';
import type { AppThunk } from '../store';
import { settingsChanged } from '../store/settingsSlice';
import { toastShown } from '../store/toastSlice';

const DISABLED_MESSAGES = {
  denied: 'Show in calendar is off: Tickjot needs full access to your calendar.',
  calendarMissing: 'Show in calendar is off: the calendar you chose is gone.',
  noCalendars: 'There’s no calendar to add events to. Make one in the Calendar app.',
  failed: 'Your calendars couldn’t be opened. Try again.',
};

export type DisabledReason = keyof typeof DISABLED_MESSAGES;

/** Turns the mirror off and tells the user why. */
export function disableMirror(reason: DisabledReason): AppThunk<DisabledReason> {
  return dispatch => {
    dispatch(settingsChanged({ calendarMirror: false }));
    dispatch(toastShown({ message: DISABLED_MESSAGES[reason], kind: 'error' }));
    return reason;
  };
}

function chooseCalendar(calendars: WritableCalendar[], preferredId: string | null) {
  return (
    calendars.find(({ id }) => id === preferredId) ??
    calendars.find(({ isDefault }) => isDefault) ??
    calendars[0]
  );
}

/** Asks for permission, then turns the mirror on with the last chosen or the default calendar. */
export function enableMirror(): AppThunk<Promise<'enabled' | DisabledReason>> {
  return async (dispatch, getState, { services: { calendar } }) => {
    let calendars: WritableCalendar[];
    try {
      const permission = await calendar.requestPermission();
      if (permission !== 'granted') return dispatch(disableMirror('denied'));
      calendars = await calendar.listCalendars();
    } catch {
      return dispatch(disableMirror('failed'));
    }
    const target = chooseCalendar(calendars, getState().settings.calendarId);
    if (!target) return dispatch(disableMirror('noCalendars'));
    dispatch(settingsChanged({ calendarMirror: true, calendarId: target.id }));
    return 'enabled';
  };
}
