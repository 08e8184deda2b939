import { ScrollView } from 'react-native';
import { useCalendars } from '../calendar/useCalendars';
import { CalendarDot } from '../components/calendar/CalendarDot';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { PermittedDataStatus } from '../components/PermittedDataStatus';
import { ChoiceRow } from '../components/Row';
import { SectionFootnote } from '../components/SectionLabel';
import { SheetHeader } from '../components/SheetHeader';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { settingsChanged } from '../store/settingsSlice';

export function CalendarPickerScreen({ navigation }: ScreenProps<'CalendarPicker'>) {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(({ settings }) => settings.calendarId);
  const { state, reload } = useCalendars();
  const contentStyle = useScrollContentStyle();

  function chooseCalendar(calendarId: string) {
    dispatch(settingsChanged({ calendarId }));
    navigation.goBack();
  }

  return (
    <>
      <SheetHeader title="Calendar" subtitle="Where your dated tasks appear" />
      <ScrollView contentContainerStyle={contentStyle}>
        {state.status !== 'ready' && (
          <PermittedDataStatus
            status={state.status}
            subject="calendars"
            deniedTitle="Calendar access is off"
            deniedMessage="Give Tickjot Full Access to Calendars."
            onRetry={reload}
          />
        )}
        {state.status === 'ready' && state.data.length === 0 && (
          <EmptyState
            icon="calendarOff"
            title="No calendar to add to"
            message="Make one in the Calendar app, then come back here."
          />
        )}
        {state.status === 'ready' && state.data.length > 0 && (
          <>
            <Card>
              {state.data.map(({ id, title, sourceTitle, color }) => (
                <ChoiceRow
                  key={id}
                  leading={<CalendarDot color={color} />}
                  title={title}
                  subtitle={sourceTitle || undefined}
                  hint="Moves Tickjot’s events to this calendar"
                  isSelected={id === selectedId}
                  onPress={() => chooseCalendar(id)}
                />
              ))}
            </Card>
            <SectionFootnote>
              Tickjot changes only the events it made. Anyone who shares the calendar can see them.
            </SectionFootnote>
          </>
        )}
      </ScrollView>
    </>
  );
}
