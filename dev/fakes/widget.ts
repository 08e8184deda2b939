import type { WidgetSnapshot, WidgetStore } from '../../src/services/widget';

export interface FakeWidgetStore extends WidgetStore {
  /** The last snapshot that was written. */
  getSnapshot(): WidgetSnapshot | null;
}

export function createFakeWidgetStore(): FakeWidgetStore {
  let lastSnapshot: WidgetSnapshot | null = null;

  return {
    writeSnapshot(snapshot) {
      lastSnapshot = snapshot;
      return Promise.resolve();
    },
    getSnapshot: () => lastSnapshot,
  };
}
