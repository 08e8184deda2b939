import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEvent, Haptics } from '../system';

const playersByEvent: Record<HapticEvent, () => Promise<void>> = {
  taskCompleted: () => impactAsync(ImpactFeedbackStyle.Medium),
  listCompleted: () => notificationAsync(NotificationFeedbackType.Success),
  dragStarted: () => impactAsync(ImpactFeedbackStyle.Light),
  selectionChanged: () => selectionAsync(),
};

export const haptics: Haptics = {
  playHaptic(event) {
    // A missing haptic does not affect the action that it accompanies.
    playersByEvent[event]().catch(() => undefined);
  },
};
