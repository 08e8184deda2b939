import { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PermittedDataStatus } from '../components/PermittedDataStatus';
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
      {state.status !== 'ready' && (
        <PermittedDataStatus
          status={state.status}
          subject="reminders"
          deniedTitle="Reminders access is off"
          deniedMessage="Allow Tickjot to see your reminders, then pick the ones to bring in."
          onRetry={reload}
        />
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
