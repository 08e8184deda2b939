import { createFakeServices } from '../../dev/fakes';
import { toggleTask } from '../../src/reward/toggleTask';
import { settingsChanged } from '../../src/store/settingsSlice';
import { startBackgroundWork } from '../../src/store/startBackgroundWork';
import { chooseDirectory, restoreVault } from '../../src/vault/access';
import { MAX_ITEM_COUNT } from '../../src/widget/snapshotContent';
import expectedSnapshot from '../fixtures/widget-snapshot.json';
import { interveneBefore, launchStore, TAGGED } from '../support/createTestStore';

const HOUR_MS = 3_600_000;
const FILES = { 'Home.md': `${TAGGED}- [ ] Sort photos\n- [ ] Call bank #important\n` };

// Timers stay frozen, so every test also shows that a snapshot waits for none.
beforeEach(() => jest.useFakeTimers({ now: new Date(expectedSnapshot.generatedAt) }));
afterEach(() => jest.useRealTimers());

const { setImmediate: setRealImmediate } = globalThis;
const flushPromises = () => new Promise(resolve => setRealImmediate(resolve));

async function startApp(services) {
  const app = await launchStore(services);
  const writeSnapshot = jest.spyOn(services.widget, 'writeSnapshot');
  startBackgroundWork(app, services);
  async function dispatchAndFlush(action) {
    await app.dispatch(action);
    await flushPromises();
  }
  await flushPromises();
  const { getSnapshot } = services.widget;
  const getTexts = () => getSnapshot().items.map(item => item.text);
  return { ...app, writeSnapshot, dispatchAndFlush, getSnapshot, getTexts };
}

async function startAppWithVault(files = FILES) {
  const app = await startApp(createFakeServices({ files }));
  await app.dispatchAndFlush(chooseDirectory());
  app.writeSnapshot.mockClear();
  return app;
}

const tickBankTask = app => app.dispatchAndFlush(toggleTask(app.getTask('Home.md', 'Call bank')));

describe('content', () => {
  test('is the fixture that the Swift tests read', async () => {
    const app = await startAppWithVault({
      'Inbox.md': `${TAGGED}- [ ] Learn C++ & save 50%\n- [ ] Call the bank 📅 2027-01-08\n`,
      'Kitchen.md':
        `${TAGGED}- [x] Measure the worktop\n- [ ] Book the electrician #important\n` +
        '- [ ] Choose the **tiles** #needs-input 📅 2027-01-11\n',
      'Website.md':
        `${TAGGED}- [ ] Resize the photos 📷 #agent-working 📅 2027-01-22\n` +
        '- [ ] Move the old pages #failed\n' +
        '- [ ] Read the [launch post](https://example.com) #ready-for-review\n',
    });
    expect(app.getSnapshot()).toEqual(expectedSnapshot);
  });

  test('holds the first tasks and counts them all', async () => {
    const app = await startAppWithVault({ 'a.md': TAGGED + '- [ ] Task\n'.repeat(100) });
    expect(app.getSnapshot().items).toHaveLength(MAX_ITEM_COUNT);
    expect(app.getSnapshot().openCount).toBe(100);
  });

  test('cuts long text between characters', async () => {
    const longText = `a${'📷'.repeat(2000)}`;
    const app = await startAppWithVault({ 'a.md': `${TAGGED}# ${longText}\n- [ ] ${longText}\n` });
    const expectedText = `a${'📷'.repeat(249)}`;
    expect(app.getSnapshot().items).toMatchObject([
      { text: expectedText, fileTitle: expectedText },
    ]);
  });

  test('of one file is in file order', async () => {
    const app = await startAppWithVault({ ...FILES, 'Work.md': `${TAGGED}- [ ] Other\n` });
    await app.dispatchAndFlush(settingsChanged({ widgetFileId: 'Home.md' }));
    expect(app.getTexts()).toEqual(['Sort photos', 'Call bank']);
  });
});

