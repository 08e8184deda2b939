import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldDictation } from '../../dictation/useFieldDictation';
import { sizes, spacing } from '../../theme';
import { announceMessage } from '../../utils/announceMessage';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Card } from '../Card';
import { DictationStatus } from '../dictation/DictationStatus';
import { MicButton } from '../dictation/MicButton';
import { StatusCircle } from '../StatusCircle';
import { useInputStyle } from './useInputStyle';

interface TextCardProps {
  dictation: FieldDictation;
  isDone: boolean;
  errorMessage: string | null;
  /** Undefined when the task is not in its file, and so cannot be ticked. */
  onToggle: (() => void) | undefined;
}

export function TextCard({ dictation, isDone, errorMessage, onToggle }: TextCardProps) {
  const inputStyle = useInputStyle('heading');
  useEffect(() => {
    if (errorMessage !== null) announceMessage(errorMessage);
  }, [errorMessage]);

  return (
    <Card>
      <View style={styles.row}>
        <AppPressable
          role="checkbox"
          aria-checked={isDone}
          aria-label="Done"
          accessibilityHint={isDone ? 'Reopens the task' : 'Ticks the task off'}
          disabled={!onToggle}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <StatusCircle isDone={isDone} />
        </AppPressable>
        <AppTextInput
          aria-label="Task"
          placeholder="What needs doing?"
          variant="heading"
          multiline
          maxFontSizeMultiplier={1.6}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          {...dictation.inputProps}
          style={[styles.input, inputStyle]}
        />
        <MicButton dictation={dictation} label="Dictate task" />
      </View>
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <DictationStatus dictation={dictation} style={styles.dictation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
    paddingEnd: spacing.md,
  },
  checkbox: {
    width: sizes.rowTextInset,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingStart: spacing.lg,
  },
  input: { marginEnd: spacing.sm },
  error: {
    marginTop: -spacing.md,
    paddingStart: sizes.rowTextInset,
    paddingEnd: spacing.lg,
    paddingBottom: spacing.lg,
  },
  dictation: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
