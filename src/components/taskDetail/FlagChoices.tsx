import { StyleSheet, View } from 'react-native';
import { TASK_FLAGS, type TaskFlag } from '../../markdown';
import { spacing } from '../../theme';
import { FLAG_APPEARANCES } from '../flags';
import { PillButton } from '../Pill';

const CHOICES: TaskFlag[] = ['none', ...TASK_FLAGS];

interface FlagChoicesProps {
  flag: TaskFlag;
  onChange: (flag: TaskFlag) => void;
}

export function FlagChoices({ flag, onChange }: FlagChoicesProps) {
  return (
    <View role="radiogroup" aria-label="Flag" style={styles.choices}>
      {CHOICES.map(choice => (
        <PillButton
          key={choice}
          {...FLAG_APPEARANCES[choice]}
          role="radio"
          hint={choice === 'none' ? 'Takes the flag off the task' : 'Gives the task this flag'}
          isSelected={choice === flag}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
