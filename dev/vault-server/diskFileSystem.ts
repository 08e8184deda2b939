import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  FileSystemError,
  type FileContent,
  type FileEntry,
  type FileListing,
  type VaultFileSystem,
} from '../../src/services/fileSystem';
import {
  assertWithinSizeLimit,
  captureReadResult,
  decodeContent,
  encodeContent,
} from '../fileRules';
import {
  findRegularFile,
  replaceAtomically,
  resolveVaultPath,
  toFileStat,
  translateErrors,
  walkDirectory,
} from './diskAccess';

const PAGE_SIZE = 500;

/** The index of the first of `sortedPaths` that sorts after `path`, by binary search. */
function findIndexAfter(sortedPaths: string[], path: string): number {
  let [low, high] = [0, sortedPaths.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedPaths[middle] ?? '') > path) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * The vault in `directory`, which counts as already picked. Every operation uses synchronous
 * calls, so no other operation of this process can run between a comparison and its write.
 */
export function createDiskFileSystem(directory: string): VaultFileSystem {
  const root = fs.realpathSync(directory);
  const vaultDirectory = { id: root, name: basename(root) };
  // A cursor is the last path of its page, so overlapping listings can share the newest walk.
  let walkedPaths: string[] = [];

  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    await Promise.resolve();
    if (!fs.existsSync(root)) throw new FileSystemError('accessLost', `${root} does not exist`);
    return translateErrors(operation);
  }

  function listPage(cursor: string | null): FileListing {
    const walk = cursor === null ? walkDirectory(root) : null;
    if (walk) walkedPaths = walk.filePaths;
    const startIndex = cursor === null ? 0 : findIndexAfter(walkedPaths, cursor);
    const endIndex = startIndex + PAGE_SIZE;
    const pagePaths = walkedPaths.slice(startIndex, endIndex);
    const entries = pagePaths.flatMap((path): FileEntry[] => {
      const stats = fs.lstatSync(`${root}/${path}`, { throwIfNoEntry: false });
      return stats ? [{ path, ...toFileStat(stats), downloadStatus: 'downloaded' }] : [];
    });
    return {
      entries,
      unreadableDirectoryPaths: walk?.unreadableDirectoryPaths ?? [],
      nextCursor: endIndex < walkedPaths.length ? (pagePaths.at(-1) ?? null) : null,
    };
  }

  function readBytes(path: string) {
    const file = findRegularFile(root, path);
    assertWithinSizeLimit(path, file.stats.size);
    return { ...file, bytes: fs.readFileSync(file.absolutePath) };
  }

  function readFile(path: string): FileContent {
    const { bytes, stats } = translateErrors(() => readBytes(path));
    return { content: decodeContent(path, bytes), ...toFileStat(stats) };
  }

  return {
    pickDirectory: () => runOperation(() => vaultDirectory),
    restoreAccess: () =>
      Promise.resolve(
        fs.existsSync(root) ? { status: 'ok', directory: vaultDirectory } : { status: 'lost' },
      ),
    listFiles: cursor => runOperation(() => listPage(cursor)),
    readFiles: paths =>
      runOperation(() => paths.map(path => captureReadResult(() => readFile(path)))),
    replaceFile: (path, expectedContent, content) =>
      runOperation(() => {
        const nextBytes = encodeContent(path, content);
        const { absolutePath, stats, bytes } = readBytes(path);
        if (!bytes.equals(Buffer.from(expectedContent))) {
          throw new FileSystemError('contentChanged', `${path} differs from expectedContent`);
        }
        return replaceAtomically(absolutePath, nextBytes, stats.mode);
      }),
    createFile: (path, content) =>
      runOperation(() => {
        const absolutePath = resolveVaultPath(root, path);
        const bytes = encodeContent(path, content);
        fs.mkdirSync(dirname(absolutePath), { recursive: true });
        fs.writeFileSync(absolutePath, bytes, { flag: 'wx' });
        return toFileStat(fs.statSync(absolutePath));
      }),
    requestDownloads: () => runOperation(() => undefined),
    getFileUri: path => pathToFileURL(join(root, path)).href,
  };
}
