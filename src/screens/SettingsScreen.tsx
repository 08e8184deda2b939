import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CalendarSettingsRows } from '../components/calendar/CalendarSettingsRows';
import { Card } from '../components/Card';
import { PressableRow } from '../components/Row';
import { SectionFootnote, SectionLabel } from '../components/SectionLabel';
import { FileSettingRow } from '../components/settings/FileSettingRow';
import { GeneralSettingsCard } from '../components/settings/GeneralSettingsCard';
import { SwitchRow } from '../components/SwitchRow';
import { TabScreen, TabScreenTitle } from '../components/TabScreen';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { settingsChanged } from '../store/settingsSlice';
import { spacing } from '../theme';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { device } = useServices();
  const dictationEnabled = useAppSelector(state => state.settings.dictationEnabled);
  const contentStyle = useScrollContentStyle();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);

  return (
    <TabScreen>
      <ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
        <TabScreenTitle title="Settings" />
        <GeneralSettingsCard />

        <SectionLabel>Capture</SectionLabel>
        <Card>
          <SwitchRow
            icon="mic"
            title="Dictation"
            hint="Shows the microphone buttons"
            isOn={dictationEnabled}
            onChange={isOn => dispatch(settingsChanged({ dictationEnabled: isOn }))}
          />
          <FileSettingRow setting="captureFileId" />
          <FileSettingRow setting="remindersFileId" />
          <PressableRow
            icon="listTodo"
            title="Import reminders"
            hint="Brings reminders into a note"
            onPress={() => navigation.navigate('RemindersImport')}
          />
        </Card>

        <SectionLabel>Calendar and widget</SectionLabel>
        <Card>
          <CalendarSettingsRows />
          <FileSettingRow setting="widgetFileId" />
        </Card>

        <SectionLabel>About</SectionLabel>
        <Card>
          <PressableRow
            icon="message"
            title="Feedback"
            hint="Writes to the makers of Tickjot"
            onPress={() => navigation.navigate('Feedback')}
          />
        </Card>
        <SectionFootnote style={styles.version}>Tickjot {device.getAppVersion()}</SectionFootnote>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: spacing.xl, textAlign: 'center' } });
