import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services';
import type { AppLifecycle, Dialogs, KeyValueStorage } from '../../src/services/system';
import { createFakeServices } from '../fakes';
import { createFakeLifecycle } from '../fakes/lifecycle';
import { createFakeLinks, type FakeLinks } from '../fakes/links';
import type { FakePermissionGate } from '../fakes/permission';
import { createFakeSpeechRecognizer, previewSpeechScript } from '../fakes/speech';
import { createHttpFileSystem } from '../vault-server/httpFileSystem';
import { BrowserDatePicker } from './BrowserDatePicker';
import { requestConfirmation } from './requestConfirmation';

function createBrowserLinks(initialUrl: string | null): FakeLinks {
  const links = createFakeLinks(initialUrl);
  return {
    ...links,
    openUrl(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
      return links.openUrl(url);
    },
  };
}

function createBrowserLifecycle() {
  const lifecycle = createFakeLifecycle();
  const emitState = () => lifecycle.emit(document.hidden ? 'background' : 'foreground');
  document.addEventListener('visibilitychange', emitState);
  // Returning from an editor beside the browser changes the focus and not the visibility.
  window.addEventListener('focus', emitState);
  return lifecycle satisfies AppLifecycle;
}

/** iOS keeps a granted permission across launches. */
function persistPermission(name: string, gate: FakePermissionGate): void {
  const storageKey = `permission:${name}`;
  if (localStorage.getItem(storageKey) === 'granted') gate.setPermission('granted');
  const showPrompt = gate.requestPermission.bind(gate);
  gate.requestPermission = async () => {
    const status = await showPrompt();
    localStorage.setItem(storageKey, status);
    return status;
  };
}

export function createPreviewServices(initialUrl: string | null) {
  const { vaultServerUrl, feedbackApiUrl } = window.previewAddresses ?? {
    vaultServerUrl: String(process.env.EXPO_PUBLIC_VAULT_SERVER_URL),
    feedbackApiUrl: String(process.env.EXPO_PUBLIC_FEEDBACK_API_URL),
  };
  const fakes = createFakeServices({
    lifecycle: createBrowserLifecycle(),
    links: createBrowserLinks(initialUrl),
    speech: createFakeSpeechRecognizer({ script: previewSpeechScript }),
  });
  for (const name of ['calendar', 'reminders', 'speech'] as const) {
    persistPermission(name, fakes[name]);
  }
  const updateOnlineState = () => fakes.device.setOnline(navigator.onLine);
  window.addEventListener('online', updateOnlineState);
  window.addEventListener('offline', updateOnlineState);

  const dialogs: Dialogs = { requestConfirmation, DatePicker: BrowserDatePicker };
  const storage: KeyValueStorage = createAsyncStorage('settings');
  const scanStorage: KeyValueStorage = createAsyncStorage('scan');
  const fileSystem = createHttpFileSystem({
    serverUrl: vaultServerUrl,
    bookmarkStorage: createAsyncStorage('bookmark'),
  });
  return { ...fakes, dialogs, feedbackApiUrl, fileSystem, scanStorage, storage } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
