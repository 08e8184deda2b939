import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useAppSelector } from '../../store/hooks';
import { CONFETTI_PIECES, type ConfettiPiece } from './confettiPieces';

const DURATION_MS = 1700;
const SPIN_DEGREES = 540;

/** An overlay that plays whenever a tick finishes a list while its screen has the focus. */
export function Confetti() {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const finishedListCount = useAppSelector(state => state.reward.finishedListCount);
  const [playedCount, setPlayedCount] = useState(finishedListCount);
  const isPending = finishedListCount > playedCount;
  const canPlay = isFocused && !isMotionReduced;
  if (isPending && !canPlay) setPlayedCount(finishedListCount);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setPlayedCount(finishedListCount), DURATION_MS);
    return () => clearTimeout(timer);
  }, [finishedListCount, isPending]);
  return isPending && <ConfettiBurst key={finishedListCount} />;
}

function ConfettiBurst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View testID="confetti" aria-hidden style={styles.overlay}>
      {CONFETTI_PIECES.map((piece, index) => (
        <FlyingPiece key={index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

function FlyingPiece({ piece, progress }: { piece: ConfettiPiece; progress: SharedValue<number> }) {
  const { width, height } = useWindowDimensions();
  const { angle, spread, rotationDegrees } = piece;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    // Air slows the throw, while gravity speeds the fall.
    const reach = (0.4 + 0.6 * spread) * (1 - (1 - time) ** 4);
    const fall = 0.4 * height * time ** 2;
    return {
      opacity: interpolate(time, [0, 0.05, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * reach * 0.6 * width },
        { translateY: fall - Math.sin(angle) * reach * 0.48 * height },
        { rotate: `${rotationDegrees + (spread - 0.5) * 2 * SPIN_DEGREES * time}deg` },
        { scale: 1.3 },
      ],
    };
  });
  return <Animated.View style={[styles.piece, piece.style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute' },
});
