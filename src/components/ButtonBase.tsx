import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../theme';
import { AppPressable } from './AppPressable';

export interface ButtonBaseProps {
  label: string;
  hint: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Centres its children in a touch target of at least the minimum size. */
export function ButtonBase({
  label,
  hint,
  onPress,
  isDisabled,
  style,
  children,
}: PropsWithChildren<ButtonBaseProps>) {
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {children}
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
