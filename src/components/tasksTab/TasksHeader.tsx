import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { selectCompletedCount } from '../../reward/rewardSlice';
import { useAppSelector } from '../../store/hooks';
import { ScanFailedNotice } from '../lists/ScanFailedNotice';
import { ScanProgressBar } from '../lists/ScanProgressBar';
import { ProgressRing } from '../ProgressRing';
import { SearchField } from '../SearchField';
import { TabScreenTitle } from '../TabScreen';
import { formatDisplayDate } from '../../utils/dates';

interface TasksHeaderProps {
  /** The number of open tasks in Today. */
  todayCount: number;
  hasRows: boolean;
  /** The rows are search results. It lags behind `query`. */
  isSearching: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function TasksHeader({
  todayCount,
  hasRows,
  isSearching,
  query,
  onChangeQuery,
}: TasksHeaderProps) {
  const currentDate = useCurrentDate();
  const doneCount = useAppSelector(state => selectCompletedCount(state, currentDate));
  const totalCount = doneCount + todayCount;
  return (
    <View>
      <TabScreenTitle
        title="Tasks"
        subtitle={formatDisplayDate(parseISO(currentDate), 'Friday 5 February')}
        accessory={totalCount > 0 && <ProgressRing doneCount={doneCount} totalCount={totalCount} />}
      />
      <ScanProgressBar />
      {hasRows && <ScanFailedNotice subject="tasks" />}
      {(hasRows || isSearching || query !== '') && (
        <SearchField placeholder="Search all tasks" value={query} onChangeText={onChangeQuery} />
      )}
    </View>
  );
}
