import { AccessibilityInfo } from 'react-native';
import { emulateSheets } from './emulateSheets';
import { emulateSubmitBehavior } from './emulateSubmitBehavior';
import './header.css';
import './phone.css';
import { reportLayoutMoves } from './reportLayoutMoves';

const LONG_PRESS_MS = 300;

/** On iOS a long press takes the touch from the scroll view; a browser would scroll anyway. */
function preventScrollAfterLongPress(): void {
  let touchStartedAt = 0;
  let isLongPress: boolean | null = null;

  function handleTouchStart(event: TouchEvent) {
    touchStartedAt = event.timeStamp;
    isLongPress = null;
  }

  function handleTouchMove(event: TouchEvent) {
    isLongPress ??= event.timeStamp - touchStartedAt >= LONG_PRESS_MS;
    if (isLongPress && event.cancelable) event.preventDefault();
  }

  document.addEventListener('touchstart', handleTouchStart, { capture: true });
  document.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
}

/** `Dimensions` reads the visual viewport, which on a desktop is wider than the app's column. */
function reportColumnWidth(): void {
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

export function emulatePhone(): void {
  preventScrollAfterLongPress();
  reportColumnWidth();
  reportLayoutMoves();
  emulateSheets();
  emulateSubmitBehavior();
  // react-native-web always reports a screen reader, which lengthens toasts and delays dictation.
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
  // react-native-web does not define this method.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
}
