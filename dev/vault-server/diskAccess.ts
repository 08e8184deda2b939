import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { FileSystemError, type FileErrorCode, type FileStat } from '../../src/services/fileSystem';
import { assertValidPath } from '../fileRules';

const ERROR_CODES_BY_ERRNO: Record<string, FileErrorCode> = {
  EACCES: 'permissionDenied',
  EDQUOT: 'diskFull',
  EEXIST: 'alreadyExists',
  ENAMETOOLONG: 'invalidPath',
  ENOENT: 'notFound',
  ENOSPC: 'diskFull',
  ENOTDIR: 'notFound',
  EPERM: 'permissionDenied',
  EROFS: 'permissionDenied',
};

export function translateErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    if (error instanceof FileSystemError) throw error;
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new FileSystemError(ERROR_CODES_BY_ERRNO[code] ?? 'ioFailure', message);
  }
}

export function toFileStat(stats: fs.Stats): FileStat {
  return { modifiedAt: stats.mtimeMs, byteCount: stats.size };
}

/** Rejects a `path` that passes through a symbolic link, which could lead out of `root`. */
export function resolveVaultPath(root: string, path: string): string {
  assertValidPath(path);
  let absolutePath = root;
  for (const segment of path.split('/')) {
    absolutePath += `/${segment}`;
    if (fs.lstatSync(absolutePath, { throwIfNoEntry: false })?.isSymbolicLink()) {
      throw new FileSystemError('invalidPath', `${path} passes through a symbolic link`);
    }
  }
  return absolutePath;
}

export function findRegularFile(root: string, path: string) {
  const absolutePath = resolveVaultPath(root, path);
  const stats = fs.statSync(absolutePath);
  if (!stats.isFile()) throw new FileSystemError('notFound', `${path} is not a regular file`);
  return { absolutePath, stats };
}

/** Renames a complete temporary file over `absolutePath`, so a reader never sees part of a write. */
export function replaceAtomically(absolutePath: string, bytes: Uint8Array, mode: number): FileStat {
  // A rename needs no write permission on its target, so a read-only file must be refused here.
  fs.accessSync(absolutePath, fs.constants.W_OK);
  const temporaryPath = join(dirname(absolutePath), `.tickjot-${randomUUID()}.tmp`);
  try {
    fs.writeFileSync(temporaryPath, bytes, { flag: 'wx', mode });
    fs.chmodSync(temporaryPath, mode);
    const stat = toFileStat(fs.statSync(temporaryPath));
    fs.renameSync(temporaryPath, absolutePath);
    return stat;
  } finally {
    fs.rmSync(temporaryPath, { force: true });
  }
}

/** Sorted paths of the regular files under `root`, without hidden names and symbolic links. */
export function walkDirectory(root: string) {
  const filePaths: string[] = [];
  const unreadableDirectoryPaths: string[] = [];

  function visitDirectory(prefix: string) {
    for (const entry of fs.readdirSync(join(root, prefix), { withFileTypes: true })) {
      if (entry.name.startsWith('.')) continue;
      const path = prefix + entry.name;
      if (entry.isFile()) filePaths.push(path);
      if (!entry.isDirectory()) continue;
      try {
        visitDirectory(`${path}/`);
      } catch {
        unreadableDirectoryPaths.push(path);
      }
    }
  }

  visitDirectory('');
  return { filePaths: filePaths.sort(), unreadableDirectoryPaths };
}
