import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { IconName } from '../icons';

const TIPS: { icon: IconName; phrase: string; effect: string; isSpoken: boolean }[] = [
  { icon: 'calendar', phrase: 'by Friday', effect: 'sets the date', isSpoken: false },
  { icon: 'flag', phrase: 'flag important', effect: 'adds a flag', isSpoken: false },
  { icon: 'listTodo', phrase: 'next task', effect: 'starts another one', isSpoken: true },
  { icon: 'trash', phrase: 'scratch that', effect: 'drops the current one', isSpoken: true },
];

/** What an empty sheet understands. */
export function CaptureTips({ hasVoiceCommands }: { hasVoiceCommands: boolean }) {
  return (
    <View style={styles.tips}>
      <AppText variant="captionStrong" color="textMuted">
        {hasVoiceCommands ? 'Type it, or tap the mic and say it' : 'As you type'}
      </AppText>
      {TIPS.filter(tip => hasVoiceCommands || !tip.isSpoken).map(({ icon, phrase, effect }) => (
        <View key={phrase} style={styles.tip}>
          <View style={styles.icon}>
            <Icon name={icon} size={18} />
          </View>
          <AppText variant="note" color="textMuted" style={styles.text}>
            <AppText variant="noteStrong">“{phrase}”</AppText> {effect}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: sizes.statusCircle, alignItems: 'center' },
  text: { flex: 1 },
});
