import { MAX_FILE_BYTES, type FileEntry } from '../services/fileSystem';
import type { VaultListing } from './listVault';
import { isInsideAnyDirectory } from './paths';
import type { VaultFile } from './types';
import { createUnavailableFile, getStat } from './vaultFile';

/** Together they bound the parsing that one batch does without yielding to the screen. */
const MAX_BATCH_FILE_COUNT = 64;
const MAX_BATCH_BYTES = 128 * 1024;

export interface ScanPlan {
  /** New and changed files. */
  entriesToRead: FileEntry[];
  /** New records of files whose listing shows that they cannot be read. */
  unavailableFiles: VaultFile[];
  removedFileIds: string[];
  pathsToDownload: string[];
  hasPendingDownloads: boolean;
}

function isUpToDate(file: VaultFile, entry: FileEntry, filterTag: string): boolean {
  const isStatUnchanged =
    file.stat?.modifiedAt === entry.modifiedAt &&
    file.stat.byteCount === entry.byteCount &&
    file.path === entry.path;
  if (!isStatUnchanged) return false;
  if (file.status === 'ready') return file.filterTag === filterTag;
  // Any other error may pass without a change to the file.
  return file.errorCode === 'invalidUtf8' || file.errorCode === 'tooLarge';
}

export function planScan(
  listing: VaultListing,
  knownFiles: Map<string, VaultFile>,
  filterTag: string,
): ScanPlan {
  const plan: ScanPlan = {
    entriesToRead: [],
    unavailableFiles: [],
    removedFileIds: [],
    pathsToDownload: [],
    hasPendingDownloads: false,
  };
  listing.notesById.forEach((entry, fileId) => {
    const knownFile = knownFiles.get(fileId);
    const { path, downloadStatus } = entry;
    if (downloadStatus === 'downloaded' && knownFile && isUpToDate(knownFile, entry, filterTag)) {
      return;
    }
    const source = { path, stat: getStat(entry) };
    if (entry.byteCount > MAX_FILE_BYTES) {
      const cause = { status: 'unreadable', errorCode: 'tooLarge' } as const;
      plan.unavailableFiles.push(createUnavailableFile(source, cause, knownFile));
    } else if (downloadStatus === 'downloaded') {
      plan.entriesToRead.push(entry);
    } else {
      const status = downloadStatus === 'downloadFailed' ? 'downloadFailed' : 'downloading';
      if (status === 'downloading') plan.hasPendingDownloads = true;
      if (downloadStatus === 'notDownloaded') plan.pathsToDownload.push(path);
      if (knownFile?.status !== status) {
        plan.unavailableFiles.push(createUnavailableFile(source, { status }, knownFile));
      }
    }
  });
  knownFiles.forEach((_, fileId) => {
    if (listing.notesById.has(fileId)) return;
    if (isInsideAnyDirectory(fileId, listing.unreadableDirectoryPaths)) return;
    plan.removedFileIds.push(fileId);
  });
  return plan;
}

export function createReadBatches(entries: FileEntry[]): FileEntry[][] {
  const batches: FileEntry[][] = [];
  let batch: FileEntry[] = [];
  let batchBytes = 0;
  for (const entry of entries) {
    batch.push(entry);
    batchBytes += entry.byteCount;
    if (batch.length === MAX_BATCH_FILE_COUNT || batchBytes >= MAX_BATCH_BYTES) {
      batches.push(batch);
      batch = [];
      batchBytes = 0;
    }
  }
  return batch.length > 0 ? [...batches, batch] : batches;
}
