import { createFakeServices } from '../../dev/fakes';
import { toggleTask } from '../../src/reward/toggleTask';
import { MAX_FILE_BYTES } from '../../src/services/fileSystem';
import { settingsChanged } from '../../src/store/settingsSlice';
import { chooseDirectory, downloadFile } from '../../src/vault/access';
import { getSkipReason, isFileListed } from '../../src/vault/fileFilter';
import { scanVault } from '../../src/vault/scanVault';
import { createTestStore, launchStore, TAGGED } from '../support/createTestStore';

const RAKE = `${TAGGED}- [ ] Rake\n`;

const getReadPaths = readFiles => readFiles.mock.calls.flatMap(([paths]) => paths);

describe('scanVault', () => {
  it('indexes Markdown files in any letter case and nothing else', async () => {
    const app = await createTestStore({ 'a.md': RAKE, 'b.MD': RAKE, 'c.txt': RAKE });
    expect(app.getFileIds()).toEqual(['a.md', 'b.MD']);
  });

  it('reads no file when nothing changed', async () => {
    const app = await createTestStore({ 'a.md': RAKE, 'prose.md': 'Prose' });
    const readFiles = jest.spyOn(app.fileSystem, 'readFiles');
    await app.dispatch(scanVault());
    expect(readFiles).not.toHaveBeenCalled();
  });

  it('reads only the changed file', async () => {
    const app = await createTestStore({ 'a.md': RAKE, 'b.md': RAKE });
    app.fileSystem.setContent('b.md', `${TAGGED}- [ ] Sift\n`);
    const readFiles = jest.spyOn(app.fileSystem, 'readFiles');
    await app.dispatch(scanVault());
    expect(getReadPaths(readFiles)).toEqual(['b.md']);
  });

  it('does not read a file again after its own write', async () => {
    const app = await createTestStore({ 'a.md': RAKE });
    await app.dispatch(toggleTask(app.getTask('a.md', 'Rake')));
    const readFiles = jest.spyOn(app.fileSystem, 'readFiles');
    await app.dispatch(scanVault());
    expect(readFiles).not.toHaveBeenCalled();
  });

  it('removes a deleted file', async () => {
    const app = await createTestStore({ 'a.md': RAKE, 'b.md': RAKE });
    app.fileSystem.deleteFile('a.md');
    await app.dispatch(scanVault());
    expect(app.getFileIds()).toEqual(['b.md']);
  });

  it('keeps the files of a directory that cannot be listed', async () => {
    const app = await createTestStore({ 'work/a.md': RAKE });
    const listing = { entries: [], unreadableDirectoryPaths: ['work'], nextCursor: null };
    jest.spyOn(app.fileSystem, 'listFiles').mockResolvedValue(listing);
    await app.dispatch(scanVault());
    expect(app.getFileIds()).toEqual(['work/a.md']);
  });

  it('keeps the index when the listing fails', async () => {
    const app = await createTestStore({ 'a.md': RAKE });
    app.fileSystem.failNext('listFiles', 'ioFailure');
    await app.dispatch(scanVault());
    expect([app.getState().vault.scanStatus, app.getFileIds()]).toEqual(['failed', ['a.md']]);
  });

  it('reports lost access', async () => {
    const app = await createTestStore({ 'a.md': RAKE });
    app.fileSystem.setAccessLost(true);
    await app.dispatch(scanVault());
    expect(app.getState().vault.isAccessLost).toBe(true);
  });

  it('uses the NFC path as the id and the listed path for writes', async () => {
    const listedPath = 'Café.md'.normalize('NFD');
    const app = await createTestStore({ [listedPath]: RAKE });
    await app.dispatch(toggleTask(app.getTask('Café.md'.normalize('NFC'), 'Rake')));
    expect(app.fileSystem.getContent(listedPath)).toBe(`${TAGGED}- [x] Rake\n`);
  });

  it.each([
    ['a.md', '# The **big** [[Shed|shed]]\n', 'The big shed'],
    ['a.md', '# ![](logo.png)\n', 'a'],
    ['__init__.md', '', '__init__'],
  ])('titles %s with content %j as %j', async (path, content, expectedTitle) => {
    const app = await createTestStore({ [path]: content });
    expect(app.getFile(path).title).toBe(expectedTitle);
  });

  it('gives identical lines different ids', async () => {
    const app = await createTestStore({ 'a.md': '- [ ] Rake\n- [ ] Rake\n' });
    expect(new Set(app.getFile('a.md').tasks.map(task => task.id)).size).toBe(2);
  });

  it('applies a new filter tag to unchanged files', async () => {
    const app = await createTestStore({ 'a.md': '---\ntags: home\n---\n' });
    app.dispatch(settingsChanged({ filterTag: 'home' }));
    await app.dispatch(scanVault());
    expect(isFileListed(app.getFile('a.md'), 'tag')).toBe(true);
  });

  it('publishes the first files before it has read the last', async () => {
    const files = Object.fromEntries(Array.from({ length: 200 }, (_, i) => [`${i}.md`, RAKE]));
    const app = await launchStore(createFakeServices({ files }));
    const fileCounts = [];
    app.store.subscribe(() => fileCounts.push(app.getFileIds().length));
    await app.dispatch(chooseDirectory());
    await app.dispatch(scanVault());
    expect(fileCounts.some(count => count > 0 && count < 200)).toBe(true);
  });

  it('does not overwrite an edit that landed after the scan read the file', async () => {
    const app = await createTestStore({ 'a.md': RAKE });
    app.fileSystem.setContent('a.md', `${RAKE}Prose\n`);
    const { readFiles } = app.fileSystem;
    jest.spyOn(app.fileSystem, 'readFiles').mockImplementationOnce(async paths => {
      const staleResults = await readFiles(paths);
      await app.dispatch(toggleTask(app.getTask('a.md', 'Rake')));
      return staleResults;
    });
    await app.dispatch(scanVault());
    expect(app.getTask('a.md', 'Rake').done).toBe(true);
  });
});

