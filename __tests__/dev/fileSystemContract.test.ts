import { createMemoryFileSystem } from '../../dev/fakes/memoryFileSystem';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createHttpFileSystem } from '../../dev/vault-server/httpFileSystem';
import { startVaultServer } from '../../dev/vault-server/server';
import { createTestVault } from '../../e2e/support/testVault';
import { MAX_FILE_BYTES } from '../../src/services/fileSystem';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const OVERSIZED_CONTENT = 'a'.repeat(MAX_FILE_BYTES + 1);
const cleanups = [];

function setUpMemory(files) {
  const fileSystem = createMemoryFileSystem(files);
  return { fileSystem, readFile: fileSystem.getContent, writeFile: fileSystem.setContent };
}

async function setUpServer(files) {
  const vault = createTestVault(files);
  const server = await startVaultServer({
    directory: vault.directory,
    allowedOrigins: [PREVIEW_ORIGIN],
  });
  cleanups.push(server.close, vault.remove);
  const fileSystem = createHttpFileSystem({
    serverUrl: server.url,
    bookmarkStorage: createMemoryStorage(),
    headers: { Origin: PREVIEW_ORIGIN },
  });
  return { fileSystem, readFile: vault.readFile, writeFile: vault.writeFile };
}

async function listAllEntries(fileSystem, cursor = null) {
  const { entries, nextCursor } = await fileSystem.listFiles(cursor);
  return nextCursor ? [...entries, ...(await listAllEntries(fileSystem, nextCursor))] : entries;
}

async function listAllPaths(fileSystem) {
  return (await listAllEntries(fileSystem)).map(entry => entry.path).sort();
}

function expectErrorCode(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: 'FileSystemError', code });
}

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

describe.each([
  ['memory file system', setUpMemory],
  ['vault server', setUpServer],
])('%s', (_name, setUp) => {
  test('has no access before a directory is picked', async () => {
    const { fileSystem } = await setUp({});
    expect(await fileSystem.restoreAccess()).toEqual({ status: 'none' });
  });

  test('restores access to the picked directory', async () => {
    const { fileSystem } = await setUp({});
    const directory = await fileSystem.pickDirectory();
    expect(await fileSystem.restoreAccess()).toEqual({ status: 'ok', directory });
  });

  test('lists files of every type recursively', async () => {
    const { fileSystem } = await setUp({ 'a.md': '', 'work/q1/b.png': '' });
    expect(await listAllPaths(fileSystem)).toEqual(['a.md', 'work/q1/b.png']);
  });

  test('skips hidden files and directories', async () => {
    const { fileSystem } = await setUp({ '.a.md': '', '.trash/b.md': '', 'work/.c.md': '' });
    expect(await listAllPaths(fileSystem)).toEqual([]);
  });

  test('lists each file once across pages', async () => {
    const paths = Array.from({ length: 501 }, (_, index) => `${index}.md`).sort();
    const { fileSystem } = await setUp(Object.fromEntries(paths.map(path => [path, ''])));
    expect(await listAllPaths(fileSystem)).toEqual(paths);
  });

  test('reads the BOM and line endings unchanged', async () => {
    const { fileSystem } = await setUp({ 'Café #1.md': Buffer.from('\uFEFFé\r\n') });
    expect(await fileSystem.readFiles(['Café #1.md'])).toMatchObject([
      { content: '\uFEFFé\r\n', byteCount: 7 },
    ]);
  });

  test.each([
    ['notFound', 'missing.md', {}],
    ['invalidPath', '../a.md', {}],
    ['invalidUtf8', 'latin1.md', { 'latin1.md': Buffer.from('café', 'latin1') }],
    ['tooLarge', 'large.md', { 'large.md': OVERSIZED_CONTENT }],
  ])('reports %s for one file and reads the rest', async (errorCode, path, files) => {
    const { fileSystem } = await setUp({ ...files, 'a.md': 'A' });
    expect(await fileSystem.readFiles([path, 'a.md'])).toMatchObject([
      { errorCode },
      { content: 'A' },
    ]);
  });

  test('replaces a file that has the expected content', async () => {
    const { fileSystem, readFile } = await setUp({ 'a.md': '\uFEFFold' });
    await fileSystem.replaceFile('a.md', '\uFEFFold', '\uFEFFnew');
    expect(readFile('a.md')).toBe('\uFEFFnew');
  });

  test('returns from a replace the stat that the next listing reports', async () => {
    const { fileSystem } = await setUp({ 'a.md': 'old' });
    const stat = await fileSystem.replaceFile('a.md', 'old', 'longer');
    expect(await listAllEntries(fileSystem)).toEqual([
      { path: 'a.md', downloadStatus: 'downloaded', ...stat },
    ]);
  });

  test('keeps a file that changed elsewhere', async () => {
    const { fileSystem, readFile, writeFile } = await setUp({ 'a.md': 'old' });
    writeFile('a.md', 'other');
    await expectErrorCode(fileSystem.replaceFile('a.md', 'old', 'new'), 'contentChanged');
    expect(readFile('a.md')).toBe('other');
  });

  test('accepts only one of two concurrent replaces', async () => {
    const { fileSystem } = await setUp({ 'a.md': 'old' });
    const results = await Promise.allSettled([
      fileSystem.replaceFile('a.md', 'old', 'first'),
      fileSystem.replaceFile('a.md', 'old', 'second'),
    ]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('does not recreate a missing file in a replace', async () => {
    const { fileSystem } = await setUp({});
    await expectErrorCode(fileSystem.replaceFile('a.md', '', 'new'), 'notFound');
  });

  test('refuses content over the size limit', async () => {
    const { fileSystem, readFile } = await setUp({ 'a.md': 'old' });
    await expectErrorCode(fileSystem.replaceFile('a.md', 'old', OVERSIZED_CONTENT), 'tooLarge');
    expect(readFile('a.md')).toBe('old');
  });

  test('creates a file', async () => {
    const { fileSystem, readFile } = await setUp({});
    await fileSystem.createFile('Inbox.md', 'new');
    expect(readFile('Inbox.md')).toBe('new');
  });

  test('does not create a file over an existing one', async () => {
    const { fileSystem, readFile } = await setUp({ 'Inbox.md': 'old' });
    await expectErrorCode(fileSystem.createFile('Inbox.md', 'new'), 'alreadyExists');
    expect(readFile('Inbox.md')).toBe('old');
  });

  test.each(['', '../a.md', 'work/../../a.md', '/a.md', 'a\0.md'])(
    'refuses to create %j',
    async path => {
      const { fileSystem } = await setUp({});
      await expectErrorCode(fileSystem.createFile(path, ''), 'invalidPath');
    },
  );
});
