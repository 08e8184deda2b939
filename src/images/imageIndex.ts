import { resolveImagePath } from '../markdown';
import type { FileEntry } from '../services/fileSystem';
import { getFileId, getFileName } from '../vault/paths';

/** The vault's image files, keyed by NFC file name in lower case. */
export type ImageIndex = ReadonlyMap<string, FileEntry[]>;

function foldPath(path: string): string {
  return getFileId(path).toLowerCase();
}

export function createImageIndex(entries: readonly FileEntry[]): ImageIndex {
  const index = new Map<string, FileEntry[]>();
  for (const entry of entries) {
    const key = foldPath(getFileName(entry.path));
    const sameNameEntries = index.get(key);
    if (sameNameEntries) sameNameEntries.push(entry);
    else index.set(key, [entry]);
  }
  return index;
}

/** The number of directories to leave and enter on the way from one file to the other. */
function getDistance(firstPath: string, secondPath: string): number {
  const first = foldPath(firstPath).split('/').slice(0, -1);
  const second = foldPath(secondPath).split('/').slice(0, -1);
  let sharedCount = 0;
  while (sharedCount < first.length && first[sharedCount] === second[sharedCount]) sharedCount++;
  return first.length + second.length - 2 * sharedCount;
}

/** Entries whose path ends in `suffix`, in any letter case, nearest to `notePath` first. */
function findBySuffix(index: ImageIndex, suffix: string, notePath: string): FileEntry[] {
  const foldedSuffix = foldPath(suffix);
  return (index.get(getFileName(foldedSuffix)) ?? [])
    .filter(entry => `/${foldPath(entry.path)}`.endsWith(`/${foldedSuffix}`))
    .map(entry => ({
      entry,
      distance: getDistance(notePath, entry.path),
      caseRank: getFileId(entry.path).endsWith(suffix) ? 0 : 1,
    }))
    .sort(
      (a, b) =>
        a.distance - b.distance ||
        a.caseRank - b.caseRank ||
        (a.entry.path < b.entry.path ? -1 : 1),
    )
    .map(({ entry }) => entry);
}

/** An entry of `Task.images` without the brackets of a wiki embed. */
export function getImageTarget(reference: string): string {
  const isEmbed = reference.startsWith('[[') && reference.endsWith(']]');
  return getFileId(isEmbed ? reference.slice(2, -2) : reference);
}

/** The file that `reference`, an entry of `Task.images` in the note at `notePath`, points to. */
export function findImageEntry(
  index: ImageIndex,
  reference: string,
  notePath: string,
): FileEntry | undefined {
  const target = getImageTarget(reference).replace(/^\//, '');
  const isBareEmbed = reference.startsWith('[[') && !/^\.\.?\//.test(target);
  if (isBareEmbed) return findBySuffix(index, target, notePath)[0];

  const path = resolveImagePath(reference, { notePath, findPathByFileName: () => null });
  if (path === null) return undefined;
  return findBySuffix(index, path, notePath).find(entry => foldPath(entry.path) === foldPath(path));
}
