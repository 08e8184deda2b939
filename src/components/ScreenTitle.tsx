import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

export interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  variant?: 'title' | 'heading';
}

export function ScreenTitle({ title, subtitle, accessory, variant = 'title' }: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        <AppText role="heading" variant={variant} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
