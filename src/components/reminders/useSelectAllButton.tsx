import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { ReminderSelection } from '../../reminders/useReminderSelection';
import { TextButton } from '../TextButton';

/** Puts "Select all" or "Select none" in the header, unless neither would change anything. */
export function useSelectAllButton(selection: ReminderSelection): void {
  const navigation = useNavigation();
  const { canSelectMore, selectedItems, setAllSelected } = selection;
  const isVisible = canSelectMore || selectedItems.length > 0;

  useLayoutEffect(() => {
    const renderButton = () => (
      <TextButton
        label={canSelectMore ? 'Select all' : 'Select none'}
        hint={canSelectMore ? 'Includes every reminder not imported yet' : 'Clears the selection'}
        onPress={() => setAllSelected(canSelectMore)}
      />
    );
    navigation.setOptions({ headerRight: isVisible ? renderButton : undefined });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [canSelectMore, isVisible, navigation, setAllSelected]);
}
