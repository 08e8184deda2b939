import type { VaultFileSystem } from '../../src/services/fileSystem';
import { emulateLargeText } from '../browser/emulateLargeText';
import type { PreviewServices } from '../browser/previewServices';
import { addCloudFiles, delayReads, failWrites, loseAccessUntilPick } from './fileSystemScenarios';
import { speechScenarios } from './speechScenarios';
import { keepPicturesInCloud, lockKitchenList } from './taskScenarios';

type Scenario = (services: PreviewServices) => void;

function wrapFileSystem(wrap: (fileSystem: VaultFileSystem) => VaultFileSystem): Scenario {
  return services => {
    services.fileSystem = wrap(services.fileSystem);
  };
}

/** The names that `?scenario=` accepts. Each changes the stand-ins before the app starts. */
const SCENARIOS: Record<string, Scenario> = {
  offline: ({ device }) => device.setOnline(false),
  'permission-denied': ({ calendar, reminders, speech }) => {
    for (const gate of [calendar, reminders, speech]) gate.setPermission('denied');
  },
  ...speechScenarios,
  'download-failed': wrapFileSystem(addCloudFiles),
  'access-lost': wrapFileSystem(loseAccessUntilPick),
  'write-failed': wrapFileSystem(failWrites),
  'read-only-list': wrapFileSystem(lockKitchenList),
  'cloud-pictures': wrapFileSystem(keepPicturesInCloud),
  'slow-scan': wrapFileSystem(delayReads),
  'large-text': emulateLargeText,
  'reminders-empty': ({ reminders }) => reminders.setReminders([]),
  'reminders-loading': ({ reminders }) => {
    reminders.listIncompleteReminders = () => new Promise(() => undefined);
  },
  'reminders-read-only': ({ reminders }) => {
    reminders.completeReminders = () => Promise.reject(new Error('Reminder list is read-only'));
  },
  'reminders-failed': ({ reminders }) => {
    reminders.listIncompleteReminders = () => Promise.reject(new Error('Reminder fetch failed'));
  },
};

export function applyScenarios(services: PreviewServices, names: string[]): void {
  for (const name of names.filter(Boolean)) {
    const applyScenario = SCENARIOS[name];
    if (!applyScenario) {
      const knownNames = Object.keys(SCENARIOS).join(', ');
      throw new Error(`Unknown scenario "${name}", expected one of: ${knownNames}`);
    }
    applyScenario(services);
  }
}
