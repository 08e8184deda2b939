import type { AppThunk } from '../store';
import type { ContentTransform } from './disk';
import { filesUpdated } from './scanReducer';
import { selectFile } from './selectors';
import { createFileFromRead, createReadyFile } from './vaultFile';
import type { PendingFile } from './writeQueue';

function tryTransform(transform: ContentTransform, content: string): string {
  try {
    return transform(content);
  } catch {
    // The queued write meets the same refusal and reports it, unless the file has changed.
    return content;
  }
}

/** Registers a queued edit and shows its predicted result at once. */
export function beginEdit(fileId: string, predict: ContentTransform): AppThunk<PendingFile> {
  return (dispatch, getState, { writeQueue }) => {
    const file = selectFile(getState(), fileId);
    const pendingFile = writeQueue.pendingFiles.get(fileId) ?? {
      editCount: 0,
      originalFile: file,
      diskState: null,
      earlierFailure: null,
    };
    pendingFile.editCount += 1;
    writeQueue.pendingFiles.set(fileId, pendingFile);
    if (file && file.content !== null) {
      const content = tryTransform(predict, file.content);
      const source = { path: file.path, stat: null, content };
      dispatch(filesUpdated({ files: [createReadyFile(source, file.filterTag, file)] }));
    }
    return pendingFile;
  };
}

/** After the file's last queued edit, replaces the prediction with what is on disk. */
export function endEdit(fileId: string, pendingFile: PendingFile): AppThunk {
  return (dispatch, getState, { writeQueue }) => {
    pendingFile.editCount -= 1;
    if (pendingFile.editCount > 0) return;
    writeQueue.pendingFiles.delete(fileId);
    const { diskState, originalFile } = pendingFile;
    if (diskState === null) {
      if (originalFile) dispatch(filesUpdated({ files: [originalFile] }));
    } else if ('errorCode' in diskState && diskState.errorCode === 'notFound') {
      dispatch(filesUpdated({ removedFileIds: [fileId] }));
    } else {
      const source = { path: originalFile?.path ?? fileId, stat: null };
      const { filterTag } = getState().settings;
      const predictedFile = selectFile(getState(), fileId);
      const file = createFileFromRead(source, diskState, filterTag, predictedFile);
      dispatch(filesUpdated({ files: [file] }));
    }
  };
}
