import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { EXIT_DURATION_MS } from '../../taskRows/toggleRow';

const SLIDE_DISTANCE = 72;
const EXIT = { duration: EXIT_DURATION_MS, reduceMotion: ReduceMotion.Never };

/** Slides its content out and collapses it. The parent must clip. With Reduce Motion it fades. */
export function RowExit({ isExiting, children }: PropsWithChildren<{ isExiting: boolean }>) {
  const isMotionReduced = useReducedMotion();
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isExiting ? 1 : 0, EXIT));
  }, [isExiting, progress]);
  const animatedStyle = useAnimatedStyle(() => {
    const movement = isMotionReduced ? 0 : progress.get();
    return {
      opacity: 1 - progress.get(),
      marginBottom: -height.get() * movement,
      transform: [{ translateX: SLIDE_DISTANCE * movement }],
    };
  });
  return (
    <Animated.View
      onLayout={event => height.set(event.nativeEvent.layout.height)}
      style={animatedStyle}
    >
      {children}
    </Animated.View>
  );
}
