import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { LEVEL_HISTORY_LENGTH } from '../../dictation/useDictation';
import { createStylesHook, radii, spacing } from '../../theme';

const BAR_WIDTH = 4;
const BAR_TIMING = { duration: 90 };
const SILENT_OPACITY = 0.35;

interface LevelMeterProps {
  levels: SharedValue<number[]>;
  barCount?: number;
  height?: number;
}

/** The latest audio levels as bars. It animates on the UI thread and never renders again. */
export function LevelMeter({
  levels,
  barCount = LEVEL_HISTORY_LENGTH,
  height = 40,
}: LevelMeterProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {Array.from({ length: barCount }, (_, barIndex) => (
        <LevelBar
          key={barIndex}
          levels={levels}
          levelIndex={LEVEL_HISTORY_LENGTH - barCount + barIndex}
          // A sine envelope tapers the bars towards both ends.
          maxHeight={height * Math.sin((Math.PI * (barIndex + 1)) / (barCount + 1))}
        />
      ))}
    </View>
  );
}

interface LevelBarProps {
  levels: SharedValue<number[]>;
  levelIndex: number;
  maxHeight: number;
}

function LevelBar({ levels, levelIndex, maxHeight }: LevelBarProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const levelStyle = useAnimatedStyle(() => {
    const level = levels.get().at(isMotionReduced ? -1 : levelIndex) ?? 0;
    if (isMotionReduced) {
      const opacity = SILENT_OPACITY + level * (1 - SILENT_OPACITY);
      return { height: Math.max(BAR_WIDTH, maxHeight / 2), opacity };
    }
    return { height: withTiming(Math.max(BAR_WIDTH, level * maxHeight), BAR_TIMING) };
  });
  return <Animated.View style={[styles.bar, levelStyle]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
