import type { CaptureEntry, CaptureQueue } from '../../src/services/captureQueue';
import { createEmitter } from './emitter';

export interface FakeCaptureQueue extends CaptureQueue {
  getEntries(): CaptureEntry[];
}

/** `initialUrls` are the captures that Siri queued while the app was not running. */
export function createFakeCaptureQueue(initialUrls: string[] = []): FakeCaptureQueue {
  const emitter = createEmitter();
  // Ids stay unique across preview reloads, as the native queue's UUIDs do.
  const idPrefix = Math.random().toString(36).slice(2);
  let createdEntryCount = 0;
  const createEntry = (url: string) => ({ id: `${idPrefix}-${++createdEntryCount}`, url });
  let entries = initialUrls.map(createEntry);

  return {
    listEntries: () => Promise.resolve(entries),
    addEntry(url) {
      entries = [...entries, createEntry(url)];
      emitter.emit();
      return Promise.resolve();
    },
    removeEntry(id) {
      entries = entries.filter(entry => entry.id !== id);
      return Promise.resolve();
    },
    subscribe: emitter.subscribe,
    getEntries: () => entries,
  };
}
