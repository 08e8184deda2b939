import { StyleSheet } from 'react-native';
import { TASK_FLAGS, type TaskFlag } from '../../markdown';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { FLAG_APPEARANCES } from '../flags';
import { PillButton } from '../Pill';

const CHOICES: TaskFlag[] = ['none', ...TASK_FLAGS];

interface FlagChoicesProps {
  flag: TaskFlag;
  onSelect: (flag: TaskFlag) => void;
}

export function FlagChoices({ flag, onSelect }: FlagChoicesProps) {
  return (
    <Card role="radiogroup" aria-label="Flag" style={styles.choices}>
      {CHOICES.map(choice => (
        <PillButton
          key={choice}
          {...FLAG_APPEARANCES[choice]}
          role="radio"
          hint={choice === 'none' ? 'Takes the flag off the task' : 'Gives the task this flag'}
          isSelected={choice === flag}
          onPress={() => onSelect(choice)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
