import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../store/hooks';
import { LONG_PRESS_MS } from '../../taskRows/longPress';
import { rowUsed, swipeDismissed } from '../../taskRows/taskRowsSlice';
import type { Task } from '../../vault/types';

/** Keeps a row from flashing when a scroll starts on it. */
const PRESS_DELAY_MS = 80;

export type RowPressProps = ReturnType<typeof useRowPress>;

/** The props of each pressable in a row, so that its parts answer a touch as one. */
export function useRowPress({ id: taskId, fileId }: Task, onLongPress: (() => void) | undefined) {
  const navigation = useNavigation();
  const store = useAppStore();

  function openTask() {
    const { swipedTaskId } = store.getState().taskRows;
    if (swipedTaskId === null) {
      store.dispatch(rowUsed(taskId));
      navigation.navigate('TaskDetail', { taskId, fileId });
    } else if (swipedTaskId !== taskId) {
      // As in iOS's lists, a tap on another row only closes the swiped one.
      store.dispatch(swipeDismissed());
    }
  }

  return {
    unstable_pressDelay: PRESS_DELAY_MS,
    // React Native adds the press delay to this one.
    delayLongPress: LONG_PRESS_MS - PRESS_DELAY_MS,
    onPress: openTask,
    onLongPress,
  };
}
