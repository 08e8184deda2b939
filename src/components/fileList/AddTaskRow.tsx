import { useState, type RefObject } from 'react';
import { Pressable, StyleSheet, View, type TextInputInstance } from 'react-native';
import { createDraftInput } from '../../dictation/draftInput';
import { useDraftField } from '../../dictation/useDraftField';
import { listDraftChanged, selectListDraft, submitListDraft } from '../../fileList/listDraftsSlice';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sizes, spacing, typography, useTheme } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { addTasks } from '../../vault/taskActions';
import { AppTextInput } from '../AppTextInput';
import { CardItem } from '../Card';
import { DictationStatus } from '../dictation/DictationStatus';
import { DraftPreviews } from '../dictation/DraftPreviews';
import { MicButton } from '../dictation/MicButton';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFirstLineHeight } from '../task/useFirstLineHeight';

/** Longer text scrolls inside the field. */
const MAX_INPUT_ROW_COUNT = 3;
const BUTTON_SIZE = 40;

interface AddTaskRowProps {
  fileId: string;
  /** The row starts a card instead of ending the last section's. */
  isFirst: boolean;
  inputRef: RefObject<TextInputInstance | null>;
  /** The row is being used, so the list must keep it in view. */
  onActivate: () => void;
  onDeactivate: () => void;
}

export function AddTaskRow({
  fileId,
  isFirst,
  inputRef,
  onActivate,
  onDeactivate,
}: AddTaskRowProps) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const firstLineHeight = useFirstLineHeight();
  const currentDate = useCurrentDate();
  const [isFocused, setIsFocused] = useState(false);
  const savedInput = useAppSelector(state => selectListDraft(state, fileId));
  const field = useDraftField(savedInput ?? createDraftInput(currentDate), input => {
    dispatch(listDraftChanged({ fileId, input }));
    onActivate();
  });
  const isPrompting = !isFocused && !savedInput && !field.dictation.isActive;
  const taskCount = field.previews.length;

  async function submitTasks() {
    const drafts = await field.finish();
    if (drafts.length === 0) inputRef.current?.blur();
    else await dispatch(submitListDraft(fileId, addTasks(fileId, drafts)));
  }

  return (
    <CardItem isFirst={isFirst} isLast>
      <View style={styles.row}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={[styles.plus, { height: firstLineHeight }]}
        >
          <Icon name="plus" />
        </Pressable>
        <AppTextInput
          ref={inputRef}
          aria-label="Add a task"
          accessibilityHint="Adds a task to this list"
          variant={isPrompting ? 'bodyStrong' : 'body'}
          placeholder={isPrompting ? 'Add a task' : 'What’s next?'}
          placeholderTextColor={isPrompting ? colors.accent : colors.textMuted}
          multiline
          returnKeyType="done"
          submitBehavior="submit"
          {...field.dictation.inputProps}
          onSubmitEditing={() => void submitTasks()}
          onFocus={() => {
            setIsFocused(true);
            onActivate();
          }}
          onBlur={() => {
            setIsFocused(false);
            onDeactivate();
          }}
          style={[styles.input, { maxHeight: MAX_INPUT_ROW_COUNT * firstLineHeight }]}
        />
        <MicButton
          dictation={field.dictation}
          size={BUTTON_SIZE}
          style={{ height: firstLineHeight }}
        />
        {taskCount > 0 && (
          <IconButton
            icon="arrowUp"
            tone="primary"
            size={BUTTON_SIZE}
            label={taskCount === 1 ? 'Add' : `Add ${formatCount(taskCount, 'task')}`}
            hint="Writes it to this list"
            onPress={() => void submitTasks()}
            style={{ height: firstLineHeight }}
          />
        )}
      </View>
      <DraftPreviews field={field} style={styles.detail} />
      <DictationStatus dictation={field.dictation} style={styles.detail} />
    </CardItem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: spacing.xs + spacing.xxs },
  plus: {
    justifyContent: 'center',
    width: sizes.rowTextInset,
    paddingLeft: spacing.lg + 1,
  },
  input: {
    flex: 1,
    minHeight: sizes.row,
    paddingTop: (sizes.row - typography.body.lineHeight) / 2,
    paddingBottom: (sizes.row - typography.body.lineHeight) / 2,
  },
  detail: { marginLeft: sizes.rowTextInset, marginRight: spacing.lg, marginBottom: spacing.md },
});
