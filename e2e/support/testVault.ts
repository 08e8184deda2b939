import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { MemoryFiles } from '../../dev/fakes/memoryFileSystem';

export interface TestVault {
  directory: string;
  readFile(path: string): string;
  /** Creates missing directories. */
  writeFile(path: string, content: string | Uint8Array): void;
  deleteFile(path: string): void;
  /** Deletes the whole vault. */
  remove(): void;
}

/** Creates a temporary directory named "Notes" that holds `files`. */
export function createTestVault(files: MemoryFiles = {}): TestVault {
  const parentDirectory = fs.mkdtempSync(join(tmpdir(), 'tickjot-vault-'));
  const directory = join(parentDirectory, 'Notes');
  fs.mkdirSync(directory);

  function writeFile(path: string, content: string | Uint8Array) {
    fs.mkdirSync(dirname(join(directory, path)), { recursive: true });
    fs.writeFileSync(join(directory, path), content);
  }

  for (const [path, content] of Object.entries(files)) writeFile(path, content);

  return {
    directory,
    readFile: path => fs.readFileSync(join(directory, path), 'utf8'),
    writeFile,
    deleteFile: path => fs.rmSync(join(directory, path)),
    remove: () => fs.rmSync(parentDirectory, { recursive: true, force: true }),
  };
}
