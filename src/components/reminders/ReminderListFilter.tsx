import { StyleSheet, View } from 'react-native';
import type { ReminderSelection } from '../../reminders/useReminderSelection';
import type { ReminderList } from '../../services/reminders';
import { spacing } from '../../theme';
import { PillButton } from '../Pill';

interface ReminderListFilterProps {
  lists: ReminderList[];
  selection: Pick<ReminderSelection, 'isListShown' | 'toggleList'>;
}

export function ReminderListFilter({ lists, selection }: ReminderListFilterProps) {
  return (
    <View style={styles.pills}>
      {lists.map(({ id, title }) => (
        <PillButton
          key={id}
          role="checkbox"
          label={title}
          accessibilityLabel={`${title} list`}
          hint="Shows or hides the reminders of this list"
          isSelected={selection.isListShown(id)}
          onPress={() => selection.toggleList(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
