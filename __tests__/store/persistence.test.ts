import { toggleTask } from '../../src/reward/toggleTask';
import { settingsChanged } from '../../src/store/settingsSlice';
import { restoreVault } from '../../src/vault/access';
import { scanVault } from '../../src/vault/scanVault';
import { createTestStore, launchStore, TAGGED } from '../support/createTestStore';

const RAKE = `${TAGGED}- [ ] Rake\n`;

let app;

/** The scan's records are written some promise ticks after `flush` resolves its own write. */
async function flushStore() {
  await app.persistor.flush();
  await new Promise(resolve => setTimeout(resolve));
}

async function relaunchApp() {
  await flushStore();
  return launchStore(app.services);
}

beforeEach(async () => {
  app = await createTestStore({ 'a.md': RAKE, 'b.md': RAKE });
  app.dispatch(settingsChanged({ placement: 'top' }));
  await flushStore();
});

it('restores the last scan without reading a file', async () => {
  const readFiles = jest.spyOn(app.fileSystem, 'readFiles');
  const relaunchedApp = await relaunchApp();
  await relaunchedApp.dispatch(restoreVault());
  expect(relaunchedApp.getFile('a.md')).toEqual(app.getFile('a.md'));
  expect(readFiles).not.toHaveBeenCalled();
});

it('writes only the record of the edited file', async () => {
  const setMany = jest.spyOn(app.services.scanStorage, 'setMany');
  await app.dispatch(toggleTask(app.getTask('a.md', 'Rake')));
  await flushStore();
  expect(setMany.mock.calls.map(([records]) => Object.keys(records))).toEqual([['v1/a.md']]);
});

it('does not rewrite the records at launch', async () => {
  const setMany = jest.spyOn(app.services.scanStorage, 'setMany');
  app = await relaunchApp();
  await flushStore();
  expect(setMany).not.toHaveBeenCalled();
});

it('removes the record of a deleted file', async () => {
  app.fileSystem.deleteFile('a.md');
  await app.dispatch(scanVault());
  expect((await relaunchApp()).getFileIds()).toEqual(['b.md']);
});

it('saves a record with the next change after its save failed', async () => {
  jest.spyOn(app.services.scanStorage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await app.dispatch(toggleTask(app.getTask('a.md', 'Rake')));
  await flushStore();
  await app.dispatch(toggleTask(app.getTask('b.md', 'Rake')));
  expect((await relaunchApp()).getTask('a.md', 'Rake').done).toBe(true);
});

it('corrects a predicted edit whose write never ran', async () => {
  jest.spyOn(app.fileSystem, 'replaceFile').mockReturnValueOnce(new Promise(() => {}));
  void app.dispatch(toggleTask(app.getTask('a.md', 'Rake')));
  const relaunchedApp = await relaunchApp();
  await relaunchedApp.dispatch(restoreVault());
  expect(relaunchedApp.getTask('a.md', 'Rake').done).toBe(false);
});

describe.each([
  ['truncated', record => record.slice(0, 40)],
  ['not an object', () => 'null'],
  ['of the wrong shape', record => JSON.stringify({ ...JSON.parse(record), tasks: [null] })],
])('a saved record that is %s', (_, damage) => {
  beforeEach(() => {
    const { items } = app.services.scanStorage;
    items.set('v1/a.md', damage(items.get('v1/a.md')));
  });

  it('is replaced by a rescan', async () => {
    const relaunchedApp = await relaunchApp();
    await relaunchedApp.dispatch(restoreVault());
    expect(relaunchedApp.getTaskTexts('a.md')).toEqual(['Rake']);
  });

  it('costs no settings', async () => {
    expect((await relaunchApp()).getState().settings.placement).toBe('top');
  });
});

it('rescans when the saved scan cannot be opened', async () => {
  jest.spyOn(app.services.scanStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Corrupt'));
  const relaunchedApp = await relaunchApp();
  await relaunchedApp.dispatch(restoreVault());
  expect(relaunchedApp.getFileIds()).toEqual(['a.md', 'b.md']);
});
