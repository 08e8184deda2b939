export const MAX_FILE_BYTES = 5 * 1024 * 1024;

export interface VaultDirectory {
  /** Equal for two picks of the same directory, different for any other directory. */
  id: string;
  name: string;
}

export type VaultAccess =
  { status: 'ok'; directory: VaultDirectory } | { status: 'none' } | { status: 'lost' };

export interface FileStat {
  /** Milliseconds since the epoch. */
  modifiedAt: number;
  byteCount: number;
}

export type DownloadStatus = 'downloaded' | 'notDownloaded' | 'downloading' | 'downloadFailed';

export interface FileEntry extends FileStat {
  /** Relative to the vault, separated by `/`, in the Unicode form that the disk reports. */
  path: string;
  downloadStatus: DownloadStatus;
}

export interface FileListing {
  entries: FileEntry[];
  /** Subdirectories that could not be listed: their files are unknown, not deleted. */
  unreadableDirectoryPaths: string[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export const FILE_ERROR_CODES = [
  'accessLost',
  'alreadyExists',
  'contentChanged',
  'diskFull',
  'invalidPath',
  'invalidUtf8',
  'ioFailure',
  'notDownloaded',
  'notFound',
  'permissionDenied',
  'tooLarge',
] as const;

export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

export class FileSystemError extends Error {
  override name = 'FileSystemError';

  constructor(
    readonly code: FileErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface FileContent extends FileStat {
  /** Strict UTF-8, with any BOM kept as U+FEFF. */
  content: string;
}

export type FileReadResult = FileContent | { errorCode: FileErrorCode };

/** The user's directory of notes. Every method rejects with a `FileSystemError`. */
export interface VaultFileSystem {
  /** Shows the system picker and stores a bookmark. Resolves to null when the user cancels. */
  pickDirectory(): Promise<VaultDirectory | null>;
  /** Resolves the stored bookmark, renewing a stale one. */
  restoreAccess(): Promise<VaultAccess>;
  /**
   * One page of a recursive listing of regular files of every type; a null `cursor` starts a new
   * listing. Names that start with `.` and symbolic links are skipped. A cloud placeholder is
   * listed under the name of its file.
   */
  listFiles(cursor: string | null): Promise<FileListing>;
  /** One result for each path, in order. Rejects only with `accessLost`, and never downloads. */
  readFiles(paths: string[]): Promise<FileReadResult[]>;
  /**
   * Compare-and-swap: replaces the file atomically if its bytes equal `expectedContent`, else
   * rejects with `contentChanged`. Content over `MAX_FILE_BYTES` is rejected with `tooLarge`.
   */
  replaceFile(path: string, expectedContent: string, content: string): Promise<FileStat>;
  /** Rejects with `alreadyExists` if the path is taken, by an undownloaded file too. */
  createFile(path: string, content: string): Promise<FileStat>;
  /** Starts the downloads and resolves at once. `listFiles` reports their progress. */
  requestDownloads(paths: string[]): Promise<void>;
  /** A URI that expo-image can load. */
  getFileUri(path: string): string;
}
