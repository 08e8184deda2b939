import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ListsScreen } from '../screens/ListsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { useUnsavedEditRecovery } from '../taskDetail/useUnsavedEditRecovery';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useUnsavedEditRecovery();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
