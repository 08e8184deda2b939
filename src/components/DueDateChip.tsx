import { useCurrentDate } from '../hooks/useCurrentDate';
import { Chip } from './Chip';
import { formatDueDate } from './dueDateLabel';

interface DueDateChipProps {
  /** `YYYY-MM-DD`. */
  dueDate: string;
  isDone?: boolean;
  onRemove?: () => void;
}

export function DueDateChip({ dueDate, isDone = false, onRemove }: DueDateChipProps) {
  const currentDate = useCurrentDate();
  const isEmphasized = (dueDate === currentDate && !isDone) || onRemove !== undefined;
  return (
    <Chip
      icon="calendar"
      label={formatDueDate(dueDate, currentDate, isDone)}
      tone={isEmphasized ? 'accent' : 'neutral'}
      onRemove={onRemove}
    />
  );
}
