import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme, type ToneName } from '../theme';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import type { IconName } from './icons';

const BADGE_SIZE = 104;

interface EmptyStateProps {
  title: string;
  message?: ReactNode;
  /** Without an icon the state shows a spinner. */
  icon?: IconName;
  tone?: ToneName;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, loading or error state. It centres itself in a scroll view's `flexGrow: 1` content. */
export function EmptyState({ title, message, icon, tone, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} size={BADGE_SIZE} tone={tone} />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl - spacing.xs,
    padding: spacing.xl,
  },
  text: { gap: spacing.sm, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.md - spacing.xxs, marginTop: spacing.xs },
});
