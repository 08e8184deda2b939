import { View } from 'react-native';
import { useTheme } from '../theme';
import { icons, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value from the theme. Defaults to the accent. */
  color?: string;
  strokeWidth?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color, strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors.accent} strokeWidth={strokeWidth} />
    </View>
  );
}
