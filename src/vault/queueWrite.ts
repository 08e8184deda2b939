import type { FileReadResult } from '../services/fileSystem';
import type { AppThunk } from '../store';
import { createDisk, type ContentTransform, type Disk } from './disk';
import { getSkipReason } from './fileFilter';
import { beginEdit, endEdit } from './pendingFiles';
import { scanVault } from './scanVault';
import { selectFile } from './selectors';
import type { FileChange } from './types';
import { createReadyFile } from './vaultFile';
import { accessLost } from './vaultSlice';
import { convertToWriteFailure, isConflict, WriteFailure } from './writeFailure';

export type WriteResult =
  { ok: true; changes: FileChange[] } | { ok: false; failure: WriteFailure };

export interface FileEdit {
  fileId: string;
  transform: ContentTransform;
}

/** Errors that a later attempt may not meet, and that so say nothing about the file itself. */
function isTransientError(diskState: FileReadResult): boolean {
  return 'errorCode' in diskState && diskState.errorCode === 'ioFailure';
}

/**
 * The one path of every write. The store shows the result of `edits` at once, and the next edit
 * is based on that prediction, so queued edits never conflict with each other. `write` then runs
 * in turn, touching only the files of `edits`, and the store ends up showing what is on disk.
 */
export function queueWrite(
  edits: readonly FileEdit[],
  write: (disk: Disk) => Promise<FileChange[]>,
): AppThunk<Promise<WriteResult>> {
  return (dispatch, getState, { services, writeQueue }) => {
    const baseFiles = new Map(edits.map(({ fileId }) => [fileId, selectFile(getState(), fileId)]));
    const pendingFiles = new Map(
      edits.map(({ fileId, transform }) => [fileId, dispatch(beginEdit(fileId, transform))]),
    );
    const isAbandoned = (fileId: string) =>
      writeQueue.pendingFiles.get(fileId) !== pendingFiles.get(fileId);
    const disk = createDisk({
      fileSystem: services.fileSystem,
      getPath(fileId) {
        if (isAbandoned(fileId)) throw new WriteFailure('directoryChanged', fileId);
        return baseFiles.get(fileId)?.path ?? fileId;
      },
      assertWritable(fileId, content) {
        const { filterMode, filterTag } = getState().settings;
        const source = { path: fileId, stat: null, content };
        const file = createReadyFile(source, filterTag, baseFiles.get(fileId));
        const skipReason = getSkipReason(file, filterMode);
        if (skipReason) throw new WriteFailure(skipReason, fileId);
      },
      onDiskState(fileId, diskState) {
        const pendingFile = pendingFiles.get(fileId);
        if (pendingFile && !isTransientError(diskState)) pendingFile.diskState = diskState;
      },
    });

    function recordFailure(error: unknown): WriteFailure {
      const ownFailure = convertToWriteFailure(error, edits[0]?.fileId ?? '');
      const earlierFailure = pendingFiles.get(ownFailure.fileId)?.earlierFailure;
      const failure = earlierFailure && isConflict(ownFailure.reason) ? earlierFailure : ownFailure;
      pendingFiles.forEach(pendingFile => (pendingFile.earlierFailure = failure));
      return failure;
    }

    return writeQueue.enqueue(async () => {
      const result = await write(disk).then(
        (changes): WriteResult => ({ ok: true, changes }),
        (error: unknown): WriteResult => ({ ok: false, failure: recordFailure(error) }),
      );
      pendingFiles.forEach((pendingFile, fileId) => {
        if (!isAbandoned(fileId)) dispatch(endEdit(fileId, pendingFile));
      });
      const reason = result.ok ? null : result.failure.reason;
      if (reason === 'accessLost') dispatch(accessLost());
      // The scan requests the download, and finds a renamed file under its new name.
      if (reason === 'notDownloaded' || reason === 'notFound') void dispatch(scanVault());
      return result;
    });
  };
}

export function queueFileEdit(edit: FileEdit): AppThunk<Promise<WriteResult>> {
  return queueWrite([edit], async disk => [await disk.updateFile(edit.fileId, edit.transform)]);
}
