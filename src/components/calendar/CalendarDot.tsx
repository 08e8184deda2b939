import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';

/** The colour that the Calendar app gives a calendar. */
export function CalendarDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.lg, height: spacing.lg, borderRadius: radii.pill },
});
