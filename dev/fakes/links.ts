import type { Links } from '../../src/services/system';
import { createEmitter } from './emitter';

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends Links {
  /** `openSystemSettings` records `SYSTEM_SETTINGS_URL`. */
  openedUrls: string[];
  /** Simulates a URL that opens the running app. */
  emitUrl(url: string): void;
  setInitialUrl(url: string | null): void;
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const emitter = createEmitter<string>();
  const openedUrls: string[] = [];
  let launchUrl = initialUrl;

  function openUrl(url: string) {
    openedUrls.push(url);
    return Promise.resolve();
  }

  return {
    openUrl,
    openSystemSettings: () => openUrl(SYSTEM_SETTINGS_URL),
    getInitialUrl: () => Promise.resolve(launchUrl),
    subscribe: emitter.subscribe,
    openedUrls,
    emitUrl: emitter.emit,
    setInitialUrl(url) {
      launchUrl = url;
    },
  };
}
