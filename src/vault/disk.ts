import { FileSystemError, type FileReadResult, type VaultFileSystem } from '../services/fileSystem';
import type { FileChange } from './types';
import { convertToWriteFailure } from './writeFailure';

/** Attempts of one edit while another writer keeps changing the file between read and write. */
const MAX_ATTEMPT_COUNT = 3;

/** Throws to refuse the edit. */
export type ContentTransform = (content: string) => string;

/** The file operations of one queued write. Each rejects with a `WriteFailure`. */
export interface Disk {
  readFile(fileId: string): Promise<string>;
  /** Re-reads the file, then swaps in the transformed content if the file is still as read. */
  updateFile(fileId: string, transform: ContentTransform): Promise<FileChange>;
  createFile(fileId: string, content: string): Promise<void>;
}

interface DiskOptions {
  fileSystem: VaultFileSystem;
  /** Called before each operation. Throws if the file can no longer be reached. */
  getPath: (fileId: string) => string;
  /** Throws if a file with this content must not be written. */
  assertWritable: (fileId: string, content: string) => void;
  onDiskState: (fileId: string, diskState: FileReadResult) => void;
}

async function withFileContext<Result>(fileId: string, run: () => Promise<Result>) {
  try {
    return await run();
  } catch (error) {
    throw convertToWriteFailure(error, fileId);
  }
}

export function createDisk({
  fileSystem,
  getPath,
  assertWritable,
  onDiskState,
}: DiskOptions): Disk {
  async function readFile(fileId: string): Promise<string> {
    const [result = { errorCode: 'ioFailure' }] = await fileSystem.readFiles([getPath(fileId)]);
    onDiskState(fileId, result);
    if ('content' in result) return result.content;
    throw new FileSystemError(result.errorCode, `Cannot read "${fileId}": ${result.errorCode}`);
  }

  async function updateFile(fileId: string, transform: ContentTransform): Promise<FileChange> {
    for (let attempt = 1; ; attempt++) {
      const before = await readFile(fileId);
      assertWritable(fileId, before);
      const after = transform(before);
      if (after === before) return { fileId, before, after };
      try {
        const stat = await fileSystem.replaceFile(getPath(fileId), before, after);
        onDiskState(fileId, { ...stat, content: after });
        return { fileId, before, after };
      } catch (error) {
        const hasChanged = error instanceof FileSystemError && error.code === 'contentChanged';
        if (hasChanged && attempt < MAX_ATTEMPT_COUNT) continue;
        // A write can fail after it has landed. If it has not, the screen reverts to this read.
        if ((await readFile(fileId).catch(() => null)) !== after) throw error;
        return { fileId, before, after };
      }
    }
  }

  async function createFile(fileId: string, content: string): Promise<void> {
    const stat = await fileSystem.createFile(getPath(fileId), content);
    onDiskState(fileId, { ...stat, content });
  }

  return {
    readFile: fileId => withFileContext(fileId, () => readFile(fileId)),
    updateFile: (fileId, transform) => withFileContext(fileId, () => updateFile(fileId, transform)),
    createFile: (fileId, content) => withFileContext(fileId, () => createFile(fileId, content)),
  };
}
