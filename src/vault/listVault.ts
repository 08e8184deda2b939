import type { FileEntry, VaultFileSystem } from '../services/fileSystem';
import { getFileId, isImagePath, isMarkdownPath } from './paths';

export interface VaultListing {
  notesById: Map<string, FileEntry>;
  images: FileEntry[];
  unreadableDirectoryPaths: string[];
}

export async function listVault(fileSystem: VaultFileSystem): Promise<VaultListing> {
  const listing: VaultListing = { notesById: new Map(), images: [], unreadableDirectoryPaths: [] };
  let cursor: string | null = null;
  do {
    const page = await fileSystem.listFiles(cursor);
    for (const entry of page.entries) {
      if (isMarkdownPath(entry.path)) listing.notesById.set(getFileId(entry.path), entry);
      else if (isImagePath(entry.path)) listing.images.push(entry);
    }
    listing.unreadableDirectoryPaths.push(...page.unreadableDirectoryPaths);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return listing;
}
