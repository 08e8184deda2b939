import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { AddTaskButton } from '../components/AddTaskButton';
import { Confetti } from '../components/fileList/Confetti';
import { TabScreen } from '../components/TabScreen';
import { TaskRow } from '../components/task/TaskRow';
import { AnytimeToggle, GroupLabel } from '../components/tasksTab/GroupHeading';
import { TasksEmptyState } from '../components/tasksTab/TasksEmptyState';
import { TasksHeader } from '../components/tasksTab/TasksHeader';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import { useRescanControl } from '../lists/useRescan';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { swipeDismissed } from '../taskRows/taskRowsSlice';
import type { TabRow } from '../tasks/tabRows';
import { useTabRows } from '../tasks/useTabRows';
import { useUncoverTouchedRow } from '../tasks/useUncoverTouchedRow';

/** In viewport heights. Task rows are costly to mount, and a keystroke can replace all of them. */
const WINDOW_SIZE = 5;

export function TasksScreen() {
  const directoryId = useAppSelector(state => state.vault.directory?.id);
  // The key clears the search when the user chooses another directory.
  return <OpenTaskList key={directoryId} />;
}

function OpenTaskList() {
  const dispatch = useAppDispatch();
  const tab = useTabRows();
  const rescanControl = useRescanControl();
  const contentStyle = useScrollContentStyle({ hasFloatingButton: true });
  const listRef = useRef<FlatList<TabRow>>(null);
  const uncoverProps = useUncoverTouchedRow(listRef, contentStyle.paddingBottom);
  useScrollToTop(listRef);

  function renderRow({ item: row }: ListRenderItemInfo<TabRow>) {
    if (row.kind === 'task') {
      return (
        <TaskRow
          task={row.entry.task}
          caption={row.entry.fileTitle}
          isFirst={row.isFirst}
          isLast={row.isLast}
          isHiddenWhenDone
          isTodayChipHidden
        />
      );
    }
    if (row.group !== 'anytime' || tab.isSearching) return <GroupLabel group={row.group} />;
    return (
      <AnytimeToggle
        taskCount={tab.anytimeCount}
        isExpanded={tab.isAnytimeExpanded}
        onPress={tab.toggleAnytime}
      />
    );
  }

  return (
    <TabScreen>
      <FlatList
        ref={listRef}
        {...uncoverProps}
        testID="tasks"
        data={tab.rows}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={WINDOW_SIZE}
        onEndReached={tab.loadMoreTasks}
        onScrollBeginDrag={() => dispatch(swipeDismissed())}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        refreshControl={rescanControl}
        ListHeaderComponent={
          <TasksHeader
            todayCount={tab.todayCount}
            hasRows={tab.rows.length > 0}
            isSearching={tab.isSearching}
            query={tab.query}
            onChangeQuery={tab.changeQuery}
          />
        }
        ListEmptyComponent={<TasksEmptyState isSearching={tab.isSearching} />}
      />
      <AddTaskButton />
      <Confetti />
    </TabScreen>
  );
}
