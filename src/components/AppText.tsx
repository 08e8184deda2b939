import { Text, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

// Titles start large, so they scale less: a single word must still fit the screen's width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.5,
  heading: 1.6,
  tab: 1.2,
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
