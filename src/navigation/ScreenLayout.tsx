import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../components/ToastHost';
import { SetToastOffsetContext } from '../hooks/useScreenInsets';
import { spacing } from '../theme';

/**
 * Wraps every screen. iOS presents modals and sheets outside the app's root view, so each screen
 * has its own gesture root and its own toast host.
 */
export function ScreenLayout({ children }: PropsWithChildren) {
  const [toastOffset, setToastOffset] = useState(0);
  return (
    <GestureHandlerRootView collapsable={false} style={styles.screen}>
      <SetToastOffsetContext value={setToastOffset}>{children}</SetToastOffsetContext>
      <ToastHost bottomOffset={toastOffset} />
    </GestureHandlerRootView>
  );
}

/**
 * In a form sheet, react-native-screens resizes a scroll view to the whole sheet if it is a direct
 * child or on the chain of first children. The root and the spacer stay native views to prevent
 * that, so headers and footers lay out with plain flexbox.
 */
export function SheetLayout({ children }: PropsWithChildren) {
  return (
    <ScreenLayout>
      <View collapsable={false} testID="sheet-grabber" style={styles.grabberSpacer} />
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, grabberSpacer: { height: spacing.xl } });
