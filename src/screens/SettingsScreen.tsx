import { ScrollView } from 'react-native';
import { TabScreen, TabScreenTitle } from '../components/TabScreen';
import { useScrollContentStyle } from '../hooks/useScreenInsets';

export function SettingsScreen() {
  return (
    <TabScreen>
      <ScrollView contentContainerStyle={useScrollContentStyle()}>
        <TabScreenTitle title="Settings" />
      </ScrollView>
    </TabScreen>
  );
}
