import type { Services } from '../../src/services';
import { createFakeCalendarStore } from './calendar';
import { createFakeCaptureQueue } from './captureQueue';
import { createFakeDevice } from './device';
import { createFakeHaptics } from './haptics';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLinks } from './links';
import { createMemoryFileSystem, type MemoryFiles } from './memoryFileSystem';
import { createMemoryStorage } from './memoryStorage';
import { createFakeReminderStore } from './reminders';
import { createFakeSpeechRecognizer } from './speech';
import { createFakeWidgetStore } from './widget';

/** Fakes that import no React Native, so that the store also runs on plain Node. */
export function createHeadlessServices(files: MemoryFiles = {}) {
  return {
    calendar: createFakeCalendarStore(),
    captureQueue: createFakeCaptureQueue(),
    device: createFakeDevice(),
    dialogs: { requestConfirmation: () => Promise.resolve(true), DatePicker: () => null },
    // Nothing can listen on port 0, so a test that sends feedback must pass its stub's URL.
    feedbackApiUrl: 'http://127.0.0.1:0',
    fileSystem: createMemoryFileSystem(files),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    reminders: createFakeReminderStore(),
    scanStorage: createMemoryStorage(),
    speech: createFakeSpeechRecognizer(),
    storage: createMemoryStorage(),
    widget: createFakeWidgetStore(),
  } satisfies Services;
}
