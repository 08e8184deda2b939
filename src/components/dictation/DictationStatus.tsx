import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { FieldDictation } from '../../dictation/useFieldDictation';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { PillButton } from '../Pill';
import { DictationNotice } from './DictationNotice';
import { LevelMeter } from './LevelMeter';
import { STATUS_LABELS } from './statusLabels';

interface DictationStatusProps {
  dictation: FieldDictation;
  style?: StyleProp<ViewStyle>;
}

/** Goes under a field: the level meter and Cancel during a recording, else any notice. */
export function DictationStatus({ dictation, style }: DictationStatusProps) {
  const { status, noticeCode, levels, cancel } = dictation;
  if (status === 'idle') return noticeCode && <DictationNotice code={noticeCode} style={style} />;
  return (
    <View style={[styles.row, style]}>
      <LevelMeter levels={levels} barCount={7} height={24} />
      <AppText variant="captionStrong" color="textMuted" style={styles.label}>
        {STATUS_LABELS[status]}
      </AppText>
      <PillButton
        label="Cancel"
        accessibilityLabel="Cancel dictation"
        hint="Removes the words just dictated"
        onPress={cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
