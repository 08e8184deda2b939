import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { selectFile } from '../../vault/selectors';
import type { Task } from '../../vault/types';
import { Chip } from '../Chip';

function countSubtasks(tasks: Task[], { lineIndex, depth }: Task): number {
  const laterTasks = tasks.filter(task => task.lineIndex > lineIndex);
  const blockEndIndex = laterTasks.findIndex(task => task.depth <= depth);
  return blockEndIndex === -1 ? laterTasks.length : blockEndIndex;
}

/** Only the task's own row follows the finger, so this says what else the drop will move. */
export function SubtaskCountBadge({ task }: { task: Task }) {
  const subtaskCount = useAppSelector(state =>
    countSubtasks(selectFile(state, task.fileId)?.tasks ?? [], task),
  );
  if (subtaskCount === 0) return null;
  return (
    <View style={styles.badge}>
      <Chip tone="primary" label={`With ${formatCount(subtaskCount, 'subtask')}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.md, right: spacing.lg },
});
