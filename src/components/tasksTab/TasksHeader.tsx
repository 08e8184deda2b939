import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRescan } from '../../lists/useRescan';
import { selectCompletedCount } from '../../reward/rewardSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { ScanProgressBar } from '../lists/ScanProgressBar';
import { Notice } from '../Notice';
import { ProgressRing } from '../ProgressRing';
import { SearchField } from '../SearchField';
import { TabScreenTitle } from '../TabScreen';

interface TasksHeaderProps {
  /** The number of open tasks in Today. */
  todayCount: number;
  hasRows: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function TasksHeader({ todayCount, hasRows, query, onChangeQuery }: TasksHeaderProps) {
  const { rescanVault } = useRescan();
  const currentDate = useCurrentDate();
  const doneCount = useAppSelector(state => selectCompletedCount(state, currentDate));
  const hasScanFailed = useAppSelector(state => state.vault.scanStatus === 'failed');
  const totalCount = doneCount + todayCount;
  return (
    <View>
      <TabScreenTitle
        title="Tasks"
        subtitle={format(parseISO(currentDate), 'EEEE d MMMM')}
        accessory={totalCount > 0 && <ProgressRing doneCount={doneCount} totalCount={totalCount} />}
      />
      <ScanProgressBar />
      {hasScanFailed && hasRows && (
        <Notice
          icon="warning"
          title="Your folder couldn’t be read"
          message="These tasks may be out of date."
          action={{ label: 'Try again', hint: 'Reads your folder again', onPress: rescanVault }}
          style={styles.notice}
        />
      )}
      {(hasRows || query !== '') && (
        <SearchField placeholder="Search all tasks" value={query} onChangeText={onChangeQuery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
