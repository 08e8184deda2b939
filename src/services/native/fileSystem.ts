import { requireNativeModule } from 'expo';
import {
  FILE_ERROR_CODES,
  FileSystemError,
  type VaultDirectory,
  type VaultFileSystem,
} from '../fileSystem';

interface FilesModule extends Omit<VaultFileSystem, 'pickDirectory' | 'getFileUri'> {
  pickDirectory(): Promise<{ directory: VaultDirectory | null }>;
  getFileUri(path: string): string | null;
}

async function convertError<Result>(callNative: () => Promise<Result>): Promise<Result> {
  try {
    return await callNative();
  } catch (error) {
    const nativeCode = error instanceof Error && 'code' in error ? error.code : undefined;
    throw new FileSystemError(
      FILE_ERROR_CODES.find(code => code === nativeCode) ?? 'ioFailure',
      error instanceof Error ? error.message : String(error),
    );
  }
}

export function createFileSystem(): VaultFileSystem {
  const native = requireNativeModule<FilesModule>('TickjotFiles');
  return {
    pickDirectory: () => convertError(async () => (await native.pickDirectory()).directory),
    restoreAccess: () => convertError(() => native.restoreAccess()),
    listFiles: cursor => convertError(() => native.listFiles(cursor)),
    readFiles: paths => convertError(() => native.readFiles(paths)),
    replaceFile: (path, expectedContent, content) =>
      convertError(() => native.replaceFile(path, expectedContent, content)),
    createFile: (path, content) => convertError(() => native.createFile(path, content)),
    requestDownloads: paths => convertError(() => native.requestDownloads(paths)),
    // This runs during rendering, so a path outside the vault gives a URI that loads nothing.
    getFileUri: path => native.getFileUri(path) ?? '',
  };
}
