import type { VaultFile } from '../vault/types';

/** The files that share both directory and title with another, so only their names tell them apart. */
export function findFilesWithAmbiguousTitle(files: readonly VaultFile[]): Set<VaultFile> {
  const firstFilesByKey = new Map<string, VaultFile>();
  const ambiguousFiles = new Set<VaultFile>();
  for (const file of files) {
    const key = `${file.directoryPath}\0${file.title}`;
    const firstFile = firstFilesByKey.get(key);
    if (firstFile) ambiguousFiles.add(firstFile).add(file);
    else firstFilesByKey.set(key, file);
  }
  return ambiguousFiles;
}
