import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { enableMirror } from '../../calendar/mirrorSettings';
import { useCalendars } from '../../calendar/useCalendars';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { useTheme } from '../../theme';
import { PressableRow } from '../Row';
import { SwitchRow } from '../SwitchRow';
import { CalendarDot } from './CalendarDot';

function TargetCalendarRow({ calendarId }: { calendarId: string | null }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { state } = useCalendars();
  const calendar =
    state.status === 'ready' ? state.data.find(({ id }) => id === calendarId) : undefined;
  return (
    <PressableRow
      leading={<CalendarDot color={calendar?.color ?? colors.controlBackground} />}
      title="Calendar"
      value={calendar?.title}
      hint="Chooses the calendar for your dated tasks"
      onPress={() => navigation.navigate('CalendarPicker')}
    />
  );
}

/** The calendar mirror's rows of a Settings card. */
export function CalendarSettingsRows() {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const isEnabled = useAppSelector(state => state.settings.calendarMirror);
  const calendarId = useAppSelector(state => state.settings.calendarId);
  const [isDenied, setIsDenied] = useState(false);

  async function setEnabled(shouldEnable: boolean) {
    if (shouldEnable) setIsDenied((await dispatch(enableMirror())) === 'denied');
    else dispatch(settingsChanged({ calendarMirror: false }));
  }

  return (
    <>
      <SwitchRow
        icon="calendar"
        title="Show in calendar"
        hint="Gives each open task with a date an all-day event"
        isOn={isEnabled}
        onChange={isOn => void setEnabled(isOn)}
      />
      {isEnabled && <TargetCalendarRow calendarId={calendarId} />}
      {isDenied && (
        <PressableRow
          icon="lock"
          title="Allow calendar access"
          subtitle="Choose Full Access in iPhone Settings"
          hint="Opens Tickjot’s permissions"
          onPress={() => void links.openSystemSettings()}
        />
      )}
    </>
  );
}
