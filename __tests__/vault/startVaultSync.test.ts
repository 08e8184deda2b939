import { settingsChanged } from '../../src/store/settingsSlice';
import { chooseDirectory } from '../../src/vault/access';
import { startVaultSync } from '../../src/vault/startVaultSync';
import { createTestStore, TAGGED } from '../support/createTestStore';

const RAKE = `${TAGGED}- [ ] Rake\n`;

let app;
let stopSync;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestStore({ 'a.md': RAKE });
  stopSync = startVaultSync(app.store, app.services);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function enterForeground() {
  app.services.lifecycle.emit('foreground');
  await jest.advanceTimersByTimeAsync(0);
}

it('rescans on return to the foreground', async () => {
  app.fileSystem.setContent('b.md', RAKE);
  await enterForeground();
  expect(app.getFileIds()).toEqual(['a.md', 'b.md']);
});

it('rescans when the filter tag changes', async () => {
  app.dispatch(settingsChanged({ filterTag: 'home' }));
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getFile('a.md').hasFilterTag).toBe(false);
});

it('picks up a finished download without a user action', async () => {
  app.fileSystem.setDownloadStatus('a.md', 'notDownloaded');
  await enterForeground();
  app.fileSystem.setDownloadStatus('a.md', 'downloaded');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(app.getFile('a.md').status).toBe('ready');
});

it('keeps polling a download after a failed scan', async () => {
  app.fileSystem.setDownloadStatus('a.md', 'notDownloaded');
  await enterForeground();
  app.fileSystem.failNext('listFiles', 'ioFailure');
  app.fileSystem.setDownloadStatus('a.md', 'downloaded');
  await jest.advanceTimersByTimeAsync(5_000);
  expect(app.getFile('a.md').status).toBe('ready');
});

it('does not poll when nothing is downloading', async () => {
  const listFiles = jest.spyOn(app.fileSystem, 'listFiles');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(listFiles).not.toHaveBeenCalled();
});

it('recovers when lost access returns', async () => {
  app.fileSystem.setAccessLost(true);
  await enterForeground();
  app.fileSystem.setAccessLost(false);
  await enterForeground();
  expect(app.getState().vault.isAccessLost).toBe(false);
});

it('does not treat a failed bookmark lookup as lost access', async () => {
  app.fileSystem.failNext('restoreAccess', 'ioFailure');
  await enterForeground();
  expect(app.getState().vault).toMatchObject({ isAccessLost: false, scanStatus: 'failed' });
});

it('keeps the file settings when the same directory is chosen again', async () => {
  app.dispatch(settingsChanged({ captureFileId: 'a.md' }));
  await app.dispatch(chooseDirectory());
  expect(app.getState().settings.captureFileId).toBe('a.md');
});

it('clears the file settings when another directory is chosen', async () => {
  app.dispatch(settingsChanged({ captureFileId: 'a.md' }));
  jest.spyOn(app.fileSystem, 'pickDirectory').mockResolvedValue({ id: 'other', name: 'Other' });
  await app.dispatch(chooseDirectory());
  expect(app.getState().settings.captureFileId).toBeNull();
});
