import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { sizes, useTheme } from '../theme';
import { TickBurst } from './TickBurst';

const SIZE = sizes.statusCircle;
const CENTER = SIZE / 2;
const FILL_SPRING = { duration: 450, dampingRatio: 0.5 };
const FADE = { duration: 160, reduceMotion: ReduceMotion.Never };

/** Decorative: the row around it supplies the touch target and the checkbox role. */
export function StatusCircle({ isDone }: { isDone: boolean }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // A task that is already done when its row mounts gets no burst.
  const [hasBeenOpen, setHasBeenOpen] = useState(!isDone);
  if (!isDone && !hasBeenOpen) setHasBeenOpen(true);

  const fill = useSharedValue(isDone ? 1 : 0);
  useEffect(() => {
    const target = isDone ? 1 : 0;
    fill.set(
      isDone && !isMotionReduced ? withSpring(target, FILL_SPRING) : withTiming(target, FADE),
    );
  }, [fill, isDone, isMotionReduced]);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, fill.get()),
    transform: [{ scale: isMotionReduced ? 1 : fill.get() }],
  }));

  return (
    <View aria-hidden style={styles.container}>
      {isDone && hasBeenOpen && !isMotionReduced && <TickBurst />}
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={CENTER - 1}
          fill="none"
          stroke={isDone ? colors.accent : colors.controlBorder}
          strokeWidth={2}
        />
      </Svg>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.accent} />
          <Path
            d="M7.5 12.4l3 3 6-6.4"
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fill: { position: 'absolute' },
});
