import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { sizes, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const FILL_DURATION_MS = 450;
const DIMENSIONS = {
  small: { diameter: sizes.statusCircle, strokeWidth: 3.5, tickSize: 12 },
  large: { diameter: 52, strokeWidth: 5, tickSize: 22 },
};

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
  /** A large ring shows the remaining count and is read by VoiceOver; a small one is decorative. */
  size?: keyof typeof DIMENSIONS;
}

export function ProgressRing({ doneCount, totalCount, size = 'large' }: ProgressRingProps) {
  const { colors } = useTheme();
  const { diameter, strokeWidth, tickSize } = DIMENSIONS[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const openCount = totalCount - doneCount;
  const fraction = totalCount === 0 ? 0 : doneCount / totalCount;

  const progress = useSharedValue(fraction);
  useEffect(() => {
    progress.set(withTiming(fraction, { duration: FILL_DURATION_MS }));
  }, [fraction, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would draw a dot at zero length.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  const isLarge = size === 'large';
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible={isLarge}
      aria-hidden={!isLarge}
      role="img"
      aria-label={`${doneCount} of ${totalCount} done`}
      style={[styles.container, { width: diameter, height: diameter }]}
    >
      <View style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.separator} />
          <AnimatedCircle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {fraction === 1 && <Icon name="check" size={tickSize} strokeWidth={isLarge ? 2.5 : 4} />}
      {fraction < 1 && isLarge && (
        <AppText variant={openCount < 100 ? 'bodyStrong' : 'chip'} maxFontSizeMultiplier={1.1}>
          {openCount < 10_000 ? openCount : `${Math.floor(openCount / 1000)}k`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
