import { hashText } from '../utils/hashText';
import type { VaultFile } from './types';

const SHARD_COUNT = 2048;

/**
 * An immutable collection of files, sharded by the hash of their id. An update copies one shard
 * instead of the whole vault, and two versions are compared by the identity of their shards.
 */
export type FileIndex = readonly (readonly VaultFile[])[];

export const EMPTY_FILE_INDEX: FileIndex = Array.from({ length: SHARD_COUNT }, () => []);

export interface FileIndexUpdate {
  files?: readonly VaultFile[];
  removedFileIds?: readonly string[];
}

export interface FileIndexDifference {
  fileId: string;
  /** Undefined for an added file. */
  previousFile: VaultFile | undefined;
  /** Undefined for a removed file. */
  file: VaultFile | undefined;
}

function getShardIndex(fileId: string): number {
  return hashText(fileId) % SHARD_COUNT;
}

export function findFile(index: FileIndex, fileId: string): VaultFile | undefined {
  return index[getShardIndex(fileId)]?.find(file => file.id === fileId);
}

/** In no particular order. */
export function getAllFiles(index: FileIndex): VaultFile[] {
  return index.flat();
}

export function mapFilesById(files: readonly VaultFile[]): Map<string, VaultFile> {
  const filesById = new Map<string, VaultFile>();
  for (const file of files) filesById.set(file.id, file);
  return filesById;
}

export function updateFileIndex(
  index: FileIndex,
  { files = [], removedFileIds = [] }: FileIndexUpdate,
): FileIndex {
  const shards = index.slice();
  for (const fileId of removedFileIds) {
    const shardIndex = getShardIndex(fileId);
    shards[shardIndex] = (shards[shardIndex] ?? []).filter(file => file.id !== fileId);
  }
  for (const file of files) {
    const shardIndex = getShardIndex(file.id);
    const shard = (shards[shardIndex] ?? []).slice();
    const fileIndex = shard.findIndex(({ id }) => id === file.id);
    shard[fileIndex === -1 ? shard.length : fileIndex] = file;
    shards[shardIndex] = shard;
  }
  return shards;
}

/** Visits only the shards that differ, so its cost follows the change and not the vault. */
export function diffFileIndexes(previousIndex: FileIndex, index: FileIndex): FileIndexDifference[] {
  const differences: FileIndexDifference[] = [];
  if (previousIndex === index) return differences;
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
    if (previousIndex[shardIndex] === index[shardIndex]) continue;
    const previousShard = previousIndex[shardIndex] ?? [];
    const shard = index[shardIndex] ?? [];
    const unmatchedFiles = mapFilesById(previousShard.filter((file, i) => file !== shard[i]));
    for (const file of shard.filter((file, i) => file !== previousShard[i])) {
      const previousFile = unmatchedFiles.get(file.id);
      unmatchedFiles.delete(file.id);
      if (previousFile !== file) differences.push({ fileId: file.id, previousFile, file });
    }
    for (const [fileId, previousFile] of unmatchedFiles) {
      differences.push({ fileId, previousFile, file: undefined });
    }
  }
  return differences;
}
