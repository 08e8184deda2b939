import { useNavigation } from '@react-navigation/native';
import type { FileSettingName } from '../../navigation/types';
import type { RootState } from '../../store';
import { useAppSelector } from '../../store/hooks';
import { getFileName } from '../../vault/paths';
import { selectFile, selectFileTitle } from '../../vault/selectors';
import { PressableRow } from '../Row';
import { FILE_SETTINGS } from './fileSettings';

function selectIsFileMissing(state: RootState, fileId: string | null): boolean {
  return fileId !== null && state.vault.isIndexComplete && !selectFile(state, fileId);
}

export function FileSettingRow({ setting }: { setting: FileSettingName }) {
  const navigation = useNavigation();
  const { title, icon, defaultChoice } = FILE_SETTINGS[setting];
  const fileId = useAppSelector(state => state.settings[setting]);
  const isMissing = useAppSelector(state => selectIsFileMissing(state, fileId));
  const fileTitle = useAppSelector(state =>
    fileId === null ? defaultChoice.title : selectFileTitle(state, fileId),
  );
  return (
    <PressableRow
      icon={icon}
      title={title}
      subtitle={isMissing && fileId !== null ? getFileName(fileId) : undefined}
      value={isMissing ? 'Missing' : fileTitle}
      valueColor={isMissing ? 'danger' : 'textMuted'}
      hint={isMissing ? 'It was renamed or deleted. Choose it again' : 'Opens the file picker'}
      onPress={() => navigation.navigate('FileSetting', { setting })}
    />
  );
}
