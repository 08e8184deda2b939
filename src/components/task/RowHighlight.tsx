import { StyleSheet } from 'react-native';
import Animated, { FadeOut, ReduceMotion } from 'react-native-reanimated';
import { createStylesHook } from '../../theme';

const FADE_OUT = FadeOut.duration(600).reduceMotion(ReduceMotion.Never);

/** Tints the row that a link pointed to. */
export function RowHighlight() {
  const styles = useStyles();
  return <Animated.View testID="task-highlight" exiting={FADE_OUT} style={styles.highlight} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  highlight: { ...StyleSheet.absoluteFill, zIndex: -1, backgroundColor: colors.accentSubtle },
}));
