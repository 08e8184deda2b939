import type { VaultFile } from '../vault/types';
import { findFilesWithAmbiguousTitle } from './ambiguousTitles';
import type { DirectoryNode } from './directoryTree';
import { sortFilesByTitle, sortNaturally } from './sortNaturally';

type RowContent =
  | { type: 'directory'; directory: DirectoryNode; isExpanded: boolean }
  | { type: 'file'; file: VaultFile; isTitleAmbiguous: boolean };

type NestedRow = RowContent & { key: string; depth: number };

/** `isFirst` and `isLast` refer to the row's card. */
export type TreeRow = NestedRow & { isFirst: boolean; isLast: boolean };

function getSortedDirectories(parent: DirectoryNode): DirectoryNode[] {
  return sortNaturally(
    parent.directories,
    node => node.name,
    node => node.path,
  );
}

function getFileRows(parent: DirectoryNode, depth: number): NestedRow[] {
  const ambiguousFiles = findFilesWithAmbiguousTitle(parent.files);
  return sortFilesByTitle(parent.files).map(file => ({
    type: 'file',
    key: file.id,
    depth,
    file,
    isTitleAmbiguous: ambiguousFiles.has(file),
  }));
}

function getDirectoryRows(
  directory: DirectoryNode,
  depth: number,
  expandedPaths: ReadonlySet<string>,
): NestedRow[] {
  const isExpanded = expandedPaths.has(directory.path);
  const row: NestedRow = {
    type: 'directory',
    key: `${directory.path}/`,
    depth,
    directory,
    isExpanded,
  };
  if (!isExpanded) return [row];
  return [
    row,
    ...getSortedDirectories(directory).flatMap(child =>
      getDirectoryRows(child, depth + 1, expandedPaths),
    ),
    ...getFileRows(directory, depth + 1),
  ];
}

/** The visible rows: one card for each top-level directory, then one for the top-level files. */
export function getTreeRows(root: DirectoryNode, expandedPaths: ReadonlySet<string>): TreeRow[] {
  const cards = [
    ...getSortedDirectories(root).map(directory => getDirectoryRows(directory, 0, expandedPaths)),
    getFileRows(root, 0),
  ];
  return cards.flatMap(rows =>
    rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 })),
  );
}
