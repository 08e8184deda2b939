import { AccessibilityInfo } from 'react-native';

const MESSAGES = { start: 'Listening', stop: 'Dictation stopped' };

/** iOS sends no `announcementFinished` event for an announcement that it drops. */
const ANNOUNCEMENT_TIMEOUT_MS = 1500;

/** Resolves when VoiceOver has spoken the message, or at once when VoiceOver is off. */
export async function announceRecording(event: keyof typeof MESSAGES): Promise<void> {
  if (!(await AccessibilityInfo.isScreenReaderEnabled())) return;
  const message = MESSAGES[event];

  await new Promise<void>(resolve => {
    const timer = setTimeout(finishWaiting, ANNOUNCEMENT_TIMEOUT_MS);
    const subscription = AccessibilityInfo.addEventListener('announcementFinished', result => {
      if (result.announcement === message) finishWaiting();
    });
    function finishWaiting() {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
    AccessibilityInfo.announceForAccessibility(message);
  });
}
