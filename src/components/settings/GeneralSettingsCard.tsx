import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { toastShown } from '../../store/toastSlice';
import { chooseDirectory } from '../../vault/access';
import { Card } from '../Card';
import { PressableRow, Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';

const PLACEMENT_OPTIONS = [
  { value: 'top', label: 'Top', hint: 'Puts new tasks at the top of the file' },
  { value: 'bottom', label: 'Bottom', hint: 'Puts new tasks at the bottom of the file' },
] as const;

export function GeneralSettingsCard() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { filterMode, filterTag, placement, showCompleted } = useAppSelector(
    state => state.settings,
  );
  const directoryName = useAppSelector(state => state.vault.directory?.name);

  async function changeDirectory() {
    const result = await dispatch(chooseDirectory());
    if (result === 'chosen') navigation.navigate('Tabs', { screen: 'Lists' });
    if (result === 'failed') {
      dispatch(
        toastShown({ kind: 'error', message: 'That folder couldn’t be opened. Try another one.' }),
      );
    }
  }

  return (
    <Card>
      <PressableRow
        icon="directory"
        title="Folder"
        value={directoryName}
        hint="Chooses another notes folder"
        onPress={() => void changeDirectory()}
      />
      <PressableRow
        icon="tag"
        title="Show files"
        value={filterMode === 'tag' ? `Tagged ${filterTag}` : 'Any with tasks'}
        hint="Chooses which files appear as lists"
        onPress={() => navigation.navigate('FilterSettings')}
      />
      <Row
        icon={placement === 'top' ? 'arrowUp' : 'arrowDown'}
        title="New tasks go"
        detail={
          <SegmentedControl
            label="New tasks go"
            options={PLACEMENT_OPTIONS}
            value={placement}
            onChange={value => dispatch(settingsChanged({ placement: value }))}
          />
        }
      />
      <SwitchRow
        icon="check"
        title="Show completed"
        hint="Keeps finished tasks in their lists"
        isOn={showCompleted}
        onChange={isOn => dispatch(settingsChanged({ showCompleted: isOn }))}
      />
    </Card>
  );
}
