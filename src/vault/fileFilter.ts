import type { FileErrorCode } from '../services/fileSystem';
import type { FilterMode } from '../store/settingsSlice';
import type { VaultFile } from './types';

export type SkipReason = FileErrorCode | 'malformedTags';

/** Why the file is named under "Some files were skipped" and never written; else null. */
export function getSkipReason(file: VaultFile, filterMode: FilterMode): SkipReason | null {
  return filterMode === 'tag' && file.hasMalformedTags ? 'malformedTags' : file.errorCode;
}

/** Whether the file's tasks appear in the app. Cloud files have no tasks until they download. */
export function isFileListed(file: VaultFile, filterMode: FilterMode): boolean {
  return file.hasFilterTag || (filterMode === 'any' && file.tasks.length > 0);
}

export function isCloudFile(file: VaultFile): boolean {
  return file.status === 'downloading' || file.status === 'downloadFailed';
}
