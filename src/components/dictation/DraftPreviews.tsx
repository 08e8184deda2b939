import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { DraftField } from '../../dictation/useDraftField';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { DraftChips } from './DraftChips';

const MAX_VISIBLE_PREVIEW_COUNT = 20;

interface DraftPreviewsProps {
  field: Pick<DraftField, 'previews' | 'keepPhrase'>;
  style?: StyleProp<ViewStyle>;
}

/** Goes under a field for new tasks: the chips of one task, or a line for each of several. */
export function DraftPreviews({ field: { previews, keepPhrase }, style }: DraftPreviewsProps) {
  const hasSeveralTasks = previews.length > 1;
  const hasChips = previews.some(({ dueDate, flag }) => dueDate !== null || flag !== 'none');
  if (!hasSeveralTasks && !hasChips) return null;
  return (
    <View style={[styles.list, style]}>
      {previews.slice(0, MAX_VISIBLE_PREVIEW_COUNT).map((preview, previewIndex) => (
        <View key={preview.segmentIndex} style={styles.preview}>
          {hasSeveralTasks && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {previewIndex + 1}. {preview.text}
            </AppText>
          )}
          <DraftChips preview={preview} onKeepPhrase={keepPhrase} />
        </View>
      ))}
      {previews.length > MAX_VISIBLE_PREVIEW_COUNT && (
        <AppText variant="caption" color="textMuted">
          and {previews.length - MAX_VISIBLE_PREVIEW_COUNT} more
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md }, preview: { gap: spacing.xs } });
