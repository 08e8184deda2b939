import type { TaskFlag } from '../markdown/types';
import { Chip } from './Chip';
import { FLAG_APPEARANCES } from './flags';

interface FlagChipProps {
  flag: TaskFlag;
  onRemove?: () => void;
}

export function FlagChip({ flag, onRemove }: FlagChipProps) {
  return flag === 'none' ? null : <Chip {...FLAG_APPEARANCES[flag]} onRemove={onRemove} />;
}
