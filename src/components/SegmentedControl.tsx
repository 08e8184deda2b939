import { View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createStylesHook, radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const TRACK_INSET = 6;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; hint: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            accessibilityHint={option.hint}
            onPress={() => {
              haptics.playHaptic('selectionChanged');
              onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexDirection: 'row', paddingHorizontal: spacing.xxs },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.chip + spacing.xxs,
    backgroundColor: colors.controlBackground,
  },
  touchTarget: { minHeight: sizes.touchTarget, paddingVertical: TRACK_INSET + spacing.xxs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
