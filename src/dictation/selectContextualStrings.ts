import type { RootState } from '../store';
import { isFileListed } from '../vault/fileFilter';
import { getAllFiles } from '../vault/fileIndex';
import { selectFileIndex } from '../vault/selectors';

const MAX_CONTEXTUAL_STRING_COUNT = 100;

/** The titles of the most recently changed lists, which the recognizer should prefer. */
export function selectContextualStrings(state: RootState): string[] {
  const titles = getAllFiles(selectFileIndex(state))
    .filter(file => isFileListed(file, state.settings.filterMode))
    .sort((first, second) => (second.stat?.modifiedAt ?? 0) - (first.stat?.modifiedAt ?? 0))
    .map(file => file.title);
  return [...new Set(titles)].slice(0, MAX_CONTEXTUAL_STRING_COUNT);
}
