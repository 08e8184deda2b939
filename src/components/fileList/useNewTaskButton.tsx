import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { IconButton } from '../IconButton';

const BUTTON_SIZE = 34;

/** Puts a shortcut to the "+" row in the native header while `isVisible`. */
export function useNewTaskButton(isVisible: boolean, onPress: () => void): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!isVisible) return;
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="plus"
          tone="accent"
          size={BUTTON_SIZE}
          label="New task"
          hint="Jumps to the field for a new task"
          onPress={onPress}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [isVisible, navigation, onPress]);
}
