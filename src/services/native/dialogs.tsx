import { Alert, useColorScheme } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkColors, lightColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { Confirmation, DatePickerProps, Dialogs } from '../system';

function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return new Promise(resolve => {
    Alert.alert(title, message, [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ]);
  });
}

function DatePicker(props: DatePickerProps) {
  const isDark = useColorScheme() === 'dark';
  const { accent } = isDark ? darkColors : lightColors;
  const insets = useSafeAreaInsets();
  return (
    <DateTimePickerModal
      {...props}
      mode="date"
      display="inline"
      accentColor={accent}
      buttonTextColorIOS={accent}
      confirmTextIOS="Set date"
      isDarkModeEnabled={isDark}
      // The library infers the inset from a list of screen heights that ends at the iPhone 15.
      modalStyleIOS={{ marginBottom: Math.max(insets.bottom, spacing.md) }}
    />
  );
}

export const dialogs: Dialogs = { requestConfirmation, DatePicker };
