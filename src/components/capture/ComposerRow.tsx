import type { DraftField } from '../../dictation/useDraftField';
import { sizes } from '../../theme';
import { DraftPreviews } from '../dictation/DraftPreviews';
import { Icon } from '../Icon';
import { DraftRowLayout, draftRowStyles } from './DraftRowLayout';
import { DraftTextInput } from './DraftTextInput';

interface ComposerRowProps {
  field: DraftField;
  isFirst: boolean;
  autoFocus: boolean;
  onSubmit: () => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function ComposerRow({
  field,
  isFirst,
  autoFocus,
  onSubmit,
  onFocusChange,
}: ComposerRowProps) {
  const { inputProps } = field.dictation;
  return (
    <DraftRowLayout
      leading={inputProps.value === '' ? <Icon name="plus" size={sizes.statusCircle} /> : undefined}
    >
      <DraftTextInput
        {...inputProps}
        aria-label="New task"
        placeholder={isFirst ? 'What’s on your mind?' : 'Add another'}
        autoFocus={autoFocus}
        returnKeyType="next"
        onSubmitEditing={onSubmit}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      <DraftPreviews field={field} style={draftRowStyles.details} />
    </DraftRowLayout>
  );
}
