import { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { OpenSettingsButton } from '../components/OpenSettingsButton';
import { ReminderPicker } from '../components/reminders/ReminderPicker';
import { ScreenTitle } from '../components/ScreenTitle';
import { usePermittedData } from '../hooks/usePermittedData';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import { loadSections } from '../reminders/reminderSections';
import { useServices } from '../services/ServicesContext';

export function RemindersImportScreen() {
  const { state, reload } = usePermittedData(useServices().reminders, loadSections);
  const contentStyle = useScrollContentStyle();
  if (state.status === 'ready' && state.data.length > 0) {
    return <ReminderPicker sections={state.data} />;
  }

  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <ScreenTitle title="Reminders" />
      {state.status === 'loading' && <EmptyState title="Getting your reminders…" />}
      {state.status === 'denied' && (
        <EmptyState
          icon="lock"
          title="Reminders access is off"
          message="Allow Tickjot to see your reminders, then pick the ones to bring in."
        >
          <OpenSettingsButton />
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="warning"
          tone="amber"
          title="Reminders didn’t load"
          message="Nothing has been changed."
        >
          <Button label="Try again" hint="Loads your reminders again" onPress={reload} />
        </EmptyState>
      )}
      {state.status === 'ready' && (
        <EmptyState
          icon="bell"
          title="No open reminders"
          message="New reminders will show up here, ready to bring into your notes."
        >
          <Button
            variant="tonal"
            label="Check again"
            hint="Loads your reminders again"
            onPress={reload}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}
