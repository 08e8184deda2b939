import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { AddTaskButton } from '../components/AddTaskButton';
import { ListsEmptyState } from '../components/lists/ListsEmptyState';
import { ListsHeader } from '../components/lists/ListsHeader';
import { SkippedFilesRow } from '../components/lists/SkippedFilesRow';
import { TreeRowItem } from '../components/lists/TreeRowItem';
import { TabScreen } from '../components/TabScreen';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import { selectVaultOverview } from '../lists/selectors';
import { getTreeRows, type TreeRow } from '../lists/treeRows';
import { useRescanControl } from '../lists/useRescan';
import { useAppSelector } from '../store/hooks';

/** In viewport heights. The default of 21 mounts some 300 rows, each with an animated ring. */
const WINDOW_SIZE = 9;

export function ListsScreen() {
  const directoryId = useAppSelector(state => state.vault.directory?.id);
  // The key collapses the tree when the user chooses another directory.
  return <VaultTree key={directoryId} />;
}

function VaultTree() {
  const { tree, skippedItems, filesWithTasksCount } = useFocusedSelector(selectVaultOverview);
  const [expandedPaths, setExpandedPaths] = useState<ReadonlySet<string>>(new Set());
  const rescanControl = useRescanControl();
  const rows = getTreeRows(tree, expandedPaths);
  const hasRows = rows.length > 0;
  const contentStyle = useScrollContentStyle({ hasFloatingButton: hasRows });
  const listRef = useRef<FlatList<TreeRow>>(null);
  useScrollToTop(listRef);

  function toggleDirectory(directoryPath: string) {
    setExpandedPaths(previousPaths => {
      const paths = new Set(previousPaths);
      if (!paths.delete(directoryPath)) paths.add(directoryPath);
      return paths;
    });
  }

  return (
    <TabScreen>
      <FlatList
        ref={listRef}
        testID="lists"
        data={rows}
        renderItem={({ item }) => <TreeRowItem row={item} onToggleDirectory={toggleDirectory} />}
        initialNumToRender={14}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={contentStyle}
        refreshControl={rescanControl}
        ListHeaderComponent={<ListsHeader hasRows={hasRows} openCount={tree.openCount} />}
        ListEmptyComponent={<ListsEmptyState filesWithTasksCount={filesWithTasksCount} />}
        ListFooterComponent={
          skippedItems.length > 0 ? (
            <SkippedFilesRow skippedCount={skippedItems.length} />
          ) : undefined
        }
      />
      {hasRows && <AddTaskButton />}
    </TabScreen>
  );
}
