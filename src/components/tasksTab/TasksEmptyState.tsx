import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectVaultOverview } from '../../lists/selectors';
import { selectCompletedCount } from '../../reward/rewardSlice';
import { useAppSelector } from '../../store/hooks';
import { selectIsTaskOrderComplete } from '../../tasks/selectors';
import { EmptyState } from '../EmptyState';
import { AllDone } from '../fileList/AllDone';
import { ListsEmptyState } from '../lists/ListsEmptyState';
import { NoSearchResults } from '../NoSearchResults';

/** The Tasks tab without a row. */
export function TasksEmptyState({ isSearching }: { isSearching: boolean }) {
  if (!isSearching) return <NoOpenTasks />;
  return (
    <NoSearchResults
      title="No open task matches"
      message="Try fewer words. Search looks in tasks, their notes and list names."
    />
  );
}

function NoOpenTasks() {
  const currentDate = useCurrentDate();
  const doneCount = useAppSelector(state => selectCompletedCount(state, currentDate));
  const isComplete = useAppSelector(selectIsTaskOrderComplete);
  const hasScanFailed = useAppSelector(state => state.vault.scanStatus === 'failed');
  const hasPendingDownloads = useAppSelector(state => state.vault.hasPendingDownloads);
  const { listedFileCount, filesWithTasksCount } = useFocusedSelector(selectVaultOverview);

  const isLoading = !isComplete || (hasPendingDownloads && listedFileCount === 0);
  if (isLoading && !hasScanFailed) {
    return <EmptyState title="Looking for tasks…" message="They appear here as they are found." />;
  }
  // The cause is the directory or the filter, and the remedies are the same as in Lists.
  if (hasScanFailed || (listedFileCount === 0 && filesWithTasksCount > 0)) {
    return <ListsEmptyState filesWithTasksCount={filesWithTasksCount} />;
  }
  if (doneCount > 0) {
    return (
      <View style={styles.allDone}>
        <AllDone taskCount={doneCount} isSpacious={false} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="listChecks"
      title="Nothing to do right now"
      message="When something comes to mind, add it and it will wait for you here."
    />
  );
}

const styles = StyleSheet.create({ allDone: { flexGrow: 1, justifyContent: 'center' } });
