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
import { useIsLargeText, useTheme } from '../theme';
import { selectHasVaultAccess } from '../vault/selectors';
import { navigationRef } from './navigationRef';
import { ScreenLayout, SheetLayout } from './ScreenLayout';
import {
  fullScreenOptions,
  getNavigationTheme,
  getSheetOptions,
  getStackOptions,
  getTabsOptions,
  modalOptions,
  pushOptions,
} from './screenOptions';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const CAPTURE_DETENT = 0.72;
const FLAG_PICKER_DETENT = 0.5;

export function RootNavigator() {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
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
            <Stack.Group screenOptions={pushOptions}>
              <Stack.Screen name="FileList" component={FileListScreen} />
              <Stack.Screen name="SkippedFiles" component={SkippedFilesScreen} />
              <Stack.Screen name="FilterSettings" component={FilterSettingsScreen} />
              <Stack.Screen name="RemindersImport" component={RemindersImportScreen} />
              <Stack.Screen name="Feedback" component={FeedbackScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={getSheetOptions(isLargeText)}>
              <Stack.Screen name="MoveTask" component={MoveTaskScreen} />
              <Stack.Screen name="FileSetting" component={FileSettingScreen} />
              <Stack.Screen name="CalendarPicker" component={CalendarPickerScreen} />
            </Stack.Group>
            <Stack.Screen
              name="FlagPicker"
              component={FlagPickerScreen}
              options={getSheetOptions(isLargeText, FLAG_PICKER_DETENT)}
            />
            <Stack.Screen
              name="Capture"
              component={CaptureScreen}
              options={getSheetOptions(isLargeText, CAPTURE_DETENT)}
            />
            <Stack.Screen
              name="TaskDetail"
              component={TaskDetailScreen}
              options={{ ...modalOptions, title: 'Task' }}
            />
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
