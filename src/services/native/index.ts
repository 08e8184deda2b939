import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { createCalendarStore } from './calendar';
import { createCaptureQueue } from './captureQueue';
import { createDevice } from './device';
import { dialogs } from './dialogs';
import { createFileSystem } from './fileSystem';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createReminderStore } from './reminders';
import { createSpeechRecognizer } from './speech';
import { createWidgetStore } from './widget';

/** Only a debug build can use this: metro.config.js fails a release that has no https address. */
const LOCAL_FEEDBACK_API_URL = 'http://localhost:8787';

function getFeedbackApiUrl(): string {
  const url: unknown = process.env.EXPO_PUBLIC_FEEDBACK_API_URL;
  return typeof url === 'string' ? url : LOCAL_FEEDBACK_API_URL;
}

export function createNativeServices(): Services {
  return {
    calendar: createCalendarStore(),
    captureQueue: createCaptureQueue(),
    device: createDevice(),
    dialogs,
    feedbackApiUrl: getFeedbackApiUrl(),
    fileSystem: createFileSystem(),
    haptics,
    lifecycle,
    links,
    reminders: createReminderStore(),
    // Separate databases, so that damage to the large scan cannot affect settings and drafts.
    scanStorage: createAsyncStorage('scan'),
    speech: createSpeechRecognizer(),
    storage: createAsyncStorage('settings'),
    widget: createWidgetStore(),
  };
}
