import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, spacing, typography } from '../../theme';
import { RowSeparator } from '../Card';
import { StatusCircle } from '../StatusCircle';

const TEXT_PADDING = (sizes.row - typography.body.lineHeight) / 2;

interface DraftRowLayoutProps extends Pick<ViewProps, 'onLayout'> {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The columns that the capture sheet's rows share. */
export function DraftRowLayout({
  leading,
  trailing,
  onLayout,
  children,
}: PropsWithChildren<DraftRowLayoutProps>) {
  return (
    <View onLayout={onLayout} style={styles.row}>
      <RowSeparator />
      <View style={styles.leading}>{leading ?? <StatusCircle isDone={false} />}</View>
      <View style={styles.body}>{children}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** Each row's text, field or button has the row's full height, so all of it takes a tap. */
export const draftRowStyles = StyleSheet.create({
  text: { paddingTop: TEXT_PADDING, paddingBottom: TEXT_PADDING },
  details: { gap: spacing.sm, marginTop: -spacing.sm, paddingBottom: spacing.md },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', minHeight: sizes.row },
  leading: {
    width: sizes.rowTextInset,
    height: sizes.row,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    alignItems: 'flex-start',
  },
  body: { flex: 1 },
  trailing: {
    minWidth: spacing.lg,
    height: sizes.row,
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
});
