import type { CalendarStore } from './calendar';
import type { CaptureQueue } from './captureQueue';
import type { VaultFileSystem } from './fileSystem';
import type { ReminderStore } from './reminders';
import type { SpeechRecognizer } from './speech';
import type { AppLifecycle, Device, Dialogs, Haptics, KeyValueStorage, Links } from './system';
import type { WidgetStore } from './widget';

/** Every device capability. The entry point passes one implementation of each to `App`. */
export interface Services {
  calendar: CalendarStore;
  captureQueue: CaptureQueue;
  device: Device;
  dialogs: Dialogs;
  feedbackApiUrl: string;
  fileSystem: VaultFileSystem;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: Links;
  reminders: ReminderStore;
  /** The saved scan: one record for each file, apart from settings and drafts. */
  scanStorage: KeyValueStorage;
  speech: SpeechRecognizer;
  /** Settings and drafts. */
  storage: KeyValueStorage;
  widget: WidgetStore;
}
