import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RescanButton } from '../RescanButton';

const NO_MATCH_TITLE = 'No files with tasks\nmatch your filter';

/** Lists without a row: still reading, failed, hidden by the filter, or without any task. */
export function ListsEmptyState({ filesWithTasksCount }: { filesWithTasksCount: number }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { filterMode, filterTag } = useAppSelector(state => state.settings);
  const hasScanFailed = useAppSelector(state => state.vault.scanStatus === 'failed');
  const isIndexComplete = useAppSelector(state => state.vault.isIndexComplete);

  if (hasScanFailed) {
    return (
      <EmptyState
        icon="warning"
        tone="amber"
        title="Your folder couldn’t be read"
        message="Nothing in it was changed. Scan it again, or choose another folder in Settings."
      >
        <SecondaryActions />
      </EmptyState>
    );
  }
  if (!isIndexComplete) {
    return <EmptyState title="Looking for tasks…" message="Lists appear here as they are found." />;
  }
  if (filesWithTasksCount === 0) {
    return (
      <EmptyState
        icon="listChecks"
        title={filterMode === 'tag' ? NO_MATCH_TITLE : 'No tasks in this folder yet'}
        message="None of your notes has a checkbox yet. Your first task starts a list."
      >
        <Button
          icon="plus"
          label="Add task"
          hint="Type or dictate a new task"
          onPress={() => navigation.navigate('Capture')}
        />
        <SecondaryActions />
      </EmptyState>
    );
  }

  const isSingleFile = filesWithTasksCount === 1;
  const fileCount = formatCount(filesWithTasksCount, 'file');
  return (
    <EmptyState
      icon="tag"
      title={NO_MATCH_TITLE}
      message={
        <>
          {fileCount} {isSingleFile ? 'has tasks,\nbut it isn’t' : 'have tasks,\nbut none is'}{' '}
          tagged{' '}
          <AppText variant="bodyStrong" color="textMuted">
            {filterTag}
          </AppText>
          .
        </>
      }
    >
      <Button
        label={isSingleFile ? 'Show that file' : `Show all ${fileCount}`}
        hint="Turns the tag filter off"
        onPress={() => dispatch(settingsChanged({ filterMode: 'any' }))}
      />
      <SecondaryActions />
    </EmptyState>
  );
}

function SecondaryActions() {
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        label="Settings"
        hint="Opens the folder and filter settings"
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        style={styles.action}
      />
      <RescanButton style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md - spacing.xxs },
  action: { flexGrow: 1, minWidth: '45%' },
});
