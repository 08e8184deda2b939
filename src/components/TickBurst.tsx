import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { confettiColors } from '../theme';

const DOT_COUNT = 8;
const ORBIT_RADIUS = 20;
const BURST_SIZE = 48;
const BURST_DURATION_MS = 600;

const DOTS = Array.from({ length: DOT_COUNT }, (_, index) => {
  const angle = ((index + 0.4) / DOT_COUNT) * 2 * Math.PI;
  return {
    cx: BURST_SIZE / 2 + ORBIT_RADIUS * Math.cos(angle),
    cy: BURST_SIZE / 2 + ORBIT_RADIUS * Math.sin(angle),
    r: index % 2 === 0 ? 2.7 : 2,
    fill: confettiColors[index % confettiColors.length],
  };
});

export function BurstDots() {
  return (
    <Svg width={BURST_SIZE} height={BURST_SIZE}>
      {DOTS.map((dot, index) => (
        <Circle key={index} {...dot} />
      ))}
    </Svg>
  );
}

/** Plays once on mount, centred on its parent. */
export function TickBurst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.8, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.45, 1.1]) }],
  }));
  return (
    <Animated.View style={[styles.burst, animatedStyle]}>
      <BurstDots />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ burst: { position: 'absolute', pointerEvents: 'none' } });
