import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme';
import { AppPressable } from './AppPressable';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target and the only element that VoiceOver reads. */
export function SwitchRow({ hint, isOn, onChange, isDisabled = false, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      aria-label={row.title}
      accessibilityHint={hint}
      disabled={isDisabled}
      feedback="highlight"
      onPress={() => onChange(!isOn)}
    >
      <Row
        {...row}
        trailing={
          <View aria-hidden style={styles.switch}>
            <Switch
              value={isOn}
              disabled={isDisabled}
              trackColor={{ false: colors.controlBackground, true: colors.accent }}
              ios_backgroundColor={colors.controlBackground}
            />
          </View>
        }
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
