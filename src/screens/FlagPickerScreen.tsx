import { ScrollView } from 'react-native';
import { FLAG_APPEARANCES } from '../components/flags';
import { SheetHeader } from '../components/SheetHeader';
import { FlagChoices } from '../components/taskDetail/FlagChoices';
import { MissingTaskState } from '../components/taskDetail/MissingTaskState';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import type { TaskFlag } from '../markdown';
import type { ScreenProps } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { quoteTitle } from '../taskRows/taskTitle';
import { selectTask } from '../vault/selectors';
import { updateTask } from '../vault/taskActions';

export function FlagPickerScreen({ navigation, route }: ScreenProps<'FlagPicker'>) {
  const { fileId, taskId } = route.params;
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const task = useAppSelector(state => selectTask(state, fileId, taskId));
  const contentStyle = useScrollContentStyle();

  function chooseFlag(flag: TaskFlag) {
    // A second tap while the sheet is closing would close the list below it as well.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    if (!task || flag === task.flag) return;
    haptics.playHaptic('selectionChanged');
    const message = flag === 'none' ? 'Flag removed' : `Flagged “${FLAG_APPEARANCES[flag].label}”`;
    void dispatch(updateTask(task, { flag }, message));
  }

  return (
    <>
      <SheetHeader title="Flag" subtitle={task && quoteTitle(task.text)} />
      {task ? (
        <ScrollView contentContainerStyle={contentStyle}>
          <FlagChoices flag={task.flag} onSelect={chooseFlag} />
        </ScrollView>
      ) : (
        <MissingTaskState />
      )}
    </>
  );
}
