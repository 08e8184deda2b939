import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type ToneName } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface PillProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  trailingIcon?: IconName;
  isOutlined?: boolean;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  isOutlined = false,
}: PillProps) {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: background, borderColor: isOutlined ? foreground : background },
      ]}
    >
      {icon && <Icon name={icon} size={15} color={foreground} strokeWidth={2.3} />}
      <AppText variant="chip" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} strokeWidth={2.3} />}
    </View>
  );
}

interface PillButtonProps extends Omit<PillProps, 'isOutlined'> {
  hint: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** A selected `radio` gains an outline and a tick; a selected `checkbox` turns accent. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

const SELECTED_APPEARANCES: Record<'button' | 'radio' | 'checkbox', Partial<PillProps>> = {
  button: {},
  radio: { isOutlined: true, trailingIcon: 'check' },
  checkbox: { tone: 'accent', icon: 'check' },
};

export function PillButton({
  hint,
  onPress,
  accessibilityLabel,
  role = 'button',
  isSelected,
  ...pill
}: PillButtonProps) {
  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? pill.label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Pill {...pill} {...(isSelected && SELECTED_APPEARANCES[role])} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: spacing.md - spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
  touchTarget: {
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
