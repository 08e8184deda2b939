import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface ButtonProps {
  label: string;
  hint: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  hint,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { tones } = useTheme();
  const enabledTone = variant === 'primary' ? tones.primary : tones.accent;
  const { background, foreground } = isDisabled ? tones.neutral : enabledTone;
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isBusy && <ActivityIndicator color={foreground} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
