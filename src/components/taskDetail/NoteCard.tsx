import { StyleSheet, View } from 'react-native';
import type { FieldDictation } from '../../dictation/useFieldDictation';
import { findImages } from '../../markdown';
import { spacing } from '../../theme';
import type { Task } from '../../vault/types';
import { AppTextInput } from '../AppTextInput';
import { Card } from '../Card';
import { DictationStatus } from '../dictation/DictationStatus';
import { MicButton } from '../dictation/MicButton';
import { Thumbnails } from '../pictures/Thumbnails';
import { useInputStyle } from './useInputStyle';

interface NoteCardProps {
  dictation: FieldDictation;
  /** The task with its unsaved changes. */
  values: Task;
  /** `values.images` does not include what has been typed since the last save. */
  isEdited: boolean;
}

export function NoteCard({ dictation, values, isEdited }: NoteCardProps) {
  const { fileId, text, note } = values;
  const inputStyle = useInputStyle('note');
  const images = isEdited ? findImages([text, ...note.split('\n')]) : values.images;
  return (
    <Card>
      <View style={styles.row}>
        <AppTextInput
          aria-label="Note"
          placeholder="Add a note"
          variant="note"
          multiline
          // iOS would put spaces around a path or URL pasted into a Markdown link.
          smartInsertDelete={false}
          {...dictation.inputProps}
          style={inputStyle}
        />
        <MicButton dictation={dictation} label="Dictate note" />
      </View>
      <DictationStatus dictation={dictation} style={styles.dictation} />
      <Thumbnails fileId={fileId} text={text} images={images} style={styles.thumbnails} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.xs + spacing.xxs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  dictation: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  thumbnails: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
