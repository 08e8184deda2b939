import { StyleSheet, View } from 'react-native';
import type { DraftPreview, LiteralPhrase } from '../../dictation/draftInput';
import { spacing } from '../../theme';
import { DueDateChip } from '../DueDateChip';
import { FlagChip } from '../FlagChip';

interface DraftChipsProps {
  preview: DraftPreview;
  onKeepPhrase: (literal: LiteralPhrase) => void;
}

/** A draft's due date and flag. Removing a chip puts its words back into the text. */
export function DraftChips({ preview, onKeepPhrase }: DraftChipsProps) {
  const { dueDate, datePhrase, flag, flagPhrase, segmentIndex } = preview;
  if (datePhrase === null && flagPhrase === null) return null;
  return (
    <View style={styles.chips}>
      {dueDate !== null && datePhrase !== null && (
        <DueDateChip
          dueDate={dueDate}
          onRemove={() => onKeepPhrase({ segmentIndex, phrase: datePhrase })}
        />
      )}
      {flagPhrase !== null && (
        <FlagChip flag={flag} onRemove={() => onKeepPhrase({ segmentIndex, phrase: flagPhrase })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
