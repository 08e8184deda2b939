import axios, { isAxiosError } from 'axios';
import {
  FileSystemError,
  type FileErrorCode,
  type VaultAccess,
  type VaultDirectory,
  type VaultFileSystem,
} from '../../src/services/fileSystem';
import type { KeyValueStorage } from '../../src/services/system';

export interface HttpFileSystemOptions {
  serverUrl: string;
  /** Stands in for the Keychain: holds the id of the picked directory. */
  bookmarkStorage: KeyValueStorage;
  /** A browser sets Origin itself; any other caller passes it here. */
  headers?: Record<string, string>;
}

const BOOKMARK_KEY = 'directoryId';

function toFileSystemError(error: unknown): FileSystemError {
  const body = isAxiosError<{ code?: FileErrorCode; message?: string }>(error)
    ? error.response?.data
    : undefined;
  return new FileSystemError(body?.code ?? 'ioFailure', body?.message ?? String(error));
}

/** The client of the vault server. */
export function createHttpFileSystem(options: HttpFileSystemOptions): VaultFileSystem {
  const { serverUrl, bookmarkStorage, headers } = options;
  const client = axios.create({ baseURL: serverUrl, headers, proxy: false });

  async function callMethod<Result>(name: keyof VaultFileSystem, body = {}): Promise<Result> {
    try {
      return (await client.post<Result>(`/${name}`, body)).data;
    } catch (error) {
      throw toFileSystemError(error);
    }
  }

  return {
    async pickDirectory() {
      const directory = await callMethod<VaultDirectory>('pickDirectory');
      await bookmarkStorage.setItem(BOOKMARK_KEY, directory.id);
      return directory;
    },
    async restoreAccess() {
      const directoryId = await bookmarkStorage.getItem(BOOKMARK_KEY);
      if (directoryId === null) return { status: 'none' };
      const access = await callMethod<VaultAccess>('restoreAccess');
      const isSameDirectory = access.status === 'ok' && access.directory.id === directoryId;
      return isSameDirectory ? access : { status: 'lost' };
    },
    listFiles: cursor => callMethod('listFiles', { cursor }),
    readFiles: paths => callMethod('readFiles', { paths }),
    replaceFile: (path, expectedContent, content) =>
      callMethod('replaceFile', { path, expectedContent, content }),
    createFile: (path, content) => callMethod('createFile', { path, content }),
    // Every file on a local disk is already downloaded.
    requestDownloads: () => Promise.resolve(),
    getFileUri: path => `${serverUrl}/image?path=${encodeURIComponent(path)}`,
  };
}
