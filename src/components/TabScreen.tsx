import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../theme';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

/** The root of a screen without a native header: it keeps its content below the status bar. */
export function TabScreen({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {children}
      <View style={[styles.statusBarCover, { height: top }]} />
    </View>
  );
}

/** The large title at the top of a tab's scroll view. */
export function TabScreenTitle(props: ScreenTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <ScreenTitle {...props} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1 },
  // Its shadow fades the content that scrolls up to the status bar, instead of cutting it.
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.screenBackground,
    boxShadow: `0 0 10px 8px ${colors.screenBackground}`,
    pointerEvents: 'none',
  },
  title: { paddingTop: spacing.xl },
}));
