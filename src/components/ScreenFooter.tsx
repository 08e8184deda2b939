import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { useSafeBottomInset, useToastOffset } from '../hooks/useScreenInsets';
import { sizes, spacing } from '../theme';

/**
 * Pins controls below a `flex: 1` scroll view, above the home bar and the keyboard. The footer
 * grows with the keyboard, so the scroll view shrinks and needs no keyboard handling of its own.
 */
export function ScreenFooter({ children }: PropsWithChildren) {
  const safeBottomInset = useSafeBottomInset();
  const reportLayout = useToastOffset();
  // The keyboard's animated height is a translation: negative while the keyboard is open.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(safeBottomInset, -keyboardTranslation.get()),
  }));
  return (
    <View>
      <View onLayout={reportLayout} style={styles.content}>
        {children}
      </View>
      <Animated.View style={spacerStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
