import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DictationProvider } from '../dictation/DictationProvider';
import { CalendarPickerScreen } from '../screens/CalendarPickerScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { FileListScreen } from '../screens/FileListScreen';
import { FileSettingScreen } from '../screens/FileSettingScreen';
import { FilterSettingsScreen } from '../screens/FilterSettingsScreen';
import { FlagPickerScreen } from '../screens/FlagPickerScreen';
import { MoveTaskScreen } from '../screens/MoveTaskScreen';
import { PictureViewerScreen } from '../screens/PictureViewerScreen';
import { RemindersImportScreen } from '../screens/RemindersImportScreen';
import { SkippedFilesScreen } from '../screens/SkippedFilesScreen';
import { TaskDetailScreen } from '../screens/TaskDetailScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme';
import { selectHasVaultAccess } from '../vault/selectors';
import { navigationRef } from './navigationRef';
import { ScreenLayout, SheetLayout } from './ScreenLayout';
import {
  fullScreenOptions,
  getNavigationTheme,
  getStackOptions,
  getTabsOptions,
  modalOptions,
  pushOptions,
  sheetOptions,
} from './screenOptions';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const theme = useTheme();
  const hasVaultAccess = useAppSelector(selectHasVaultAccess);
  return (
    <NavigationContainer ref={navigationRef} theme={getNavigationTheme(theme)}>
      <Stack.Navigator
        layout={({ children }) => <DictationProvider>{children}</DictationProvider>}
        screenOptions={getStackOptions(theme)}
        screenLayout={({ children, options }) =>
          options.presentation === 'formSheet' ? (
            <SheetLayout>{children}</SheetLayout>
          ) : (
            <ScreenLayout>{children}</ScreenLayout>
          )
        }
      >
        {hasVaultAccess ? (
          <>
            {/* Each tab has a layout of its own. */}
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={getTabsOptions}
              layout={({ children }) => children}
            />
            <Stack.Screen name="FileList" component={FileListScreen} options={pushOptions} />
            <Stack.Screen
              name="FlagPicker"
              component={FlagPickerScreen}
              options={{ ...sheetOptions, sheetAllowedDetents: [0.44, 1] }}
            />
            <Stack.Screen
              name="SkippedFiles"
              component={SkippedFilesScreen}
              options={pushOptions}
            />
            <Stack.Screen
              name="FilterSettings"
              component={FilterSettingsScreen}
              options={pushOptions}
            />
            <Stack.Screen
              name="Capture"
              component={CaptureScreen}
              options={{ ...sheetOptions, sheetAllowedDetents: [0.72, 1] }}
            />
            <Stack.Screen
              name="CalendarPicker"
              component={CalendarPickerScreen}
              options={sheetOptions}
            />
            <Stack.Screen
              name="RemindersImport"
              component={RemindersImportScreen}
              options={pushOptions}
            />
            <Stack.Screen name="FileSetting" component={FileSettingScreen} options={sheetOptions} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} options={pushOptions} />
            <Stack.Screen
              name="TaskDetail"
              component={TaskDetailScreen}
              options={{ ...modalOptions, title: 'Task' }}
            />
            <Stack.Screen name="MoveTask" component={MoveTaskScreen} options={sheetOptions} />
            <Stack.Screen
              name="PictureViewer"
              component={PictureViewerScreen}
              options={fullScreenOptions}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
