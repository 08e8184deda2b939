import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getPlainText } from '../../markdown';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sizes, spacing, typography } from '../../theme';
import type { Task } from '../../vault/types';
import { AppPressable } from '../AppPressable';
import { CardItem } from '../Card';
import { NoteBox } from '../notes/NoteBox';
import { StatusCircle } from '../StatusCircle';
import { RowExit } from './RowExit';
import { RowHighlight } from './RowHighlight';
import { SwipeableRow } from './SwipeableRow';
import { selectRecentTicks } from '../../taskRows/taskRowsSlice';
import { TaskSummary } from './TaskSummary';
import { toggleRow } from '../../taskRows/toggleRow';
import { useTaskActions, type RowAction } from './useTaskActions';

/** Deeper subtasks share this indentation, so that their text keeps a readable width. */
const MAX_INDENT_DEPTH = 3;
const INDENT_WIDTH = sizes.statusCircle + spacing.md;

export interface TaskRowProps {
  task: Task;
  isFirst: boolean;
  isLast: boolean;
  /** The number of ancestors that are shown above the row. */
  depth?: number;
  /** Grey text after the chips, such as the file's title. */
  caption?: string;
  isNoteVisible?: boolean;
  isHighlighted?: boolean;
  /** The list drops completed tasks, so the row slides out after its tick. */
  isHiddenWhenDone?: boolean;
  /** VoiceOver actions besides Flag, Move and Delete. */
  extraActions?: RowAction[];
  onLongPress?: () => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  isFirst,
  isLast,
  depth = 0,
  caption,
  isNoteVisible = false,
  isHighlighted = false,
  isHiddenWhenDone = false,
  extraActions = [],
  onLongPress,
}: TaskRowProps) {
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const actions = useTaskActions(task);
  const tick = useAppSelector(state => selectRecentTicks(state)[task.id]);
  const shownTask = tick?.isRepeating ? { ...tick.task, done: true } : task;
  const hasNote = isNoteVisible && (shownTask.note !== '' || shownTask.images.length > 0);
  const indent = Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  const textInset = sizes.rowTextInset + indent;
  // Centres the circle on the first line of text at any text size.
  const checkboxHeight = sizes.row + typography.body.lineHeight * (fontScale - 1);

  return (
    <CardItem isFirst={isFirst} isLast={isLast} separatorInset={textInset}>
      <RowExit isExiting={isHiddenWhenDone && tick?.isExiting === true}>
        <SwipeableRow taskId={task.id} actions={actions}>
          {isHighlighted && <RowHighlight />}
          <AppPressable
            role="checkbox"
            aria-checked={shownTask.done}
            aria-label={getPlainText(task.text)}
            accessibilityHint={shownTask.done ? 'Reopens the task' : 'Ticks the task off'}
            onPress={() => void dispatch(toggleRow(task))}
            style={[styles.checkbox, { left: indent, height: checkboxHeight }]}
          >
            <StatusCircle isDone={shownTask.done} />
          </AppPressable>
          <TaskSummary
            task={shownTask}
            caption={caption}
            textInset={textInset}
            isAboveNote={hasNote}
            actions={[...actions, ...extraActions]}
            onLongPress={onLongPress}
          />
          {/* On iOS a scroll view inside a pressable does not scroll, so the note is a sibling. */}
          {hasNote && <NoteBox task={shownTask} style={[styles.note, { marginLeft: textInset }]} />}
        </SwipeableRow>
      </RowExit>
    </CardItem>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    position: 'absolute',
    zIndex: 1,
    justifyContent: 'center',
    width: sizes.rowTextInset,
    paddingLeft: spacing.lg,
  },
  note: { marginRight: spacing.lg, marginBottom: spacing.md },
});
