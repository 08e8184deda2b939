import {
  FileSystemError,
  type DownloadStatus,
  type FileContent,
  type FileEntry,
  type FileErrorCode,
  type FileStat,
  type VaultDirectory,
  type VaultFileSystem,
} from '../../src/services/fileSystem';
import {
  assertValidPath,
  assertWithinSizeLimit,
  captureReadResult,
  decodeContent,
  encodeContent,
  isHiddenPath,
} from '../fileRules';

export type MemoryFiles = Record<string, string | Uint8Array>;

type FallibleMethod = Exclude<keyof VaultFileSystem, 'getFileUri'>;

interface MemoryFile extends FileEntry {
  content: string | Uint8Array;
}

export interface MemoryFileSystemOptions {
  directory?: VaultDirectory;
  /** Whether `restoreAccess` finds a bookmark before any pick. */
  isDirectoryPicked?: boolean;
  pageSize?: number;
}

export interface MemoryFileSystem extends VaultFileSystem {
  /** Undefined when no file has this path. */
  getContent(path: string): string | Uint8Array | undefined;
  /** Simulates another writer. `modifiedAt` advances unless it is given. */
  setContent(path: string, content: string | Uint8Array, stat?: { modifiedAt: number }): void;
  deleteFile(path: string): void;
  setDownloadStatus(path: string, status: DownloadStatus): void;
  /** A successful pick restores access. */
  setAccessLost(isLost: boolean): void;
  cancelNextPick(): void;
  /** Fails the next call, or the next one for `path`. `readFiles` fails one result. */
  failNext(method: FallibleMethod, errorCode: FileErrorCode, filter?: { path?: string }): void;
}

const FIRST_MODIFIED_AT = Date.UTC(2027, 0, 1);

export function createMemoryFileSystem(
  initialFiles: MemoryFiles = {},
  options: MemoryFileSystemOptions = {},
): MemoryFileSystem {
  const { directory = { id: 'memory-vault', name: 'Notes' }, pageSize = 3 } = options;
  const files = new Map<string, MemoryFile>();
  const failures: { method: FallibleMethod; errorCode: FileErrorCode; path?: string }[] = [];
  let isDirectoryPicked = options.isDirectoryPicked ?? false;
  let isAccessLost = false;
  let isNextPickCancelled = false;
  let lastModifiedAt = FIRST_MODIFIED_AT;

  function storeFile(path: string, content: string | Uint8Array, stat?: { modifiedAt: number }) {
    lastModifiedAt += 1000;
    const modifiedAt = stat?.modifiedAt ?? lastModifiedAt;
    const byteCount = (typeof content === 'string' ? new TextEncoder().encode(content) : content)
      .length;
    files.set(path, { path, content, modifiedAt, byteCount, downloadStatus: 'downloaded' });
    return { modifiedAt, byteCount };
  }

  function throwScheduledFailure(method: FallibleMethod, path?: string) {
    const failure = failures.find(item => item.method === method && (item.path ?? path) === path);
    if (!failure) return;
    failures.splice(failures.indexOf(failure), 1);
    throw new FileSystemError(failure.errorCode, `Scheduled ${failure.errorCode} in ${method}`);
  }

  /** Runs `operation` asynchronously, as a native call would, after the checks common to all. */
  async function runOperation<T>(method: FallibleMethod, path: string | null, operation: () => T) {
    await Promise.resolve();
    if (isAccessLost) throw new FileSystemError('accessLost', 'The bookmark is not valid');
    if (method !== 'readFiles') throwScheduledFailure(method, path ?? undefined);
    return operation();
  }

  function getFile(path: string): MemoryFile {
    assertValidPath(path);
    const file = files.get(path);
    if (!file) throw new FileSystemError('notFound', `${path} does not exist`);
    return file;
  }

  function readFile(path: string): FileContent {
    const { content, modifiedAt, byteCount, downloadStatus } = getFile(path);
    if (downloadStatus !== 'downloaded') {
      throw new FileSystemError('notDownloaded', `${path} has download status ${downloadStatus}`);
    }
    assertWithinSizeLimit(path, byteCount);
    const text = typeof content === 'string' ? content : decodeContent(path, content);
    return { content: text, modifiedAt, byteCount };
  }

  function writeFile(path: string, content: string): FileStat {
    encodeContent(path, content);
    return storeFile(path, content);
  }

  for (const [path, content] of Object.entries(initialFiles)) storeFile(path, content);

  return {
    async pickDirectory() {
      await Promise.resolve();
      throwScheduledFailure('pickDirectory');
      if (isNextPickCancelled) {
        isNextPickCancelled = false;
        return null;
      }
      isDirectoryPicked = true;
      isAccessLost = false;
      return directory;
    },
    async restoreAccess() {
      await Promise.resolve();
      throwScheduledFailure('restoreAccess');
      if (isAccessLost) return { status: 'lost' };
      return isDirectoryPicked ? { status: 'ok', directory } : { status: 'none' };
    },
    listFiles: cursor =>
      runOperation('listFiles', null, () => {
        const paths = [...files.keys()].filter(
          path => path > (cursor ?? '') && !isHiddenPath(path),
        );
        const pagePaths = paths.sort().slice(0, pageSize);
        const entries = pagePaths.map(path => {
          const { modifiedAt, byteCount, downloadStatus } = getFile(path);
          return { path, modifiedAt, byteCount, downloadStatus };
        });
        const nextCursor = paths.length > pageSize ? (pagePaths.at(-1) ?? null) : null;
        return { entries, unreadableDirectoryPaths: [], nextCursor };
      }),
    readFiles: paths =>
      runOperation('readFiles', null, () =>
        paths.map(path =>
          captureReadResult(() => {
            throwScheduledFailure('readFiles', path);
            return readFile(path);
          }),
        ),
      ),
    replaceFile: (path, expectedContent, content) =>
      runOperation('replaceFile', path, () => {
        if (readFile(path).content !== expectedContent) {
          throw new FileSystemError('contentChanged', `${path} differs from expectedContent`);
        }
        return writeFile(path, content);
      }),
    createFile: (path, content) =>
      runOperation('createFile', path, () => {
        assertValidPath(path);
        if (files.has(path)) throw new FileSystemError('alreadyExists', `${path} already exists`);
        return writeFile(path, content);
      }),
    requestDownloads: paths =>
      runOperation('requestDownloads', null, () => {
        for (const file of paths.map(path => files.get(path))) {
          if (file && file.downloadStatus !== 'downloaded') file.downloadStatus = 'downloading';
        }
      }),
    getFileUri: path => `file:///vault/${path.split('/').map(encodeURIComponent).join('/')}`,

    getContent: path => files.get(path)?.content,
    setContent: (path, content, stat) => void storeFile(path, content, stat),
    deleteFile: path => void files.delete(path),
    setDownloadStatus(path, status) {
      getFile(path).downloadStatus = status;
    },
    setAccessLost(isLost) {
      isAccessLost = isLost;
    },
    cancelNextPick() {
      isNextPickCancelled = true;
    },
    failNext: (method, errorCode, filter) => void failures.push({ method, errorCode, ...filter }),
  };
}
