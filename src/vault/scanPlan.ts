import { MAX_FILE_BYTES, type FileEntry, type VaultFileSystem } from '../services/fileSystem';
import { forEachListingPage } from './forEachListingPage';
import { getFileId, isImagePath, isInsideAnyDirectory, isMarkdownPath } from './paths';
import type { VaultFile } from './types';
import { createUnavailableFile, getStat, type UnavailableCause } from './vaultFile';

/** Together they bound the parsing that one batch does without yielding to the screen. */
const MAX_BATCH_FILE_COUNT = 48;
const MAX_BATCH_BYTES = 128 * 1024;

export interface ScanPlan {
  /** New and changed files. */
  entriesToRead: FileEntry[];
  /** New records of files whose listing shows that they cannot be read. */
  unavailableFiles: VaultFile[];
  removedFileIds: string[];
  pathsToDownload: string[];
  hasPendingDownloads: boolean;
  images: FileEntry[];
  unreadableDirectoryPaths: string[];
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

function planNote(
  plan: ScanPlan,
  entry: FileEntry,
  knownFile: VaultFile | undefined,
  filterTag: string,
): void {
  const { path, downloadStatus } = entry;
  if (downloadStatus === 'downloaded' && knownFile && isUpToDate(knownFile, entry, filterTag))
    return;
  const markUnavailable = (cause: UnavailableCause) =>
    plan.unavailableFiles.push(
      createUnavailableFile({ path, stat: getStat(entry) }, cause, knownFile),
    );

  if (entry.byteCount > MAX_FILE_BYTES) {
    markUnavailable({ status: 'unreadable', errorCode: 'tooLarge' });
  } else if (downloadStatus === 'downloaded') {
    plan.entriesToRead.push(entry);
  } else {
    const status = downloadStatus === 'downloadFailed' ? 'downloadFailed' : 'downloading';
    if (status === 'downloading') plan.hasPendingDownloads = true;
    if (downloadStatus === 'notDownloaded') plan.pathsToDownload.push(path);
    if (knownFile?.status !== status) markUnavailable({ status });
  }
}

/** Lists the vault and compares it with `knownFiles`, reading no file. */
export async function planScan(
  fileSystem: VaultFileSystem,
  knownFiles: Map<string, VaultFile>,
  filterTag: string,
): Promise<ScanPlan> {
  const plan: ScanPlan = {
    entriesToRead: [],
    unavailableFiles: [],
    removedFileIds: [],
    pathsToDownload: [],
    hasPendingDownloads: false,
    images: [],
    unreadableDirectoryPaths: [],
  };
  const unlistedFileIds = new Set(knownFiles.keys());
  await forEachListingPage(fileSystem, page => {
    plan.unreadableDirectoryPaths.push(...page.unreadableDirectoryPaths);
    for (const entry of page.entries) {
      if (isMarkdownPath(entry.path)) {
        const fileId = getFileId(entry.path);
        unlistedFileIds.delete(fileId);
        planNote(plan, entry, knownFiles.get(fileId), filterTag);
      } else if (isImagePath(entry.path)) {
        plan.images.push(entry);
        if (entry.downloadStatus === 'downloading') plan.hasPendingDownloads = true;
      }
    }
  });
  plan.removedFileIds = [...unlistedFileIds].filter(
    fileId => !isInsideAnyDirectory(fileId, plan.unreadableDirectoryPaths),
  );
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