describe('status', () => {
  test('is noDirectory before a directory is chosen', async () => {
    const app = await startApp(createFakeServices());
    expect(app.getSnapshot()).toMatchObject({ status: 'noDirectory', items: [] });
  });

  test('is noDirectory after access is lost', async () => {
    const app = await startAppWithVault();
    app.fileSystem.setAccessLost(true);
    await app.dispatchAndFlush(restoreVault());
    expect(app.getSnapshot()).toMatchObject({ status: 'noDirectory', items: [] });
  });

  test('is missingFile after the source file is deleted', async () => {
    const app = await startAppWithVault();
    await app.dispatchAndFlush(settingsChanged({ widgetFileId: 'Home.md' }));
    app.fileSystem.deleteFile('Home.md');
    await app.dispatchAndFlush(restoreVault());
    expect(app.getSnapshot()).toMatchObject({ status: 'missingFile', items: [] });
  });

  test('is ready and empty once a scan has found nothing', async () => {
    const app = await startAppWithVault({});
    expect(app.getSnapshot()).toMatchObject({ status: 'ready', openCount: 0 });
  });
});

describe('is written', () => {
  test('once after a tick', async () => {
    const app = await startAppWithVault();
    await tickBankTask(app);
    expect(app.getTexts()).toEqual(['Sort photos']);
    expect(app.writeSnapshot).toHaveBeenCalledTimes(1);
  });

  test('after a scan finds a change', async () => {
    const app = await startAppWithVault();
    app.fileSystem.setContent('Home.md', `${TAGGED}- [ ] New\n`);
    await app.dispatchAndFlush(restoreVault());
    expect(app.getTexts()).toEqual(['New']);
  });

  test.each([{ filterMode: 'any' }, { filterTag: 'work' }])('after the filter %j', async filter => {
    const app = await startAppWithVault({ 'a.md': '---\ntags: [work]\n---\n- [ ] Hidden\n' });
    await app.dispatchAndFlush(settingsChanged(filter));
    expect(app.getTexts()).toEqual(['Hidden']);
  });

  test('at midnight', async () => {
    const app = await startAppWithVault({
      'a.md': `${TAGGED}- [ ] Flagged #failed\n- [ ] Dated 📅 2027-01-12\n`,
    });
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);
    expect(app.getTexts()).toEqual(['Dated', 'Flagged']);
  });

  test('by the next scan after it failed', async () => {
    const app = await startAppWithVault();
    app.writeSnapshot.mockRejectedValueOnce(new Error('The disk is full'));
    await tickBankTask(app);
    await app.dispatchAndFlush(restoreVault());
    expect(app.getTexts()).toEqual(['Sort photos']);
  });
});

describe('is not written', () => {
  test('after a change that it does not show', async () => {
    const app = await startAppWithVault();
    app.fileSystem.setContent('Home.md', `${FILES['Home.md']}\nSome prose\n`);
    await app.dispatchAndFlush(restoreVault());
    expect(app.writeSnapshot).not.toHaveBeenCalled();
  });

  test('for a slow edit that fails', async () => {
    const app = await startAppWithVault();
    interveneBefore(app.fileSystem, 'replaceFile', flushPromises);
    app.fileSystem.failNext('replaceFile', 'ioFailure');
    await tickBankTask(app);
    expect(app.writeSnapshot).not.toHaveBeenCalled();
  });

  test('as empty while the first scan runs', async () => {
    const app = await startApp(createFakeServices({ files: FILES }));
    app.fileSystem.readFiles = () => new Promise(() => undefined);
    await app.dispatchAndFlush(chooseDirectory());
    expect(app.getSnapshot().status).not.toBe('ready');
  });

  test('while the source file downloads', async () => {
    const app = await startAppWithVault();
    await app.dispatchAndFlush(settingsChanged({ widgetFileId: 'Home.md' }));
    app.fileSystem.setDownloadStatus('Home.md', 'downloading');
    await app.dispatchAndFlush(restoreVault());
    expect(app.getTexts()).toEqual(['Sort photos', 'Call bank']);
  });
});
