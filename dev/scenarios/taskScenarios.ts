import {
  FileSystemError,
  type DownloadStatus,
  type VaultFileSystem,
} from '../../src/services/fileSystem';

const READ_ONLY_PATH = 'Home/Kitchen refresh.md';
const DOWNLOADING_PATH = 'attachments/tiles-terracotta.png';
const FAILED_PATH = 'attachments/tiles-blue.png';

/** Makes one list of the sample vault read-only, so that a move out of it rolls back. */
export function lockKitchenList(disk: VaultFileSystem): VaultFileSystem {
  return {
    ...disk,
    replaceFile: (path, expectedContent, content) =>
      path === READ_ONLY_PATH
        ? Promise.reject(new FileSystemError('permissionDenied', `${path} is read-only`))
        : disk.replaceFile(path, expectedContent, content),
  };
}

/** One picture of the sample vault keeps downloading, and another has failed until a retry. */
export function keepPicturesInCloud(disk: VaultFileSystem): VaultFileSystem {
  const statuses = new Map<string, DownloadStatus>([
    [DOWNLOADING_PATH, 'downloading'],
    [FAILED_PATH, 'downloadFailed'],
  ]);
  return {
    ...disk,
    async listFiles(cursor) {
      const page = await disk.listFiles(cursor);
      const entries = page.entries.map(entry => ({
        ...entry,
        downloadStatus: statuses.get(entry.path) ?? entry.downloadStatus,
      }));
      return { ...page, entries };
    },
    requestDownloads(paths) {
      if (paths.includes(FAILED_PATH)) statuses.delete(FAILED_PATH);
      return disk.requestDownloads(paths);
    },
  };
}
