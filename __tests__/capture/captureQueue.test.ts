import { createFakeServices } from '../../dev/fakes';
import { createFakeCaptureQueue } from '../../dev/fakes/captureQueue';
import { createFakeLinks } from '../../dev/fakes/links';
import { startCaptureQueue } from '../../src/capture/startCaptureQueue';
import { settingsChanged } from '../../src/store/settingsSlice';
import { toastDismissed } from '../../src/store/toastSlice';
import { chooseDirectory } from '../../src/vault/access';
import { startVaultSync } from '../../src/vault/startVaultSync';
import { undoEdit } from '../../src/vault/taskActions';
import { launchStore, TAGGED } from '../support/createTestStore';

const MILK_URL = 'app://capture?text=Milk';
const WITH_MILK = `${TAGGED}- [ ] Milk\n`;

const settle = () => jest.advanceTimersByTimeAsync(0);
const neverResolve = () => new Promise(() => undefined);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchApp(services) {
  const app = await launchStore(services);
  const stops = [startVaultSync(app.store, services), startCaptureQueue(app.store, services)];
  await settle();
  return {
    ...app,
    getInbox: () => app.fileSystem.getContent('Inbox.md'),
    getEntries: services.captureQueue.getEntries,
    async openUrl(url) {
      services.links.emitUrl(url);
      await settle();
    },
    async enterForeground() {
      services.lifecycle.emit('foreground');
      await settle();
    },
    async chooseDirectory() {
      await app.dispatch(chooseDirectory());
      await settle();
    },
    async quit() {
      stops.forEach(stop => stop());
      void app.persistor.flush();
      await settle();
    },
  };
}

async function launchWithVault(files = { 'Inbox.md': TAGGED }) {
  const app = await launchApp(createFakeServices({ files }));
  await app.chooseDirectory();
  return app;
}

async function relaunchApp(app, serviceOverrides = {}) {
  await app.quit();
  return launchApp({ ...app.services, ...serviceOverrides });
}

test.each(['app', 'tickjot'])('a %s:// link adds a task and leaves no entry', async scheme => {
  const app = await launchWithVault();
  await app.openUrl(`${scheme}://capture?text=${encodeURIComponent('C++ & 50% 🎉')}`);
  expect([app.getInbox(), app.getEntries()]).toEqual([`${TAGGED}- [ ] C++ & 50% 🎉\n`, []]);
});

test('the link that launched the app adds a task', async () => {
  const app = await relaunchApp(await launchWithVault(), { links: createFakeLinks(MILK_URL) });
  expect(app.getInbox()).toBe(WITH_MILK);
});

test('the same words twice are two tasks', async () => {
  const app = await launchWithVault();
  await app.openUrl(MILK_URL);
  await app.openUrl(MILK_URL);
  expect(app.getTaskTexts('Inbox.md')).toEqual(['Milk', 'Milk']);
});

test('an entry queued during a write is added too', async () => {
  const app = await launchWithVault();
  const { replaceFile } = app.fileSystem;
  jest.spyOn(app.fileSystem, 'replaceFile').mockImplementationOnce(async (...parameters) => {
    await app.services.captureQueue.addEntry('app://capture?text=Eggs');
    return replaceFile(...parameters);
  });
  await app.openUrl(MILK_URL);
  expect(app.getTaskTexts('Inbox.md')).toEqual(['Milk', 'Eggs']);
});

describe('entries that Siri queued while the app was closed', () => {
  async function launchWithEntries() {
    const captureQueue = createFakeCaptureQueue([MILK_URL, 'app://capture?text=Eggs']);
    return relaunchApp(await launchWithVault(), { captureQueue });
  }

  test('are added in order, with one toast that names the file', async () => {
    const app = await launchWithEntries();
    expect(app.getTaskTexts('Inbox.md')).toEqual(['Milk', 'Eggs']);
    expect(app.getToast().message).toBe('2 tasks added to Inbox');
  });

  test('stay removed after Undo', async () => {
    const app = await launchWithEntries();
    await app.dispatch(undoEdit(app.getToast().undo));
    expect((await relaunchApp(app)).getInbox()).toBe(TAGGED);
  });
});

test('empty text is rejected with a notice', async () => {
  const app = await launchWithVault();
  await app.openUrl('app://capture?text=%20');
  expect([app.getInbox(), app.getEntries()]).toEqual([TAGGED, []]);
  expect(app.getToast().message).toBe('Nothing added: a task needs some text.');
});

test('a link is written directly when the queue cannot store it', async () => {
  const app = await launchWithVault();
  jest.spyOn(app.services.captureQueue, 'addEntry').mockRejectedValue(new Error());
  await app.openUrl(MILK_URL);
  expect(app.getInbox()).toBe(WITH_MILK);
});

