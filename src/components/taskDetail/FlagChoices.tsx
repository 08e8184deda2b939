import { StyleSheet, View } from 'react-native';
import { TASK_FLAGS, type TaskFlag } from '../../markdown';
import { spacing } from '../../theme';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { Card } from '../Card';
import { FLAG_APPEARANCES } from '../flags';
import { PillButton } from '../Pill';

/** A selected pill is wider. In fixed pairs, a selection moves no pill to another line. */
const CHOICE_PAIRS = splitIntoBatches<TaskFlag>(['none', ...TASK_FLAGS], 2);

interface FlagChoicesProps {
  flag: TaskFlag;
  onSelect: (flag: TaskFlag) => void;
}

export function FlagChoices({ flag, onSelect }: FlagChoicesProps) {
  return (
    <Card role="radiogroup" aria-label="Flag" style={styles.card}>
      {CHOICE_PAIRS.map((pair, index) => (
        <View key={index} style={styles.pair}>
          {pair.map(choice => (
            <PillButton
              key={choice}
              {...FLAG_APPEARANCES[choice]}
              role="radio"
              hint={choice === 'none' ? 'Takes the flag off the task' : 'Gives the task this flag'}
              isSelected={choice === flag}
              onPress={() => onSelect(choice)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
