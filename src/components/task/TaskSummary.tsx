import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getPlainText, parseInline } from '../../markdown';
import { useAppStore } from '../../store/hooks';
import { sizes, spacing, typography } from '../../theme';
import type { Task } from '../../vault/types';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { DueDateChip } from '../DueDateChip';
import { formatDueDate } from '../dueDateLabel';
import { FlagChip } from '../FlagChip';
import { FLAG_APPEARANCES } from '../flags';
import { InlineMarkdown } from '../notes/InlineMarkdown';
import { useOpenLink } from '../notes/useOpenLink';
import { swipeDismissed } from '../../taskRows/taskRowsSlice';
import type { RowAction } from './useTaskActions';

/** Keeps a row from flashing when a scroll starts on it. */
const PRESS_DELAY_MS = 80;
/** With the press delay, this ends just before the list's drag gesture takes over the touch. */
const LONG_PRESS_DELAY_MS = 210;
const TEXT_PADDING = (sizes.row - typography.body.lineHeight) / 2;

interface TaskSummaryProps {
  task: Task;
  caption?: string;
  textInset: number;
  isAboveNote: boolean;
  actions: RowAction[];
  onLongPress?: () => void;
}

/**
 * The text and chips of a row; a tap opens Task detail. It is React Native's pressable, because
 * gesture-handler's native button does not pass custom actions on to VoiceOver.
 */
export function TaskSummary({
  task,
  caption,
  textInset,
  isAboveNote,
  actions,
  onLongPress,
}: TaskSummaryProps) {
  const navigation = useNavigation();
  const store = useAppStore();
  const currentDate = useCurrentDate();
  const openLink = useOpenLink();
  const { id, fileId, text, done, flag, dueDate } = task;
  const details = [
    flag !== 'none' && FLAG_APPEARANCES[flag].label,
    dueDate !== null && formatDueDate(dueDate, currentDate),
    caption,
  ].filter(Boolean);
  // VoiceOver reads the row as one element, so it cannot focus the links in the text.
  const linkActions = parseInline(text).flatMap(({ url, text: linkText }, index) =>
    url === null
      ? []
      : { name: `link${index}`, label: `Open ${linkText}`, run: () => openLink(url) },
  );
  const allActions = [...actions, ...linkActions];

  function openTask() {
    const { swipedTaskId } = store.getState().taskRows;
    if (swipedTaskId === null) navigation.navigate('TaskDetail', { taskId: id, fileId });
    // As in iOS's lists, a tap on another row only closes the swiped one.
    else if (swipedTaskId !== id) store.dispatch(swipeDismissed());
  }

  return (
    <AppPressable
      aria-label={[getPlainText(text), ...details].join(', ')}
      accessibilityHint="Opens the task"
      accessibilityActions={allActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        allActions.find(action => action.name === nativeEvent.actionName)?.run()
      }
      feedback="highlight"
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={openTask}
      onLongPress={onLongPress}
      style={[
        styles.summary,
        { paddingLeft: textInset },
        details.length > 0 && styles.withDetails,
        isAboveNote && styles.aboveNote,
      ]}
    >
      <InlineMarkdown
        text={text}
        variant="body"
        color={done ? 'textMuted' : 'textPrimary'}
        isStruck={done}
      />
      {details.length > 0 && (
        <View style={styles.details}>
          <FlagChip flag={flag} />
          {dueDate !== null && <DueDateChip dueDate={dueDate} />}
          {caption !== undefined && (
            <AppText variant="footnote" color="textMuted" numberOfLines={1} style={styles.caption}>
              {caption}
            </AppText>
          )}
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xs + spacing.xxs,
    paddingVertical: TEXT_PADDING,
    paddingRight: spacing.lg,
  },
  withDetails: { paddingBottom: spacing.md },
  aboveNote: { paddingBottom: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  caption: { flexShrink: 1 },
});
