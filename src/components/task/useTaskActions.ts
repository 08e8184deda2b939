import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../store/hooks';
import type { ToneName } from '../../theme';
import { deleteTask } from '../../vault/taskActions';
import type { Task } from '../../vault/types';
import type { IconName } from '../icons';

/** A VoiceOver custom action. */
export interface RowAction {
  name: string;
  label: string;
  run: () => void;
}

export interface SwipeAction extends RowAction {
  hint: string;
  icon: IconName;
  tone: ToneName;
}

/** The actions that a row offers both on a swipe and to VoiceOver. */
export function useTaskActions(task: Task): SwipeAction[] {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const params = { taskId: task.id, fileId: task.fileId };
  return [
    {
      name: 'flag',
      label: 'Flag',
      hint: 'Chooses a flag for the task',
      icon: 'flag',
      tone: 'amber',
      run: () => navigation.navigate('FlagPicker', params),
    },
    {
      name: 'move',
      label: 'Move',
      hint: 'Moves the task to another file',
      icon: 'directoryMove',
      tone: 'blue',
      run: () => navigation.navigate('MoveTask', params),
    },
    {
      name: 'delete',
      label: 'Delete',
      hint: 'Deletes the task with its note and subtasks',
      icon: 'trash',
      tone: 'red',
      run: () => void dispatch(deleteTask(task)),
    },
  ];
}