describe('a file that cannot be used', () => {
  it.each([
    ['invalidUtf8', Uint8Array.of(0x2d, 0x20, 0xe9)],
    ['tooLarge', 'a'.repeat(MAX_FILE_BYTES + 1)],
    ['malformedTags', '---\ntags: [todo\n---\n- [ ] Rake\n'],
  ])('is skipped as %s while the scan goes on', async (reason, content) => {
    const app = await createTestStore({ 'a.md': content, 'b.md': RAKE });
    expect(getSkipReason(app.getFile('a.md'), 'tag')).toBe(reason);
    expect(app.getTaskTexts('b.md')).toEqual(['Rake']);
  });

  it('is read again after an I/O failure', async () => {
    const app = await createTestStore({});
    app.fileSystem.setContent('a.md', RAKE);
    app.fileSystem.failNext('readFiles', 'ioFailure');
    await app.dispatch(scanVault());
    await app.dispatch(scanVault());
    expect(app.getTaskTexts('a.md')).toEqual(['Rake']);
  });
});

describe('a cloud file', () => {
  async function scanWithStatus(downloadStatus) {
    const app = await createTestStore({ 'a.md': RAKE });
    app.fileSystem.setDownloadStatus('a.md', downloadStatus);
    const requestDownloads = jest.spyOn(app.fileSystem, 'requestDownloads');
    await app.dispatch(scanVault());
    return { app, requestDownloads };
  }

  it('is requested when it is not downloaded', async () => {
    const { requestDownloads } = await scanWithStatus('notDownloaded');
    expect(requestDownloads).toHaveBeenCalledWith(['a.md']);
  });

  it('gets its tasks back after the download', async () => {
    const { app } = await scanWithStatus('notDownloaded');
    app.fileSystem.setDownloadStatus('a.md', 'downloaded');
    await app.dispatch(scanVault());
    expect(app.getTaskTexts('a.md')).toEqual(['Rake']);
  });

  it('stays failed until it is retried', async () => {
    const { app } = await scanWithStatus('downloadFailed');
    expect(app.getFile('a.md').status).toBe('downloadFailed');
    await app.dispatch(downloadFile('a.md'));
    expect(app.getFile('a.md').status).toBe('downloading');
  });
});
