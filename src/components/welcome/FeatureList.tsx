import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';

const FEATURES = [
  { icon: 'directory', title: 'Pick your notes folder', detail: 'Every checkbox becomes a task.' },
  {
    icon: 'file',
    title: 'Your files stay in charge',
    detail: 'Changes go straight back to the note.',
  },
  { icon: 'lock', title: 'No account, no import', detail: 'Nothing is uploaded.' },
] as const;

export function FeatureList() {
  return (
    <View style={styles.list}>
      {FEATURES.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.feature}>
          <IconBadge icon={icon} size={sizes.touchTarget} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
