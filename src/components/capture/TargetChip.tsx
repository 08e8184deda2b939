import { StyleSheet, View } from 'react-native';
import { selectCaptureTargetFileId } from '../../capture/captureDraftSlice';
import type { RootState } from '../../store';
import { useAppSelector } from '../../store/hooks';
import { selectFile } from '../../vault/selectors';
import { PillButton } from '../Pill';

/** Undefined when the drafts go to the inbox, as they also do if the chosen file is gone. */
function selectTargetTitle(state: RootState): string | undefined {
  const fileId = selectCaptureTargetFileId(state);
  return fileId === null ? undefined : selectFile(state, fileId)?.title;
}

export function TargetChip({ onPress }: { onPress: () => void }) {
  const title = useAppSelector(selectTargetTitle);
  const label = title ?? 'Inbox';
  return (
    <View style={styles.container}>
      <PillButton
        icon={title === undefined ? 'inbox' : 'file'}
        trailingIcon="chevronDown"
        label={label}
        accessibilityLabel={`Add to ${label}`}
        hint="Chooses another list"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '40%' } });
