import { memo } from 'react';
import { View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { moveTaskOneStep } from '../../fileList/reorderActions';
import { useAppDispatch } from '../../store/hooks';
import { rowUsed } from '../../taskRows/taskRowsSlice';
import { createStylesHook, radii, shadows } from '../../theme';
import { TaskRow, type TaskRowProps } from '../task/TaskRow';
import { SubtaskCountBadge } from './SubtaskCountBadge';

export const DraggableTaskRow = memo(function DraggableTaskRow(props: TaskRowProps) {
  const { task, isFirst, isLast } = props;
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isLifted = useIsActive();
  const liftRow = () => {
    dispatch(rowUsed(task.id));
    startDrag();
  };
  const moveActions = [
    { name: 'moveUp', label: 'Move up', run: () => dispatch(moveTaskOneStep(task, 'up')) },
    { name: 'moveDown', label: 'Move down', run: () => dispatch(moveTaskOneStep(task, 'down')) },
  ];
  return (
    // Were this view flattened until it is lifted, iOS would reparent the row and end the touch.
    <View collapsable={false} style={isLifted && styles.lifted}>
      <TaskRow
        {...props}
        isFirst={isFirst || isLifted}
        isLast={isLast || isLifted}
        isNoteVisible
        extraActions={moveActions}
        onLongPress={liftRow}
      />
      {isLifted && <SubtaskCountBadge task={task} />}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  lifted: {
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
}));
