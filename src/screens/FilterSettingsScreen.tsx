import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Card } from '../components/Card';
import { ChoiceRow } from '../components/Row';
import { ScreenTitle } from '../components/ScreenTitle';
import { FilterTagField } from '../components/settings/FilterTagField';
import { useHeaderTitle } from '../hooks/useHeaderTitle';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import { selectVaultOverview } from '../lists/selectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { settingsChanged } from '../store/settingsSlice';
import { sizes } from '../theme';
import { formatCount } from '../utils/formatCount';

const TITLE = 'Show files';

export function FilterSettingsScreen() {
  const dispatch = useAppDispatch();
  const filterMode = useAppSelector(state => state.settings.filterMode);
  const { listedFileCount } = useAppSelector(selectVaultOverview);
  const { onScroll } = useHeaderTitle(TITLE);
  const contentStyle = useScrollContentStyle();
  return (
    <KeyboardAwareScrollView
      // Leaves room for the error message below the field.
      bottomOffset={sizes.row}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      contentContainerStyle={contentStyle}
    >
      <ScreenTitle title={TITLE} subtitle={`${formatCount(listedFileCount, 'file')} in Lists`} />
      <Card role="radiogroup">
        <ChoiceRow
          icon="tag"
          title="Files with a tag"
          subtitle="You decide which notes are lists"
          hint="Lists only tagged files"
          isSelected={filterMode === 'tag'}
          onPress={() => dispatch(settingsChanged({ filterMode: 'tag' }))}
        />
        <ChoiceRow
          icon="files"
          title="Any file with tasks"
          subtitle="Every note that has a checkbox"
          hint="Turns the tag filter off"
          isSelected={filterMode === 'any'}
          onPress={() => dispatch(settingsChanged({ filterMode: 'any' }))}
        />
      </Card>
      {filterMode === 'tag' && <FilterTagField />}
    </KeyboardAwareScrollView>
  );
}
