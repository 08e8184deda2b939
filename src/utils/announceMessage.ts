import { AccessibilityInfo } from 'react-native';

/** Queued, because VoiceOver drops an announcement while it speaks the control that was just used. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
