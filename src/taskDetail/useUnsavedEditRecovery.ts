import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../store/hooks';

/** On mount, reopens a task whose edit was interrupted by lost access or by the app's exit. */
export function useUnsavedEditRecovery(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  useEffect(() => {
    const [edit] = store.getState().unsavedEdits.edits;
    if (!edit) return;
    navigation.navigate('TaskDetail', { fileId: edit.seenTask.fileId, taskId: edit.seenTask.id });
  }, [navigation, store]);
}
