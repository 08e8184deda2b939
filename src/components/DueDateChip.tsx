import { useCurrentDate } from '../hooks/useCurrentDate';
import { Chip } from './Chip';
import { formatDueDate } from './dueDateLabel';

interface DueDateChipProps {
  /** `YYYY-MM-DD`. */
  dueDate: string;
  onRemove?: () => void;
}

export function DueDateChip({ dueDate, onRemove }: DueDateChipProps) {
  const currentDate = useCurrentDate();
  const isEmphasized = dueDate === currentDate || onRemove !== undefined;
  return (
    <Chip
      icon="calendar"
      label={formatDueDate(dueDate, currentDate)}
      tone={isEmphasized ? 'accent' : 'neutral'}
      onRemove={onRemove}
    />
  );
}
