import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { TextButton } from '../TextButton';

/** Puts Cancel and Save in the native header while the form is mounted. */
export function useDetailHeader(onSave: () => void, isSaveDisabled: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <TextButton
          label="Cancel"
          hint="Closes without saving"
          onPress={() => navigation.goBack()}
        />
      ),
      headerRight: () => (
        <TextButton
          label="Save"
          hint="Writes your changes to the file"
          isStrong
          isDisabled={isSaveDisabled}
          onPress={onSave}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [isSaveDisabled, navigation, onSave]);
}
