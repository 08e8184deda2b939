import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { LONG_PRESS_MS } from '../../taskRows/longPress';
import { getShownTask, selectRecentTicks } from '../../taskRows/taskRowsSlice';
import { getPlainTitle } from '../../taskRows/taskTitle';
import { toggleRow } from '../../taskRows/toggleRow';
import { sizes, spacing, useIsLargeText } from '../../theme';
import type { Task } from '../../vault/types';
import { AppPressable } from '../AppPressable';
import { CardItem } from '../Card';
import { NoteBox } from '../notes/NoteBox';
import { StatusCircle } from '../StatusCircle';
import { RowExit } from './RowExit';
import { RowHighlight } from './RowHighlight';
import { SwipeableRow } from './SwipeableRow';
import { TaskSummary } from './TaskSummary';
import { useFirstLineHeight } from './useFirstLineHeight';
import { useRowPress } from './useRowPress';
import { useTaskActions, type RowAction } from './useTaskActions';

/** Deeper subtasks share this indentation, so that their text keeps a readable width. */
const MAX_INDENT_DEPTH = 3;
const INDENT_WIDTH = sizes.statusCircle + spacing.md;
const LARGE_TEXT_INDENT_WIDTH = spacing.lg;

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
  /** The row is under a Today heading, which a "Today" chip would repeat. */
  isTodayChipHidden?: boolean;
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
  isTodayChipHidden = false,
  isHiddenWhenDone = false,
  extraActions = [],
  onLongPress,
}: TaskRowProps) {
  const dispatch = useAppDispatch();
  const firstLineHeight = useFirstLineHeight();
  const actions = useTaskActions(task);
  const pressProps = useRowPress(task, onLongPress);
  const tick = useAppSelector(state => selectRecentTicks(state)[task.id]);
  const shownTask = getShownTask(task, tick);
  const indentWidth = useIsLargeText() ? LARGE_TEXT_INDENT_WIDTH : INDENT_WIDTH;
  const indent = Math.min(depth, MAX_INDENT_DEPTH) * indentWidth;
  const textInset = sizes.rowTextInset + indent;

  return (
    <CardItem isFirst={isFirst} isLast={isLast} separatorInset={textInset}>
      <RowExit isExiting={isHiddenWhenDone && tick?.isExiting === true}>
        <SwipeableRow taskId={task.id} actions={actions}>
          {isHighlighted && <RowHighlight />}
          <AppPressable
            role="checkbox"
            aria-checked={shownTask.done}
            aria-label={getPlainTitle(task.text)}
            accessibilityHint={shownTask.done ? 'Reopens the task' : 'Ticks the task off'}
            delayLongPress={LONG_PRESS_MS}
            onLongPress={onLongPress}
            onPress={() => void dispatch(toggleRow(task))}
            style={[styles.checkbox, { left: indent, height: firstLineHeight }]}
          >
            <StatusCircle isDone={shownTask.done} />
          </AppPressable>
          <TaskSummary
            task={shownTask}
            caption={caption}
            isTodayChipHidden={isTodayChipHidden}
            textInset={textInset}
            actions={[...actions, ...extraActions]}
            pressProps={pressProps}
          />
          {/* On iOS a scroll view inside a pressable does not scroll, so the note is a sibling. */}
          {isNoteVisible && (
            <NoteBox
              task={shownTask}
              pressProps={pressProps}
              style={[styles.note, { marginLeft: textInset }]}
            />
          )}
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
  note: { marginTop: -spacing.xs, marginRight: spacing.lg, marginBottom: spacing.md },
});
