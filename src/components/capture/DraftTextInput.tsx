import { AppTextInput, type AppTextInputProps } from '../AppTextInput';
import { draftRowStyles } from './DraftRowLayout';

/** A field that wraps long text, and in which Return submits instead of breaking the line. */
export function DraftTextInput(props: AppTextInputProps) {
  return (
    <AppTextInput
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      style={draftRowStyles.text}
      {...props}
    />
  );
}
