import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ToneName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface IconBadgeProps {
  icon: IconName;
  size: number;
  tone?: ToneName;
}

const LARGE_BADGE_SIZE = 64;

/** An icon on a filled circle. */
export function IconBadge({ icon, size, tone = 'accent' }: IconBadgeProps) {
  const { background, foreground } = useTheme().tones[tone];
  const isLarge = size >= LARGE_BADGE_SIZE;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Icon
        name={icon}
        size={isLarge ? size * 0.46 : 22}
        color={foreground}
        strokeWidth={isLarge ? 1.6 : 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
