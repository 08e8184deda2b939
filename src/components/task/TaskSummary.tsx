import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getPlainText, parseInline } from '../../markdown';
import { getTitleMarkdown } from '../../taskRows/taskTitle';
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
import type { RowPressProps } from './useRowPress';
import type { RowAction } from './useTaskActions';

/** Task detail shows the rest. */
const MAX_LINE_COUNT = 12;
const TEXT_PADDING = (sizes.row - typography.body.lineHeight) / 2;

interface TaskSummaryProps {
  task: Task;
  caption?: string;
  isTodayChipHidden: boolean;
  textInset: number;
  actions: RowAction[];
  pressProps: RowPressProps;
}

/**
 * The text and chips of a row; a tap opens Task detail. It is React Native's pressable, because
 * gesture-handler's native button does not pass custom actions on to VoiceOver.
 */
export function TaskSummary({
  task,
  caption,
  isTodayChipHidden,
  textInset,
  actions,
  pressProps,
}: TaskSummaryProps) {
  const currentDate = useCurrentDate();
  const openLink = useOpenLink();
  const { done, flag } = task;
  const text = getTitleMarkdown(task.text);
  const dueDate = isTodayChipHidden && task.dueDate === currentDate ? null : task.dueDate;
  const details = [
    flag !== 'none' && FLAG_APPEARANCES[flag].label,
    dueDate !== null && formatDueDate(dueDate, currentDate, done),
    caption,
  ].filter(Boolean);
  // VoiceOver reads the row as one element, so it cannot focus the links in the text.
  const linkActions = parseInline(text).flatMap(({ url, text: linkText }, index) =>
    url === null
      ? []
      : { name: `link${index}`, label: `Open ${linkText}`, run: () => openLink(url) },
  );
  const allActions = [...actions, ...linkActions];

  return (
    <AppPressable
      aria-label={[getPlainText(text), ...details].join(', ')}
      accessibilityHint="Opens the task"
      accessibilityActions={allActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        allActions.find(action => action.name === nativeEvent.actionName)?.run()
      }
      feedback="highlight"
      {...pressProps}
      style={[styles.summary, { paddingLeft: textInset }, details.length > 0 && styles.withDetails]}
    >
      <InlineMarkdown
        text={text}
        variant="body"
        color={done ? 'textMuted' : 'textPrimary'}
        isStruck={done}
        numberOfLines={MAX_LINE_COUNT}
      />
      {details.length > 0 && (
        <View style={styles.details}>
          <FlagChip flag={flag} />
          {dueDate !== null && <DueDateChip dueDate={dueDate} isDone={done} />}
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
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  caption: { flexShrink: 1 },
});
