import { Keyboard, StyleSheet, View } from 'react-native';
import type { Dictation } from '../../dictation/useDictation';
import { useKeyboardOverlap } from '../../hooks/useScreenInsets';
import type { RootState } from '../../store';
import { useAppSelector } from '../../store/hooks';
import { sizes, spacing, useIsLargeText, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LevelMeter } from '../dictation/LevelMeter';
import { MicButton } from '../dictation/MicButton';
import { Icon } from '../Icon';
import { ScreenFooter } from '../ScreenFooter';

interface CaptureFooterProps {
  dictation: Dictation;
  hasVoiceCommands: boolean;
  taskCount: number;
  onSave: () => void;
}

function selectFootnote({ settings, dictation }: RootState): string | null {
  if (!settings.dictationEnabled) return 'Dictation is off. Turn it on in the Settings tab.';
  if (dictation.permission === 'denied') return null;
  if (dictation.permission === 'granted') return 'Your voice stays on this iPhone';
  return 'The mic needs your OK. Your voice stays on this iPhone.';
}

export function CaptureFooter({
  dictation,
  hasVoiceCommands,
  taskCount,
  onSave,
}: CaptureFooterProps) {
  const { colors } = useTheme();
  const isSaving = useAppSelector(state => state.captureDraft.isSaving);
  const footnote = useAppSelector(selectFootnote);
  const isKeyboardOpen = useKeyboardOverlap() > 0;
  // The drafts need the height more than the hints do.
  const isLargeText = useIsLargeText();

  function startDictation() {
    Keyboard.dismiss();
    dictation.start();
  }

  return (
    <ScreenFooter>
      {dictation.isActive && hasVoiceCommands && !isLargeText && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          Say “next task” to start another one.
        </AppText>
      )}
      {dictation.isActive && <LevelMeter levels={dictation.levels} />}
      <View style={styles.row}>
        <MicButton dictation={{ ...dictation, start: startDictation }} size={sizes.button} />
        <Button
          label={taskCount > 1 ? `Add ${taskCount} tasks` : 'Add task'}
          hint="Writes to the chosen list"
          isDisabled={taskCount === 0}
          isBusy={isSaving}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
      {footnote !== null && !isKeyboardOpen && !(isLargeText && taskCount > 0) && (
        <View style={[styles.row, styles.footnote]}>
          <Icon
            name={dictation.isAvailable ? 'lock' : 'micOff'}
            size={13}
            color={colors.textMuted}
          />
          <AppText variant="footnote" color="textMuted" style={styles.text}>
            {footnote}
          </AppText>
        </View>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  saveButton: { flex: 1 },
  footnote: { justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1, textAlign: 'center' },
});
