import type { VaultFileSystem } from '../services/fileSystem';
import type { AppThunk } from '../store';
import { scanVault } from '../vault/scanVault';

const openBatches = new WeakMap<VaultFileSystem, Set<string>>();

/** Thumbnails that mount together share one request and one scan, which lists the whole vault. */
export function downloadImage(path: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { fileSystem } }) => {
    const openBatch = openBatches.get(fileSystem);
    if (openBatch) {
      openBatch.add(path);
      return;
    }
    const batch = new Set([path]);
    openBatches.set(fileSystem, batch);
    // The other effects of the same commit run before this continues.
    await Promise.resolve();
    openBatches.delete(fileSystem);
    await fileSystem.requestDownloads([...batch]).catch(() => undefined);
    await dispatch(scanVault());
  };
}
