import { ScrollView } from 'react-native';
import { TabScreen, TabScreenTitle } from '../components/TabScreen';
import { useScrollContentStyle } from '../hooks/useScreenInsets';

export function ListsScreen() {
  return (
    <TabScreen>
      <ScrollView contentContainerStyle={useScrollContentStyle()}>
        <TabScreenTitle title="Lists" />
      </ScrollView>
    </TabScreen>
  );
}
