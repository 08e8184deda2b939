import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, type ColorName } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  hint: string;
  onPress: () => void;
  color?: ColorName;
  isStrong?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  hint,
  onPress,
  color = 'accent',
  isStrong = false,
  isDisabled = false,
  style,
}: TextButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <AppText
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={isDisabled ? 'controlBorder' : color}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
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
});
