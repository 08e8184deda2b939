import type { FileListing, VaultFileSystem } from '../services/fileSystem';

/** The screen can respond between two pages, so work on a listing belongs in `onPage`. */
export async function forEachListingPage(
  fileSystem: VaultFileSystem,
  onPage: (page: FileListing) => void,
): Promise<void> {
  let cursor: string | null = null;
  do {
    const page = await fileSystem.listFiles(cursor);
    onPage(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
}
