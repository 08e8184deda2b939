import type { VaultDirectory, VaultFileSystem } from '../services/fileSystem';
import type { AppThunk } from '../store';
import { scanVault } from './scanVault';
import { accessLost, accessRestored, directoryChanged, scanFailed } from './vaultSlice';

/** Opens the directory behind the stored bookmark, then scans it. */
export function restoreVault(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, writeQueue }) => {
    // Queued, so that a tick on the saved scan waits until access is restored.
    const access = await writeQueue
      .enqueue(() => services.fileSystem.restoreAccess())
      .catch(() => null);
    if (access === null) {
      dispatch(scanFailed());
    } else if (access.status === 'ok') {
      dispatch(accessRestored(access.directory));
      await dispatch(scanVault());
    } else if (getState().vault.directory !== null) {
      dispatch(accessLost());
    }
  };
}

/** Shows the system picker. Resolves as soon as the scan has started. */
export function chooseDirectory(): AppThunk<Promise<'chosen' | 'cancelled' | 'failed'>> {
  return async (dispatch, getState, { services, writeQueue }) => {
    let directory: VaultDirectory | null;
    try {
      directory = await services.fileSystem.pickDirectory();
    } catch {
      return 'failed';
    }
    if (directory === null) return 'cancelled';
    const isSameDirectory = directory.id === getState().vault.directory?.id;
    // The paths of queued edits would now lead into the new directory.
    if (!isSameDirectory) writeQueue.pendingFiles.clear();
    dispatch(isSameDirectory ? accessRestored(directory) : directoryChanged(directory));
    void dispatch(scanVault());
    return 'chosen';
  };
}

const downloadBatches = new WeakMap<VaultFileSystem, Set<string>>();

/**
 * Starts or retries the download of a note or an image. Calls in the same tick, as from thumbnails
 * that mount together, share one request and one scan.
 */
export function downloadFile(path: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { fileSystem } }) => {
    const openBatch = downloadBatches.get(fileSystem);
    if (openBatch) {
      openBatch.add(path);
      return;
    }
    const batch = new Set([path]);
    downloadBatches.set(fileSystem, batch);
    await Promise.resolve();
    downloadBatches.delete(fileSystem);
    // The scan reports the outcome, a refused request included.
    await fileSystem.requestDownloads([...batch]).catch(() => undefined);
    await dispatch(scanVault());
  };
}
