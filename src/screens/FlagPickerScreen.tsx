import { ScrollView } from 'react-native';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { FLAG_APPEARANCES } from '../components/flags';
import { Icon } from '../components/Icon';
import { ChoiceRow } from '../components/Row';
import { SheetHeader } from '../components/SheetHeader';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import { getPlainText, TASK_FLAGS, type TaskFlag } from '../markdown';
import type { ScreenProps } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useTheme } from '../theme';
import { selectTask } from '../vault/selectors';
import { updateTask } from '../vault/taskActions';

const FLAG_CHOICES: TaskFlag[] = ['none', ...TASK_FLAGS];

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
      <SheetHeader title="Flag" subtitle={task && getPlainText(task.text)} />
      <ScrollView contentContainerStyle={contentStyle}>
        {task ? (
          <Card role="radiogroup" aria-label="Flag">
            {FLAG_CHOICES.map(flag => (
              <FlagRow
                key={flag}
                flag={flag}
                isSelected={flag === task.flag}
                onPress={() => chooseFlag(flag)}
              />
            ))}
          </Card>
        ) : (
          <EmptyState
            icon="refresh"
            title="This task changed elsewhere"
            message="Close this sheet to see the list as it is now."
          />
        )}
      </ScrollView>
    </>
  );
}

interface FlagRowProps {
  flag: TaskFlag;
  isSelected: boolean;
  onPress: () => void;
}

function FlagRow({ flag, isSelected, onPress }: FlagRowProps) {
  const { label, icon = 'close', tone } = FLAG_APPEARANCES[flag];
  const { foreground } = useTheme().tones[tone];
  return (
    <ChoiceRow
      title={label}
      hint={flag === 'none' ? 'Takes the flag off the task' : 'Gives the task this flag'}
      leading={<Icon name={icon} color={foreground} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
