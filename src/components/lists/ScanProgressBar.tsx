import { View } from 'react-native';
import type { RootState } from '../../store';
import { useAppSelector } from '../../store/hooks';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

/** A rescan of fewer files ends so soon that a bar would only make the list jump. */
const LONG_SCAN_FILE_COUNT = 100;

function selectVisibleProgress({ vault: { scanProgress, lastScanAt } }: RootState) {
  if (scanProgress === null) return null;
  return lastScanAt === null || scanProgress.totalCount >= LONG_SCAN_FILE_COUNT
    ? scanProgress
    : null;
}

export function ScanProgressBar() {
  const styles = useStyles();
  const progress = useAppSelector(selectVisibleProgress);
  if (!progress) return null;
  const { readCount, totalCount } = progress;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reading your notes"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={readCount}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * readCount) / totalCount}%` }]} />
      </View>
      <AppText variant="caption" color="textMuted">
        Reading your notes: {readCount.toLocaleString()} of {totalCount.toLocaleString()}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.separator },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
