import type { KeyValueStorage } from '../services/system';

const STORAGE_KEY = 'captureJournal';

/** A write whose outcome is not known. It took place if the file has gained a `taskText` task. */
export interface CaptureAttempt {
  entryIds: string[];
  fileId: string;
  taskText: string;
  /** The number of tasks with `taskText` in the file before the write. */
  taskCount: number;
}

export interface JournalState {
  /** Entries that were written or rejected, but may still be in the queue. */
  handledIds: string[];
  attempt: CaptureAttempt | null;
}

/**
 * Keeps a queue entry from being added twice when its removal fails or the process ends first.
 * It bypasses redux-persist because an attempt must be in storage before its write starts.
 */
export interface CaptureJournal {
  loadState(): Promise<JournalState>;
  saveState(state: JournalState): Promise<void>;
}

async function readState(storage: KeyValueStorage): Promise<JournalState> {
  const json = await storage.getItem(STORAGE_KEY);
  try {
    const { handledIds = [], attempt = null } = JSON.parse(json ?? '{}') as Partial<JournalState>;
    return { handledIds: [...handledIds], attempt };
  } catch {
    return { handledIds: [], attempt: null };
  }
}

export function createCaptureJournal(storage: KeyValueStorage): CaptureJournal {
  let cachedState: JournalState | undefined;
  return {
    loadState: async () => (cachedState ??= await readState(storage)),
    async saveState(state) {
      cachedState = state;
      // The risk of a duplicate after a crash is no reason to withhold a capture.
      await storage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(() => undefined);
    },
  };
}
