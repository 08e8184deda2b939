import { MissingTaskState } from '../components/taskDetail/MissingTaskState';
import { TaskForm } from '../components/taskDetail/TaskForm';
import type { ScreenProps } from '../navigation/types';
import { useEditedTask } from '../taskDetail/useEditedTask';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { fileId, taskId } = route.params;
  const editedTask = useEditedTask(fileId, taskId);
  return editedTask.values ? (
    <TaskForm editedTask={editedTask} values={editedTask.values} />
  ) : (
    <MissingTaskState isFilePending={editedTask.isFilePending} />
  );
}
