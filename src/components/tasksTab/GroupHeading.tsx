import { StyleSheet } from 'react-native';
import type { TaskGroup } from '../../tasks/taskEntry';
import { sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Chevron } from '../Row';
import { SectionLabel } from '../SectionLabel';

const GROUP_LABELS: Record<TaskGroup, string> = {
  today: 'Today',
  needsYou: 'Needs you',
  comingUp: 'Coming up',
  anytime: 'Anytime',
};

export function GroupLabel({ group }: { group: TaskGroup }) {
  return <SectionLabel>{GROUP_LABELS[group]}</SectionLabel>;
}

interface AnytimeToggleProps {
  taskCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function AnytimeToggle({ taskCount, isExpanded, onPress }: AnytimeToggleProps) {
  const countLabel = formatCount(taskCount, 'task');
  return (
    <AppPressable
      aria-label={`${GROUP_LABELS.anytime}, ${countLabel}`}
      aria-expanded={isExpanded}
      accessibilityHint={`${isExpanded ? 'Hides' : 'Shows'} the tasks without a date`}
      onPress={onPress}
      style={styles.toggle}
    >
      <AppText variant="captionStrong" color="textMuted" style={styles.label}>
        {GROUP_LABELS.anytime}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {countLabel}
      </AppText>
      <Chevron isExpanded={isExpanded} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  label: { flex: 1 },
});
