import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import type { Dictation } from '../dictation/useDictation';
import type { ScreenProps } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import type { Confirmation } from '../services/system';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { selectFile, selectTask } from '../vault/selectors';
import { deleteTask } from '../vault/taskActions';
import type { Task } from '../vault/types';
import { confirmDiscard, type SaveMode } from './editActions';
import { selectUnsavedEdit } from './unsavedEditsSlice';
import type { EditedTask } from './useEditedTask';

const SAVE_BEFORE_MOVE_CONFIRMATION: Confirmation = {
  title: 'Save your changes first?',
  message: 'The task moves with your changes in it.',
  confirmLabel: 'Save and move',
  cancelLabel: 'Keep editing',
};

/** The ways out of Task detail. Each asks before it drops an unsaved edit. */
export function useTaskCommands(
  { fileId, id: taskId }: Task,
  editedTask: EditedTask,
  dictations: Dictation[],
) {
  const navigation = useNavigation<ScreenProps<'TaskDetail'>['navigation']>();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { dialogs } = useServices();
  const isRunningRef = useRef(false);

  /** Ignores a second tap, and first lets any recording put its last words into the edit. */
  function runCommand(command: () => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    Keyboard.dismiss();
    void Promise.all(dictations.map(dictation => dictation.stop()))
      .then(command)
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  const hasStoredEdit = () => selectUnsavedEdit(store.getState(), taskId) !== undefined;
  const isDictating = dictations.some(dictation => dictation.isActive);
  usePreventRemove(editedTask.hasUnsavedEdit || isDictating, ({ data: { action } }) => {
    // A command that has just closed the edit leaves before this hook has rendered again.
    if (isRunningRef.current && !hasStoredEdit()) {
      navigation.dispatch(action);
      return;
    }
    runCommand(async () => {
      if (await dispatch(confirmDiscard(taskId))) navigation.dispatch(action);
    });
  });

  function saveAndClose(mode: SaveMode) {
    runCommand(async () => {
      if (await editedTask.saveChanges(mode)) navigation.goBack();
    });
  }

  function openMoveSheet() {
    runCommand(async () => {
      if (hasStoredEdit() && !(await dialogs.requestConfirmation(SAVE_BEFORE_MOVE_CONFIRMATION))) {
        return;
      }
      const lineIndex = selectTask(store.getState(), fileId, taskId)?.lineIndex;
      if (lineIndex === undefined || !(await editedTask.saveChanges('update'))) return;
      // New text gives the task a new id, but it stays on its line.
      const { tasks = [] } = selectFile(store.getState(), fileId) ?? {};
      const savedTaskId = tasks.find(task => task.lineIndex === lineIndex)?.id ?? taskId;
      navigation.setParams({ taskId: savedTaskId });
      navigation.navigate('MoveTask', { fileId, taskId: savedTaskId });
    });
  }

  function deleteAndClose(task: Task) {
    runCommand(async () => {
      if (!(await dispatch(confirmDiscard(taskId)))) return;
      navigation.goBack();
      void dispatch(deleteTask(task));
    });
  }

  return { saveAndClose, openMoveSheet, deleteAndClose };
}
