import { EditRefusedError, type EditRefusalReason } from '../markdown';
import { FileSystemError, type FileErrorCode } from '../services/fileSystem';

export type WriteFailureReason =
  | FileErrorCode
  | EditRefusalReason
  | 'malformedTags'
  /** The user chose another directory while the edit was queued. */
  | 'directoryChanged'
  /** A move or its undo stopped between its two writes. */
  | 'duplicated';

export class WriteFailure extends Error {
  override name = 'WriteFailure';

  constructor(
    readonly reason: WriteFailureReason,
    readonly fileId: string,
    options?: ErrorOptions,
  ) {
    super(`Write to "${fileId}" failed with reason "${reason}"`, options);
  }
}

export function convertToWriteFailure(error: unknown, fileId: string): WriteFailure {
  if (error instanceof WriteFailure) return error;
  let reason: WriteFailureReason = 'ioFailure';
  if (error instanceof FileSystemError) reason = error.code;
  if (error instanceof EditRefusedError) reason = error.reason;
  return new WriteFailure(reason, fileId, { cause: error });
}

export function isConflict(reason: WriteFailureReason): boolean {
  return reason === 'conflict' || reason === 'contentChanged' || reason === 'taskNotFound';
}
