import { FilePicker } from '../components/filePicker/FilePicker';
import { SheetHeader } from '../components/SheetHeader';
import { MissingTaskState } from '../components/taskDetail/MissingTaskState';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { quoteTitle } from '../taskRows/taskTitle';
import { selectTask } from '../vault/selectors';
import { moveTask } from '../vault/taskActions';
import type { Task } from '../vault/types';

const TITLE = 'Move to…';

export function MoveTaskScreen({ navigation, route }: ScreenProps<'MoveTask'>) {
  const { fileId, taskId } = route.params;
  const dispatch = useAppDispatch();
  const task = useAppSelector(state => selectTask(state, fileId, taskId));
  const placement = useAppSelector(state => state.settings.placement);

  function moveAndClose(movedTask: Task, targetFileId: string) {
    // A second tap can arrive while the sheet closes.
    if (!navigation.isFocused()) return;
    const isOverDetail = navigation.getState().routes.at(-2)?.name === 'TaskDetail';
    navigation.pop(isOverDetail ? 2 : 1);
    void dispatch(moveTask(movedTask, targetFileId));
  }

  if (!task) {
    return (
      <>
        <SheetHeader title={TITLE} />
        <MissingTaskState />
      </>
    );
  }
  return (
    <>
      <SheetHeader title={TITLE} subtitle={`${quoteTitle(task.text)} goes to the ${placement}.`} />
      <FilePicker
        excludedFileId={fileId}
        onSelect={targetFileId => moveAndClose(task, targetFileId)}
      />
    </>
  );
}
