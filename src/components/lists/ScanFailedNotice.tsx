import { StyleSheet } from 'react-native';
import { useRescan } from '../../lists/useRescan';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { Notice } from '../Notice';

/** After a failed scan, warns that the rows below it come from an earlier one. */
export function ScanFailedNotice({ subject }: { subject: 'lists' | 'tasks' }) {
  const { rescanVault } = useRescan();
  const hasScanFailed = useAppSelector(state => state.vault.scanStatus === 'failed');
  if (!hasScanFailed) return null;
  return (
    <Notice
      icon="warning"
      title="Your folder couldn’t be read"
      message={`These ${subject} may be out of date.`}
      action={{ label: 'Try again', hint: 'Reads your folder again', onPress: rescanVault }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
