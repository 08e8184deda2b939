import { View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getPlainText, type TaskDraft } from '../../markdown';
import { createStylesHook, radii, sizes, spacing, useTheme } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { DueDateChip } from '../DueDateChip';
import { formatDueDate } from '../dueDateLabel';
import { Icon } from '../Icon';

interface ReminderRowProps {
  draft: TaskDraft;
  isImported: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function ReminderRow({ draft, isImported, isSelected, onPress }: ReminderRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const currentDate = useCurrentDate();
  const { dueDate } = draft;
  const title = getPlainText(draft.text) || draft.text;
  const note = draft.note?.trim();
  const label = [title, dueDate && formatDueDate(dueDate, currentDate), isImported && 'Imported'];

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityHint={isSelected ? 'Leaves this reminder out' : 'Includes this reminder'}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
        {isSelected && <Icon name="check" size={15} strokeWidth={3.2} color={colors.onAccent} />}
      </View>
      <View style={styles.body}>
        <AppText color={isImported && !isSelected ? 'textMuted' : 'textPrimary'} numberOfLines={3}>
          {title}
        </AppText>
        {!!note && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {note}
          </AppText>
        )}
        {(!!dueDate || isImported) && (
          <View style={styles.chips}>
            {!!dueDate && <DueDateChip dueDate={dueDate} />}
            {isImported && <Chip icon="check" label="Imported" tone="accent" />}
          </View>
        )}
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.row - sizes.statusCircle) / 2,
  },
  checkbox: {
    width: sizes.statusCircle,
    height: sizes.statusCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  selectedCheckbox: { backgroundColor: colors.accent, borderColor: colors.accent },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
}));
