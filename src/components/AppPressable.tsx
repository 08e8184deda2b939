import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../theme';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  accessibilityHint: string;
  /** `dim` suits buttons and `highlight` suits rows. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label and a hint, and it shows the press. */
export function AppPressable({
  role = 'button',
  feedback = 'dim',
  style,
  ...props
}: AppPressableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dim: { opacity: 0.6 },
  highlight: { backgroundColor: colors.controlBackground },
}));
