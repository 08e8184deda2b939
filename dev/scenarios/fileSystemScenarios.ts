import { FileSystemError, type VaultFileSystem } from '../../src/services/fileSystem';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';

const DOWNLOAD_DURATION_MS = 1500;
const SLOW_READ_MS_PER_FILE = 400;

const CLOUD_FILES = {
  'Lisbon trip.md': '---\ntags: [todo]\n---\n- [ ] Book the airport train\n',
  'Taxes.md': '---\ntags: [todo]\n---\n- [ ] Collect the receipts\n- [ ] Send the return\n',
};

/** Adds two files in memory: one that keeps downloading, and a failed one that a retry fetches. */
export function addCloudFiles(disk: VaultFileSystem): VaultFileSystem {
  const cloud = createMemoryFileSystem(CLOUD_FILES);
  cloud.setDownloadStatus('Lisbon trip.md', 'downloading');
  cloud.setDownloadStatus('Taxes.md', 'downloadFailed');
  const getOwner = (path: string) => (path in CLOUD_FILES ? cloud : disk);

  return {
    ...disk,
    async listFiles(cursor) {
      const page = await disk.listFiles(cursor);
      const diskEntries = page.entries.filter(entry => getOwner(entry.path) === disk);
      const cloudEntries = cursor === null ? (await cloud.listFiles(null)).entries : [];
      return { ...page, entries: [...diskEntries, ...cloudEntries] };
    },
    readFiles: async paths =>
      (await Promise.all(paths.map(path => getOwner(path).readFiles([path])))).flat(),
    replaceFile: (path, expectedContent, content) =>
      getOwner(path).replaceFile(path, expectedContent, content),
    requestDownloads(paths) {
      if (paths.includes('Taxes.md')) {
        setTimeout(() => cloud.setDownloadStatus('Taxes.md', 'downloaded'), DOWNLOAD_DURATION_MS);
      }
      return cloud.requestDownloads(paths);
    },
  };
}

export function loseAccessUntilPick(disk: VaultFileSystem): VaultFileSystem {
  let isAccessLost = true;

  return {
    ...disk,
    pickDirectory() {
      isAccessLost = false;
      return disk.pickDirectory();
    },
    restoreAccess: () =>
      isAccessLost ? Promise.resolve({ status: 'lost' }) : disk.restoreAccess(),
  };
}

export function failWrites(disk: VaultFileSystem): VaultFileSystem {
  const rejectWrite = (path: string) =>
    Promise.reject(new FileSystemError('diskFull', `No space left to write ${path}`));
  return { ...disk, replaceFile: rejectWrite, createFile: rejectWrite };
}

export function delayReads(disk: VaultFileSystem): VaultFileSystem {
  return {
    ...disk,
    async readFiles(paths) {
      await new Promise(resolve => setTimeout(resolve, paths.length * SLOW_READ_MS_PER_FILE));
      return disk.readFiles(paths);
    },
  };
}
