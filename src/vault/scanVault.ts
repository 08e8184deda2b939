import { FileSystemError, type FileEntry, type FileReadResult } from '../services/fileSystem';
import type { AppThunk } from '../store';
import { getAllFiles, mapFilesById, type FileIndexUpdate } from './fileIndex';
import { getFileId } from './paths';
import { createReadBatches, planScan } from './scanPlan';
import { filesUpdated, imagesListed } from './scanReducer';
import { selectFile, selectFileIndex, selectHasVaultAccess } from './selectors';
import type { VaultFile } from './types';
import { createFileFromRead, getStat } from './vaultFile';
import { accessLost, scanCompleted, scanFailed, scanProgressed, scanStarted } from './vaultSlice';

/** Each published batch renders the screen, so a long scan publishes at this interval. */
const PUBLISH_INTERVAL_MS = 200;

type KnownFiles = Map<string, VaultFile>;

/** An edit since the scan started has newer knowledge of its file, which the scan must keep. */
function publishUpdate(update: FileIndexUpdate, knownFiles: KnownFiles): AppThunk {
  return (dispatch, getState, { writeQueue }) => {
    const isUnedited = (fileId: string) =>
      !writeQueue.pendingFiles.has(fileId) &&
      selectFile(getState(), fileId) === knownFiles.get(fileId);
    const files = update.files?.filter(file => isUnedited(file.id)) ?? [];
    const removedFileIds = update.removedFileIds?.filter(isUnedited) ?? [];
    if (files.length + removedFileIds.length > 0) dispatch(filesUpdated({ files, removedFileIds }));
  };
}

function readChangedFiles(
  entries: FileEntry[],
  knownFiles: KnownFiles,
  isSuperseded: () => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { filterTag } = getState().settings;
    const totalCount = entries.length;
    let readCount = 0;
    let publishedAt = 0;
    let files: VaultFile[] = [];
    for (const batch of createReadBatches(entries)) {
      const results = await services.fileSystem.readFiles(batch.map(entry => entry.path));
      if (isSuperseded()) return;
      batch.forEach((entry, index) => {
        const result: FileReadResult = results[index] ?? { errorCode: 'ioFailure' };
        const source = { path: entry.path, stat: getStat(entry) };
        const knownFile = knownFiles.get(getFileId(entry.path));
        files.push(createFileFromRead(source, result, filterTag, knownFile));
      });
      readCount += batch.length;
      if (readCount === totalCount || Date.now() - publishedAt >= PUBLISH_INTERVAL_MS) {
        dispatch(publishUpdate({ files }, knownFiles));
        dispatch(scanProgressed({ readCount, totalCount }));
        files = [];
        publishedAt = Date.now();
      }
    }
  };
}

function updateFromDisk(isSuperseded: () => boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileSystem } }) => {
    const knownFiles = mapFilesById(getAllFiles(selectFileIndex(getState())));
    const plan = await planScan(fileSystem, knownFiles, getState().settings.filterTag);
    if (isSuperseded()) return;
    dispatch(imagesListed(plan.images));
    dispatch(publishUpdate({ files: plan.unavailableFiles }, knownFiles));
    if (plan.pathsToDownload.length > 0) {
      // A refused request must not stop the scan; the next scan repeats it.
      await fileSystem.requestDownloads(plan.pathsToDownload).catch(() => undefined);
    }
    await dispatch(readChangedFiles(plan.entriesToRead, knownFiles, isSuperseded));
    if (isSuperseded()) return;
    dispatch(publishUpdate({ removedFileIds: plan.removedFileIds }, knownFiles));
    const { unreadableDirectoryPaths, hasPendingDownloads } = plan;
    dispatch(
      scanCompleted({ lastScanAt: Date.now(), unreadableDirectoryPaths, hasPendingDownloads }),
    );
  };
}

/** Brings the index up to date, reading only new and changed files. Supersedes a running scan. */
export function scanVault(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectHasVaultAccess(getState())) return;
    dispatch(scanStarted());
    const { scanId } = getState().vault;
    const isSuperseded = () => getState().vault.scanId !== scanId;
    try {
      await dispatch(updateFromDisk(isSuperseded));
    } catch (error) {
      if (isSuperseded()) return;
      const isAccessLost = error instanceof FileSystemError && error.code === 'accessLost';
      dispatch(isAccessLost ? accessLost() : scanFailed());
    }
  };
}
