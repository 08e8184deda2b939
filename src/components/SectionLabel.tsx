import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText, type AppTextProps } from './AppText';

export function SectionLabel({ style, ...props }: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textMuted"
      style={[styles.label, style]}
      {...props}
    />
  );
}

/** Explanatory text below a card. */
export function SectionFootnote({ style, ...props }: AppTextProps) {
  return (
    <AppText variant="caption" color="textMuted" style={[styles.footnote, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
