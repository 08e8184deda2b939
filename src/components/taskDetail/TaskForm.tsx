import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useFieldDictation } from '../../dictation/useFieldDictation';
import { useScrollContentStyle } from '../../hooks/useScreenInsets';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { EditedTask } from '../../taskDetail/useEditedTask';
import { useTaskCommands } from '../../taskDetail/useTaskCommands';
import { getShownTask, selectRecentTicks } from '../../taskRows/taskRowsSlice';
import { toggleRow } from '../../taskRows/toggleRow';
import { sizes, spacing } from '../../theme';
import { getFailureMessage } from '../../vault/failureMessages';
import type { Task } from '../../vault/types';
import { Card } from '../Card';
import { PressableRow } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { DueDateCard } from './DueDateCard';
import { EditNotice } from './EditNotice';
import { FlagChoices } from './FlagChoices';
import { NoteCard } from './NoteCard';
import { TextCard } from './TextCard';
import { useDetailHeader } from './useDetailHeader';

/** Leaves room under the caret for the dictation status row. */
const KEYBOARD_CLEARANCE = sizes.touchTarget + spacing.xl;

export function TaskForm({ editedTask, values }: { editedTask: EditedTask; values: Task }) {
  const { currentTask, failure, isFilePending, isSaving, applyChanges } = editedTask;
  const dispatch = useAppDispatch();
  const tick = useAppSelector(state => selectRecentTicks(state)[values.id]);
  const contentStyle = useScrollContentStyle();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  const textDictation = useFieldDictation({
    value: values.text,
    onChangeText: text => applyChanges({ text }),
    isTitle: true,
  });
  const noteDictation = useFieldDictation({
    value: values.note,
    onChangeText: note => applyChanges({ note }),
  });
  const commands = useTaskCommands(values, editedTask, [textDictation, noteDictation]);
  useDetailHeader(
    () => commands.saveAndClose('update'),
    isSaving || (!currentTask && isFilePending),
  );

  // The cause of a failure is shown at the top.
  useEffect(() => {
    if (failure) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [failure]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    >
      <EditNotice editedTask={editedTask} onAddAsNew={() => commands.saveAndClose('addAsNew')} />
      <TextCard
        dictation={textDictation}
        isDone={getShownTask(values, tick).done}
        errorMessage={failure?.reason === 'emptyText' ? getFailureMessage('emptyText', '') : null}
        onToggle={currentTask && (() => void dispatch(toggleRow(currentTask)))}
      />
      <SectionLabel>Note</SectionLabel>
      <NoteCard dictation={noteDictation} values={values} isEdited={editedTask.hasUnsavedEdit} />
      <SectionLabel>Due date</SectionLabel>
      <DueDateCard dueDate={values.dueDate} onChange={dueDate => applyChanges({ dueDate })} />
      <SectionLabel>Flag</SectionLabel>
      <FlagChoices flag={values.flag} onSelect={flag => applyChanges({ flag })} />
      {currentTask && (
        <Card style={styles.actions}>
          <PressableRow
            icon="directoryMove"
            title="Move to file…"
            hint="Chooses another file for this task"
            onPress={commands.openMoveSheet}
          />
          <PressableRow
            icon="trash"
            title="Delete"
            hint="Deletes the task with its note and subtasks. You can undo it."
            isDestructive
            onPress={() => commands.deleteAndClose(currentTask)}
          />
        </Card>
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  actions: { marginTop: spacing.xl - spacing.xs },
});
