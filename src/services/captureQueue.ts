import type { Unsubscribe } from './subscription';

export interface CaptureEntry {
  id: string;
  /** `app://capture?text=…`, percent-encoded for `decodeURIComponent`. */
  url: string;
}

/** The persistent queue that the Siri intent fills, possibly while no JavaScript runs. */
export interface CaptureQueue {
  /** Oldest first. */
  listEntries(): Promise<CaptureEntry[]>;
  addEntry(url: string): Promise<void>;
  removeEntry(id: string): Promise<void>;
  /** Calls `listener` after an entry is added, by the intent or by `addEntry`. */
  subscribe(listener: () => void): Unsubscribe;
}
