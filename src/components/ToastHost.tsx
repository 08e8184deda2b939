import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useKeyboardOverlap, useSafeBottomInset } from '../hooks/useScreenInsets';
import { useAppSelector } from '../store/hooks';
import { sizes, spacing } from '../theme';
import { ToastBar } from './ToastBar';

/** Shows the store's toast while its screen has the focus. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }) {
  const isFocused = useIsFocused();
  const toast = useAppSelector(state => (isFocused ? state.toast : null));
  const coveredHeight = Math.max(useSafeBottomInset(), useKeyboardOverlap());
  if (!toast) return null;
  return (
    <View style={[styles.host, { bottom: coveredHeight + bottomOffset + spacing.sm }]}>
      <ToastBar key={toast.id} toast={toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
});
