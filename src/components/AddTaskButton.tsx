import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useToastOffset } from '../hooks/useScreenInsets';
import { shadows, sizes, spacing } from '../theme';
import { Button } from './Button';

/** Floats over the bottom corner of a tab and opens the capture sheet. */
export function AddTaskButton() {
  const navigation = useNavigation();
  const reportLayout = useToastOffset();
  return (
    <View onLayout={reportLayout} style={styles.container}>
      <Button
        icon="plus"
        label="Add task"
        hint="Type or dictate a new task"
        onPress={() => navigation.navigate('Capture')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: 0,
    paddingBottom: spacing.lg,
  },
  button: { boxShadow: shadows.floating },
});
