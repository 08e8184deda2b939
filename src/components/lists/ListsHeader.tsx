import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRescan } from '../../lists/useRescan';
import { selectCompletedCount } from '../../reward/rewardSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing, useIsLargeText } from '../../theme';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { TabScreenTitle } from '../TabScreen';
import { ScanProgressBar } from './ScanProgressBar';

interface ListsHeaderProps {
  hasRows: boolean;
  openCount: number;
}

export function ListsHeader({ hasRows, openCount }: ListsHeaderProps) {
  const { rescanVault } = useRescan();
  const currentDate = useCurrentDate();
  const completedCount = useAppSelector(state => selectCompletedCount(state, currentDate));
  const directoryName = useAppSelector(state => state.vault.directory?.name ?? '');
  const hasScanFailed = useAppSelector(state => state.vault.scanStatus === 'failed');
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
      {hasScanFailed && hasRows && (
        <Notice
          icon="warning"
          title="Your folder couldn’t be read"
          message="These lists may be out of date."
          action={{ label: 'Try again', hint: 'Reads your folder again', onPress: rescanVault }}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pillRow: { alignItems: 'flex-start', marginBottom: spacing.md },
  notice: { marginBottom: spacing.md },
});
