import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { selectCompletedCount } from '../../reward/rewardSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing, useIsLargeText } from '../../theme';
import { Pill } from '../Pill';
import { TabScreenTitle } from '../TabScreen';
import { ScanFailedNotice } from './ScanFailedNotice';
import { ScanProgressBar } from './ScanProgressBar';

interface ListsHeaderProps {
  hasRows: boolean;
  openCount: number;
}

export function ListsHeader({ hasRows, openCount }: ListsHeaderProps) {
  const currentDate = useCurrentDate();
  const completedCount = useAppSelector(state => selectCompletedCount(state, currentDate));
  const directoryName = useAppSelector(state => state.vault.directory?.name ?? '');
  const isLargeText = useIsLargeText();
  const completedPill = completedCount > 0 && (
    <Pill tone="accent" icon="check" label={`${completedCount} done today`} />
  );
  return (
    <View>
      <TabScreenTitle
        title="Lists"
        subtitle={hasRows ? `${directoryName} · ${openCount.toLocaleString()} open` : directoryName}
        accessory={!isLargeText && completedPill}
      />
      {isLargeText && completedPill && <View style={styles.pillRow}>{completedPill}</View>}
      <ScanProgressBar />
      {hasRows && <ScanFailedNotice subject="lists" />}
    </View>
  );
}

const styles = StyleSheet.create({
  pillRow: { alignItems: 'flex-start', marginBottom: spacing.md },
});
