import type { FileContent, FileErrorCode } from '../services/fileSystem';
import type { VaultFile } from './types';
import type { WriteFailure } from './writeFailure';

/** A file with queued edits. The store shows its predicted content until the last one ends. */
export interface PendingFile {
  editCount: number;
  /** The store's record from before the first queued edit. */
  originalFile: VaultFile | undefined;
  /** What the latest read or write revealed about the disk. */
  diskState: FileContent | { errorCode: FileErrorCode } | null;
  /** A failed edit invalidates the predictions on which later queued edits were based. */
  earlierFailure: WriteFailure | null;
}

export interface WriteQueue {
  /** Clearing it abandons the queued edits. */
  pendingFiles: Map<string, PendingFile>;
  /** Runs `job` after all earlier jobs have settled. */
  enqueue<Result>(job: () => Promise<Result>): Promise<Result>;
}

export function createWriteQueue(): WriteQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return {
    pendingFiles: new Map(),
    enqueue(job) {
      const result = lastJob.then(job);
      lastJob = result.catch(() => undefined);
      return result;
    },
  };
}
