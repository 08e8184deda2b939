import { getDirectoryPath, getFileName } from '../vault/paths';
import type { VaultFile } from '../vault/types';

export interface DirectoryNode {
  /** Empty for the root. */
  path: string;
  name: string;
  /** Open tasks in this directory and all below it. */
  openCount: number;
  directories: DirectoryNode[];
  files: VaultFile[];
}

/** Contains only the directories that lead to one of `files`. Children are unsorted. */
export function buildDirectoryTree(files: readonly VaultFile[]): DirectoryNode {
  const nodesByPath = new Map<string, DirectoryNode>();

  function getOrCreateNode(path: string): DirectoryNode {
    let node = nodesByPath.get(path);
    if (!node) {
      node = { path, name: getFileName(path), openCount: 0, directories: [], files: [] };
      nodesByPath.set(path, node);
      if (path !== '') getOrCreateNode(getDirectoryPath(path)).directories.push(node);
    }
    return node;
  }

  for (const file of files) getOrCreateNode(file.directoryPath).files.push(file);
  const root = getOrCreateNode('');
  updateOpenCounts(root);
  return root;
}

function updateOpenCounts(node: DirectoryNode): void {
  node.directories.forEach(updateOpenCounts);
  for (const child of [...node.directories, ...node.files]) node.openCount += child.openCount;
}
