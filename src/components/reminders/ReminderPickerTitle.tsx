import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { selectRemindersFileId } from '../../reminders/useReminderSelection';
import { useAppSelector } from '../../store/hooks';
import { spacing, useIsLargeText } from '../../theme';
import { selectFileTitle } from '../../vault/selectors';
import { PillButton } from '../Pill';
import { ScreenTitle } from '../ScreenTitle';

/** Names the target file and offers to change it. */
export function ReminderPickerTitle() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const fileTitle = useAppSelector(state => selectFileTitle(state, selectRemindersFileId(state)));
  const changeButton = (
    <PillButton
      icon="file"
      label="Change file"
      hint="Chooses the file that the reminders go into"
      onPress={() => navigation.navigate('FileSetting', { setting: 'remindersFileId' })}
    />
  );
  return (
    <>
      <ScreenTitle
        title="Reminders"
        subtitle={`Pick the ones to bring into ${fileTitle}`}
        accessory={!isLargeText && changeButton}
      />
      {isLargeText && <View style={styles.buttonRow}>{changeButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({ buttonRow: { flexDirection: 'row', marginBottom: spacing.lg } });
