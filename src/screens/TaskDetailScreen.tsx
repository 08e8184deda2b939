import { Confetti } from '../components/fileList/Confetti';
import { MissingTaskState } from '../components/taskDetail/MissingTaskState';
import { TaskForm } from '../components/taskDetail/TaskForm';
import type { ScreenProps } from '../navigation/types';
import { useEditedTask } from '../taskDetail/useEditedTask';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { fileId, taskId } = route.params;
  const editedTask = useEditedTask(fileId, taskId);
  if (!editedTask.values) return <MissingTaskState isFilePending={editedTask.isFilePending} />;
  return (
    <>
      <TaskForm editedTask={editedTask} values={editedTask.values} />
      <Confetti />
    </>
  );
}
