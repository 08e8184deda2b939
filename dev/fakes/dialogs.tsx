import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';
import type { Confirmation, DatePickerProps, Dialogs } from '../../src/services/system';

export interface FakeDialogs extends Dialogs {
  requestedConfirmations: Confirmation[];
  /** The answer to every later confirmation; true at first. */
  setConfirmationResult(isConfirmed: boolean): void;
}

function DateForm({ date, onConfirm, onCancel }: DatePickerProps) {
  const [dateText, setDateText] = useState(format(date, 'yyyy-MM-dd'));

  return (
    <View>
      <TextInput accessibilityLabel="Picked date" value={dateText} onChangeText={setDateText} />
      <Button title="Confirm date" onPress={() => onConfirm(parseISO(dateText))} />
      <Button title="Cancel date" onPress={onCancel} />
    </View>
  );
}

/** Tests enter `YYYY-MM-DD` in "Picked date", then press "Confirm date" or "Cancel date". */
function FakeDatePicker(props: DatePickerProps) {
  return props.isVisible ? <DateForm {...props} /> : null;
}

export function createFakeDialogs(): FakeDialogs {
  const requestedConfirmations: Confirmation[] = [];
  let confirmationResult = true;

  return {
    requestConfirmation(confirmation) {
      requestedConfirmations.push(confirmation);
      return Promise.resolve(confirmationResult);
    },
    DatePicker: FakeDatePicker,
    requestedConfirmations,
    setConfirmationResult(isConfirmed) {
      confirmationResult = isConfirmed;
    },
  };
}
