import { useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { buildListRows, type ListRow } from '../../fileList/listRows';
import { useListScroll } from '../../fileList/useListScroll';
import { useRowDrag } from '../../fileList/useRowDrag';
import { useTaskHighlight } from '../../fileList/useTaskHighlight';
import { useKeyboardOverlap, useScrollContentStyle } from '../../hooks/useScreenInsets';
import { useRescanControl } from '../../lists/useRescan';
import { useAppSelector } from '../../store/hooks';
import { selectRecentTicks } from '../../taskRows/taskRowsSlice';
import { spacing } from '../../theme';
import type { VaultFile } from '../../vault/types';
import { EmptyState } from '../EmptyState';
import { AddTaskRow } from './AddTaskRow';
import { AllDone } from './AllDone';
import { FileTitle } from './FileTitle';
import { ListRowItem } from './ListRowItem';
import { useNewTaskButton } from './useNewTaskButton';

const INITIAL_ROW_COUNT = 14;

interface TaskListProps {
  file: VaultFile;
  highlightTaskId?: string;
}

export function TaskList({ file, highlightTaskId }: TaskListProps) {
  const { id: fileId, title, openCount } = file;
  const totalCount = file.tasks.length;
  const showCompleted = useAppSelector(state => state.settings.showCompleted);
  const isAddRowAtTop = useAppSelector(state => state.settings.placement === 'top');
  const recentTicks = useAppSelector(selectRecentTicks);
  const rescanControl = useRescanControl();
  const keyboardOverlap = useKeyboardOverlap();
  const contentStyle = useScrollContentStyle();
  const inputRef = useRef<TextInputInstance>(null);

  const { isDragging, ...dragProps } = useRowDrag(
    buildListRows(file, { showCompleted, recentTicks }),
  );
  const rows = dragProps.data;
  const { listRef, scroller, isOverflowing, scrollProps } = useListScroll(rows, title, isDragging);
  useTaskHighlight(highlightTaskId, rows, scroller);

  // The last tick plays out first, so that the row does not move from under the finger.
  const hasRecentTick = Object.values(recentTicks).some(tick => tick.task.fileId === fileId);
  const isFinished = totalCount > 0 && openCount === 0 && !hasRecentTick;
  useEffect(() => {
    if (isFinished) scroller.scrollToOffset(0);
  }, [isFinished, scroller]);

  const addRowAnchor = isAddRowAtTop ? 'start' : 'end';
  useNewTaskButton(isOverflowing, () => {
    scroller.setAnchor(addRowAnchor);
    inputRef.current?.focus();
  });

  const addRow = (
    <AddTaskRow
      fileId={fileId}
      isFirst={isAddRowAtTop || rows.length === 0}
      inputRef={inputRef}
      onActivate={() => scroller.setAnchor(addRowAnchor)}
      onDeactivate={() => scroller.setAnchor(null)}
    />
  );

  function renderRow({ item: row, index }: { item: ListRow; index: number }) {
    const nextRow = rows[index + 1];
    return (
      <View onLayout={event => scroller.setRowHeight(row.key, event.nativeEvent.layout.height)}>
        <ListRowItem
          row={row}
          previousRow={rows[index - 1]}
          isCardContinued={nextRow ? nextRow.type === 'task' : !isAddRowAtTop}
          isHighlighted={row.key === highlightTaskId}
          isHiddenWhenDone={!showCompleted}
        />
      </View>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: keyboardOverlap }]}>
      <ReorderableList
        ref={listRef}
        testID="file-list"
        {...dragProps}
        {...scrollProps}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyle}
        refreshControl={rescanControl}
        ListHeaderComponent={
          <View onLayout={event => scroller.setHeaderHeight(event.nativeEvent.layout.height)}>
            <FileTitle
              fileId={fileId}
              title={title}
              totalCount={totalCount}
              openCount={openCount}
            />
            {isAddRowAtTop && <View style={styles.topAddRow}>{addRow}</View>}
            {isFinished && <AllDone taskCount={totalCount} isSpacious={rows.length === 0} />}
            {totalCount === 0 && (
              <View style={styles.emptyState}>
                <EmptyState
                  icon="listTodo"
                  title="No tasks here yet"
                  message="Add the first one. It goes straight into this note."
                />
              </View>
            )}
          </View>
        }
        ListFooterComponent={isAddRowAtTop ? undefined : addRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  topAddRow: { paddingBottom: spacing.lg },
  emptyState: { paddingVertical: spacing.xxl + spacing.lg },
});
