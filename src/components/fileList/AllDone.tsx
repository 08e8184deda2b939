import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';
import { EmptyState } from '../EmptyState';
import { CONFETTI_PIECES } from './confettiPieces';

const FADE_IN = FadeIn.duration(350).reduceMotion(ReduceMotion.Never);
const ARC_HEIGHT = 112;
const ARC_HALF_WIDTH = 134;
/** The nearest pieces lie this far out, as a fraction of the arc, and so clear the badge. */
const INNER_FRACTION = 0.64;

interface AllDoneProps {
  taskCount: number;
  /** No completed tasks follow, so the state takes more of the screen. */
  isSpacious: boolean;
}

export function AllDone({ taskCount, isSpacious }: AllDoneProps) {
  return (
    <Animated.View entering={FADE_IN} style={isSpacious && styles.spacious}>
      <View style={styles.content}>
        <View aria-hidden style={styles.arcCenter}>
          {CONFETTI_PIECES.map(({ angle, spread, rotationDegrees, style }, index) => {
            const reach = INNER_FRACTION + (1 - INNER_FRACTION) * spread;
            const transform = [
              { translateX: Math.cos(angle) * reach * ARC_HALF_WIDTH },
              { translateY: -Math.sin(angle) * reach * ARC_HEIGHT },
              { rotate: `${rotationDegrees}deg` },
            ];
            return <View key={index} style={[styles.piece, style, { transform }]} />;
          })}
        </View>
        <EmptyState
          icon="check"
          title="All done here"
          message={`You finished ${taskCount === 1 ? 'it' : `all ${taskCount}`}. Enjoy it.`}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spacious: { paddingVertical: spacing.xxl + spacing.lg },
  content: { paddingTop: spacing.xxl + spacing.sm },
  arcCenter: {
    position: 'absolute',
    top: ARC_HEIGHT + spacing.xs,
    left: '50%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  piece: { position: 'absolute' },
});
