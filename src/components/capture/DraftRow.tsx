import type { ViewProps } from 'react-native';
import { draftChanged, draftRemoved, type CaptureDraft } from '../../capture/captureDraftSlice';
import {
  addLiteralPhrase,
  changeInputText,
  previewDrafts,
  type DraftInput,
  type LiteralPhrase,
} from '../../dictation/draftInput';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { moveOverflowToNote } from '../../markdown';
import { useAppDispatch } from '../../store/hooks';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { DraftPreviews } from '../dictation/DraftPreviews';
import { IconButton } from '../IconButton';
import { DraftRowLayout, draftRowStyles } from './DraftRowLayout';
import { DraftTextInput } from './DraftTextInput';

interface DraftRowProps extends Pick<ViewProps, 'onLayout'> {
  draft: CaptureDraft;
  isEditing: boolean;
  onEditStart: () => void;
  onEditEnd: () => void;
}

/** Shows the task as it will be written. Editing shows its words as they were entered. */
export function DraftRow({
  draft: { id, input },
  isEditing,
  onEditStart,
  onEditEnd,
  onLayout,
}: DraftRowProps) {
  const dispatch = useAppDispatch();
  const currentDate = useCurrentDate();
  const previews = previewDrafts(input);
  const { text, note } = moveOverflowToNote({ text: previews[0]?.text ?? '' });
  const changeInput = (changedInput: DraftInput) =>
    dispatch(draftChanged({ id, input: changedInput }));
  const keepPhrase = (literal: LiteralPhrase) => changeInput(addLiteralPhrase(input, literal));

  return (
    <DraftRowLayout
      onLayout={onLayout}
      trailing={
        <IconButton
          icon="trash"
          label={`Remove ${text}`}
          hint="Leaves this task out"
          onPress={() => dispatch(draftRemoved(id))}
        />
      }
    >
      {isEditing ? (
        <DraftTextInput
          aria-label="Task text"
          autoFocus
          returnKeyType="done"
          value={input.text}
          onChangeText={changedText =>
            changeInput(changeInputText(input, changedText, currentDate))
          }
          onSubmitEditing={onEditEnd}
          onBlur={onEditEnd}
        />
      ) : (
        <AppPressable
          aria-label={text}
          accessibilityHint="Edits this task"
          onPress={onEditStart}
          style={draftRowStyles.text}
        >
          <AppText>{text}</AppText>
          {note !== undefined && (
            <AppText variant="note" color="textMuted">
              In the note: {note}
            </AppText>
          )}
        </AppPressable>
      )}
      <DraftPreviews field={{ previews, keepPhrase }} style={draftRowStyles.details} />
    </DraftRowLayout>
  );
}
