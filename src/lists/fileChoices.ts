import type { FilterMode } from '../store/settingsSlice';
import { foldText } from '../utils/foldText';
import { getSkipReason, isFileListed } from '../vault/fileFilter';
import { getAllFiles, type FileIndex } from '../vault/fileIndex';
import type { VaultFile } from '../vault/types';
import { findFilesWithAmbiguousTitle } from './ambiguousTitles';
import { sortFilesByTitle } from './sortNaturally';

export interface FileChoice {
  file: VaultFile;
  isListed: boolean;
  /** Another file in its directory has the same title. */
  isTitleAmbiguous: boolean;
  searchText: string;
}

/** The files that can be written to, sorted by title. */
export function getFileChoices(index: FileIndex, filterMode: FilterMode): FileChoice[] {
  const writableFiles = getAllFiles(index).filter(
    file => file.status === 'ready' && getSkipReason(file, filterMode) === null,
  );
  const ambiguousFiles = findFilesWithAmbiguousTitle(writableFiles);
  return sortFilesByTitle(writableFiles).map(file => ({
    file,
    isListed: isFileListed(file, filterMode),
    isTitleAmbiguous: ambiguousFiles.has(file),
    searchText: foldText(`${file.title} ${file.id}`),
  }));
}

/** Keeps the choices whose title or path contains every word of `query`. */
export function searchFileChoices(choices: readonly FileChoice[], query: string): FileChoice[] {
  const words = foldText(query).split(/\s+/);
  return choices.filter(({ searchText }) => words.every(word => searchText.includes(word)));
}
