import { FilePicker } from '../components/filePicker/FilePicker';
import { FILE_SETTINGS } from '../components/settings/fileSettings';
import { SheetHeader } from '../components/SheetHeader';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { settingsChanged } from '../store/settingsSlice';

export function FileSettingScreen({ navigation, route }: ScreenProps<'FileSetting'>) {
  const { setting } = route.params;
  const { title, description, defaultChoice } = FILE_SETTINGS[setting];
  const dispatch = useAppDispatch();
  const selectedFileId = useAppSelector(state => state.settings[setting]);

  function saveSetting(fileId: string | null) {
    dispatch(settingsChanged({ [setting]: fileId }));
    navigation.goBack();
  }

  return (
    <>
      <SheetHeader title={title} subtitle={description} />
      <FilePicker
        selectedFileId={selectedFileId}
        isLimitedToLists={setting === 'widgetFileId'}
        leadingChoice={{ ...defaultChoice, onSelect: () => saveSetting(null) }}
        onSelect={saveSetting}
      />
    </>
  );
}
