export { expect } from '@playwright/test';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export { dragTo, swipeBy } from './gestures';
export { chooseDirectory, launchApp, openVault } from './navigation';
