import { StyleSheet, View } from 'react-native';
import { selectCaptureTargetFileId } from '../../capture/captureDraftSlice';
import type { RootState } from '../../store';
import { useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { selectFile } from '../../vault/selectors';
import { PillButton } from '../Pill';

interface TargetChipProps {
  isOnOwnLine: boolean;
  onPress: () => void;
}

/** Undefined when the drafts go to the inbox, as they also do if the chosen file is gone. */
function selectTargetTitle(state: RootState): string | undefined {
  const fileId = selectCaptureTargetFileId(state);
  return fileId === null ? undefined : selectFile(state, fileId)?.title;
}

export function TargetChip({ isOnOwnLine, onPress }: TargetChipProps) {
  const title = useAppSelector(selectTargetTitle);
  const label = title ?? 'Inbox';
  return (
    <View style={isOnOwnLine ? styles.ownLine : styles.besideTitle}>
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

const styles = StyleSheet.create({
  besideTitle: { maxWidth: '40%' },
  ownLine: {
    flexDirection: 'row',
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
