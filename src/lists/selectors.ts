import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { getSkipReason, isCloudFile, isFileListed, type SkipReason } from '../vault/fileFilter';
import { getAllFiles } from '../vault/fileIndex';
import { selectFileIndex } from '../vault/selectors';
import type { VaultFile } from '../vault/types';
import { buildDirectoryTree } from './directoryTree';

export interface SkippedItem {
  path: string;
  reason: SkipReason | 'unreadableDirectory';
}

/** Visits every file, so a screen that stays mounted reads it with `useFocusedSelector`. */
export const selectVaultOverview = createSelector(
  [
    selectFileIndex,
    (state: RootState) => state.settings.filterMode,
    (state: RootState) => state.vault.unreadableDirectoryPaths,
  ],
  (index, filterMode, unreadableDirectoryPaths) => {
    const visibleFiles: VaultFile[] = [];
    const skippedItems = unreadableDirectoryPaths.map((path): SkippedItem => ({
      path,
      reason: 'unreadableDirectory',
    }));
    let filesWithTasksCount = 0;
    let listedFileCount = 0;
    for (const file of getAllFiles(index)) {
      const reason = getSkipReason(file, filterMode);
      const isListed = isFileListed(file, filterMode);
      if (reason !== null) skippedItems.push({ path: file.id, reason });
      if (isListed || isCloudFile(file)) visibleFiles.push(file);
      if (isListed) listedFileCount += 1;
      if (file.tasks.length > 0) filesWithTasksCount += 1;
    }
    return {
      tree: buildDirectoryTree(visibleFiles),
      skippedItems,
      filesWithTasksCount,
      listedFileCount,
    };
  },
  { memoize: lruMemoize },
);
