import { StyleSheet } from 'react-native';
import { sizes, useTheme, type ToneName } from '../theme';
import { ButtonBase, type ButtonBaseProps } from './ButtonBase';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import type { IconName } from './icons';

interface IconButtonProps extends ButtonBaseProps {
  icon: IconName;
  /** The fill of the circle. Without it, the button is a bare grey icon. */
  tone?: ToneName;
  /** The circle's diameter. The touch target is never below `sizes.touchTarget`. */
  size?: number;
}

export function IconButton({ icon, tone, size = sizes.touchTarget, ...button }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <ButtonBase {...button} style={[button.isDisabled && styles.disabled, button.style]}>
      {tone ? (
        <IconBadge icon={icon} size={size} tone={tone} />
      ) : (
        <Icon name={icon} size={20} color={colors.textMuted} />
      )}
    </ButtonBase>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.35 } });
