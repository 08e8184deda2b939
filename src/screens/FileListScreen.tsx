import { Confetti } from '../components/fileList/Confetti';
import { TaskList } from '../components/fileList/TaskList';
import { UnavailableFile } from '../components/fileList/UnavailableFile';
import type { ScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { getSkipReason } from '../vault/fileFilter';
import { selectFile } from '../vault/selectors';

export function FileListScreen({ route }: ScreenProps<'FileList'>) {
  const { fileId, highlightTaskId } = route.params;
  const file = useAppSelector(state => selectFile(state, fileId));
  const filterMode = useAppSelector(state => state.settings.filterMode);
  if (file?.status !== 'ready' || getSkipReason(file, filterMode)) {
    return <UnavailableFile fileId={fileId} />;
  }
  return (
    <>
      {/* A link can point the open screen at another file. */}
      <TaskList key={fileId} file={file} highlightTaskId={highlightTaskId} />
      <Confetti />
    </>
  );
}
