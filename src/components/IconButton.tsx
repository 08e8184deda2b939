import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, useTheme, type ToneName } from '../theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import type { IconName } from './icons';

interface IconButtonProps {
  icon: IconName;
  label: string;
  hint: string;
  onPress: () => void;
  /** The fill of the circle. Without it, the button is a bare grey icon. */
  tone?: ToneName;
  /** The circle's diameter. The touch target is never below `sizes.touchTarget`. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  hint,
  onPress,
  tone,
  size = sizes.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {tone ? (
        <IconBadge icon={icon} size={size} tone={tone} />
      ) : (
        <Icon name={icon} size={20} color={colors.textMuted} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
