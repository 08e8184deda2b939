import type { TaskFlag } from '../markdown/types';
import type { ToneName } from '../theme';
import type { IconName } from './icons';

interface FlagAppearance {
  label: string;
  icon?: IconName;
  tone: ToneName;
}

export const FLAG_APPEARANCES: Record<TaskFlag, FlagAppearance> = {
  none: { label: 'None', tone: 'neutral' },
  agentWorking: { label: 'Agent working', icon: 'bot', tone: 'violet' },
  needsInput: { label: 'Needs input', icon: 'question', tone: 'amber' },
  readyForReview: { label: 'Ready for review', icon: 'eye', tone: 'blue' },
  failed: { label: 'Failed', icon: 'warning', tone: 'red' },
  important: { label: 'Important', icon: 'star', tone: 'orange' },
};
