import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { typography, useTheme, type TextVariant } from '../theme';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput> & {
  'aria-label': string;
  variant?: TextVariant;
};

export function AppTextInput({ variant = 'body', style, ...props }: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...font } = typography[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        font,
        // On iOS a line height shifts the text of a single-line field off its centre.
        props.multiline && { lineHeight },
        { color: colors.textPrimary },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
