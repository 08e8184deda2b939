import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

/** The root of a screen without a native header: it keeps its content below the status bar. */
export function TabScreen({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top }]}>{children}</View>;
}

/** The large title at the top of a tab's scroll view. */
export function TabScreenTitle(props: ScreenTitleProps) {
  return (
    <View style={styles.title}>
      <ScreenTitle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, title: { paddingTop: spacing.xl } });
