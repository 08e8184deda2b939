import { View } from 'react-native';
import { createStylesHook, radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { StatusCircle } from '../StatusCircle';
import { BurstDots } from '../TickBurst';

const MARKDOWN = '# Weekend\n- [x] Water the plants\n- [ ] Call the bank';

/** A note and the list that it becomes. As a picture, it does not scale with the text size. */
export function WelcomeIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.canvas}>
      <View style={styles.note}>
        <AppText variant="code" color="textMuted" allowFontScaling={false} style={styles.markdown}>
          {MARKDOWN}
        </AppText>
      </View>
      <View style={styles.list}>
        <View style={styles.task}>
          <View style={styles.circle}>
            <View style={styles.burst}>
              <BurstDots />
            </View>
            <StatusCircle isDone />
          </View>
          <AppText color="textMuted" allowFontScaling={false} style={styles.doneText}>
            Water the plants
          </AppText>
        </View>
        <View style={styles.separator} />
        <View style={styles.task}>
          <StatusCircle isDone={false} />
          <View style={styles.details}>
            <AppText allowFontScaling={false}>Call the bank</AppText>
            <Chip icon="calendar" label="Today" tone="accent" />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  canvas: { width: 316, height: 240, alignSelf: 'center' },
  note: {
    width: 250,
    height: 132,
    marginTop: spacing.sm,
    padding: spacing.lg + spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground,
    transform: [{ rotate: '-5deg' }],
  },
  markdown: { lineHeight: 24 },
  list: {
    position: 'absolute',
    top: 106,
    right: 0,
    width: 262,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.raised,
    transform: [{ rotate: '3deg' }],
  },
  task: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 1,
  },
  circle: { alignItems: 'center', justifyContent: 'center' },
  burst: { position: 'absolute' },
  doneText: { textDecorationLine: 'line-through' },
  separator: { height: 1, marginLeft: sizes.rowTextInset, backgroundColor: colors.separator },
  details: { alignItems: 'flex-start', gap: spacing.xs + spacing.xxs },
}));
