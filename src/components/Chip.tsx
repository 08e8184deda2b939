import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type ToneName } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

const CHIP_HEIGHT = 24;
const TOUCH_MARGIN = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
  /** Adds a cross and makes the whole chip a button. */
  onRemove?: () => void;
}

export function Chip({ label, tone, icon, onRemove }: ChipProps) {
  const { background, foreground } = useTheme().tones[tone];
  const chip = (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} strokeWidth={2.2} />}
      <AppText variant="chip" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
      {onRemove && <Icon name="close" size={14} color={foreground} strokeWidth={2.4} />}
    </View>
  );
  if (!onRemove) return chip;
  return (
    <AppPressable
      aria-label={`Remove ${label}`}
      accessibilityHint="Takes this off the task"
      onPress={onRemove}
      style={styles.touchTarget}
    >
      {chip}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
  touchTarget: { maxWidth: '100%', paddingVertical: TOUCH_MARGIN, marginVertical: -TOUCH_MARGIN },
});
