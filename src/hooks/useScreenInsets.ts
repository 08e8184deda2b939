import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useEffect, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, typography } from '../theme';

/** Reports the height of the footer or floating button that the screen's toast must stay above. */
export const SetToastOffsetContext = createContext<(offset: number) => void>(() => undefined);

/** The height that the home bar covers; 0 in a tab, whose screen ends at the tab bar. */
export function useSafeBottomInset(): number {
  const isInTab = use(TabBarLayoutContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

/** The height of the part of the screen that the keyboard covers. */
export function useKeyboardOverlap(): number {
  const tabBarHeight = use(TabBarLayoutContext)?.height ?? 0;
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return Math.max(0, keyboardHeight - tabBarHeight);
}

/** The height, from the screen's bottom edge, that a two-line toast covers with no keyboard. */
export function useToastClearance(): number {
  const { fontScale } = useWindowDimensions();
  const toastHeight = 2 * (typography.note.lineHeight * fontScale + spacing.md);
  return useSafeBottomInset() + toastHeight + spacing.lg;
}

/** A `contentContainerStyle` whose last row can scroll clear of everything that floats over it. */
export function useScrollContentStyle({ hasFloatingButton = false } = {}) {
  const floatingButtonHeight = hasFloatingButton ? sizes.button + spacing.lg : 0;
  return {
    flexGrow: 1,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: useToastClearance() + floatingButtonHeight,
  };
}

/** Returns an `onLayout` handler that keeps toasts above the view while it is mounted. */
export function useToastOffset() {
  const setToastOffset = use(SetToastOffsetContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    setToastOffset(height);
    return () => setToastOffset(0);
  }, [height, setToastOffset]);
  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}
