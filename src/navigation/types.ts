import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type FileSettingName = 'captureFileId' | 'remindersFileId' | 'widgetFileId';

interface TaskParams {
  taskId: string;
  fileId: string;
}

export type TabParamList = {
  Lists: undefined;
  Tasks: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FileList: { fileId: string; highlightTaskId?: string };
  TaskDetail: TaskParams;
  MoveTask: TaskParams;
  FlagPicker: TaskParams;
  PictureViewer: { fileId: string; title: string; images: string[]; imageIndex: number };
  Capture: undefined;
  FileSetting: { setting: FileSettingName };
  FilterSettings: undefined;
  SkippedFiles: undefined;
  CalendarPicker: undefined;
  RemindersImport: undefined;
  Feedback: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation types `useNavigation` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