test('captures whose write failed survive the first of them being typed by hand', async () => {
  const app = await launchWithVault();
  app.fileSystem.failNext('replaceFile', 'diskFull');
  const captureQueue = createFakeCaptureQueue([MILK_URL, 'app://capture?text=Eggs']);
  const failedApp = await relaunchApp(app, { captureQueue });
  app.fileSystem.setContent('Inbox.md', WITH_MILK);
  expect((await relaunchApp(failedApp)).getTaskTexts('Inbox.md')).toContain('Eggs');
});

describe('a capture waits', () => {
  test('for the first directory, across a relaunch', async () => {
    const app = await relaunchApp(
      await launchApp(createFakeServices({ links: createFakeLinks(MILK_URL) })),
      {
        links: createFakeLinks(),
      },
    );
    expect(app.getToast().message).toContain('once you choose your folder');
    await app.chooseDirectory();
    expect(app.getInbox()).toBe(WITH_MILK);
  });

  test('for access that turns out to be lost', async () => {
    const app = await launchWithVault();
    app.fileSystem.setAccessLost(true);
    await app.openUrl(MILK_URL);
    expect(app.getToast().message).toContain('once you choose your folder');
    await app.chooseDirectory();
    expect(app.getInbox()).toBe(WITH_MILK);
  });

  async function captureToEvictedInbox() {
    const app = await launchWithVault();
    app.fileSystem.setDownloadStatus('Inbox.md', 'notDownloaded');
    await app.openUrl(MILK_URL);
    return app;
  }

  test('for the download of its target', async () => {
    const app = await captureToEvictedInbox();
    app.fileSystem.setDownloadStatus('Inbox.md', 'downloaded');
    await jest.advanceTimersByTimeAsync(2_000);
    expect(app.getInbox()).toBe(WITH_MILK);
  });

  test('with one notice, however often the download is polled', async () => {
    const app = await captureToEvictedInbox();
    expect(app.getToast().message).toContain('once “Inbox” has downloaded');
    app.dispatch(toastDismissed(app.getToast().id));
    await jest.advanceTimersByTimeAsync(120_000);
    await app.enterForeground();
    expect(app.getToast()).toBeNull();
  });

  test('for the next foreground after a failed write', async () => {
    const app = await launchWithVault();
    app.fileSystem.failNext('replaceFile', 'diskFull');
    await app.openUrl(MILK_URL);
    expect(app.getToast().message).toMatch(/out of space.*kept for later/);
    expect(app.getInbox()).toBe(TAGGED);
    await app.enterForeground();
    expect(app.getInbox()).toBe(WITH_MILK);
  });

  test('for another target when its own refuses tasks', async () => {
    const app = await launchWithVault({ 'Inbox.md': `${TAGGED}\`\`\`\n`, 'b.md': TAGGED });
    await app.openUrl(MILK_URL);
    expect(app.getEntries()).toHaveLength(1);
    app.dispatch(settingsChanged({ captureFileId: 'b.md' }));
    await settle();
    expect(app.fileSystem.getContent('b.md')).toBe(WITH_MILK);
  });
});

describe('a capture is added once', () => {
  test('when its removal fails, even if the task is then completed and renamed', async () => {
    const app = await launchWithVault();
    jest.spyOn(app.services.captureQueue, 'removeEntry').mockRejectedValueOnce(new Error());
    await app.openUrl(MILK_URL);
    app.fileSystem.setContent('Inbox.md', `${TAGGED}- [x] Oat milk\n`);
    const relaunchedApp = await relaunchApp(app);
    expect([relaunchedApp.getTaskTexts('Inbox.md'), app.getEntries()]).toEqual([['Oat milk'], []]);
  });

  test('when the process ends just after the write', async () => {
    const app = await launchWithVault({ 'Inbox.md': WITH_MILK });
    const { replaceFile } = app.fileSystem;
    jest
      .spyOn(app.fileSystem, 'replaceFile')
      .mockImplementationOnce((...parameters) => replaceFile(...parameters).then(neverResolve));
    await app.openUrl(MILK_URL);
    const relaunchedApp = await relaunchApp(app);
    expect(relaunchedApp.getTaskTexts('Inbox.md')).toEqual(['Milk', 'Milk']);
    expect(app.getEntries()).toEqual([]);
  });

  test('when the process ends just before the write', async () => {
    const app = await launchWithVault({ 'Inbox.md': WITH_MILK });
    jest.spyOn(app.fileSystem, 'replaceFile').mockImplementationOnce(neverResolve);
    await app.openUrl(MILK_URL);
    await relaunchApp(app);
    expect([app.getInbox(), app.getEntries()]).toEqual([`${WITH_MILK}- [ ] Milk\n`, []]);
  });

  test('when the stored journal is damaged', async () => {
    const app = await launchWithVault();
    app.services.storage.items.set('captureJournal', '{"handledIds":');
    await relaunchApp(app, { captureQueue: createFakeCaptureQueue([MILK_URL]) });
    expect(app.getInbox()).toBe(WITH_MILK);
  });
});
