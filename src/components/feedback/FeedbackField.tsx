import { StyleSheet, View } from 'react-native';
import type { FieldDictation } from '../../dictation/useFieldDictation';
import { countRemainingCharacters } from '../../feedback/feedbackText';
import { sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Card } from '../Card';
import { DictationStatus } from '../dictation/DictationStatus';
import { MicButton } from '../dictation/MicButton';

const INPUT_HEIGHT = 164;
/** The count appears only when this few characters remain. */
const COUNTER_THRESHOLD = 200;

function LengthCounter({ text }: { text: string }) {
  const remainingCount = countRemainingCharacters(text);
  if (remainingCount > COUNTER_THRESHOLD) return null;
  return remainingCount < 0 ? (
    <AppText role="alert" variant="caption" color="danger">
      {formatCount(-remainingCount, 'character')} too many to send
    </AppText>
  ) : (
    <AppText variant="caption" color="textMuted">
      {formatCount(remainingCount, 'character')} left
    </AppText>
  );
}

/** It has no `maxLength`, which would silently drop the end of pasted or dictated text. */
export function FeedbackField({
  dictation,
  isEditable,
}: {
  dictation: FieldDictation;
  isEditable: boolean;
}) {
  return (
    <Card>
      <AppTextInput
        aria-label="Your feedback"
        placeholder="What would make Tickjot better for you?"
        multiline
        readOnly={!isEditable}
        style={styles.input}
        {...dictation.inputProps}
      />
      <View style={styles.footer}>
        <View style={styles.counter}>
          <LengthCounter text={dictation.inputProps.value} />
        </View>
        {isEditable && <MicButton dictation={dictation} label="Dictate feedback" />}
      </View>
      <DictationStatus dictation={dictation} style={styles.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { height: INPUT_HEIGHT, margin: spacing.lg, marginBottom: 0, textAlignVertical: 'top' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    margin: spacing.sm,
    marginTop: 0,
    marginLeft: spacing.lg,
  },
  counter: { flex: 1 },
  status: { margin: spacing.sm, marginTop: 0 },
});
