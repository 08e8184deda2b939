import { parseTaskUrl } from '../../src/navigation/taskLinks';
import { toggleTask } from '../../src/reward/toggleTask';
import { settingsChanged } from '../../src/store/settingsSlice';
import { deleteTask, moveTask, undoEdit, updateTask } from '../../src/vault/taskActions';
import { interveneBefore, TAGGED } from '../support/createTestStore';
import { BANK, relaunchMirror, settle, startMirror } from './mirrorHarness';

const BANK_EVENT = '2027-01-14 Call bank';

test('only open dated tasks of listed files get an event', async () => {
  const app = await startMirror({
    'a.md': `${BANK}- [x] Done 📅 2027-01-15\n- [ ] Undated\n`,
    'unlisted.md': '- [ ] Hidden 📅 2027-01-16\n',
  });
  expect(app.getEventLabels()).toEqual([BANK_EVENT]);
});

test('an event has a plain title, the default calendar and a link to its task', async () => {
  const app = await startMirror({ 'a b.md': `${TAGGED}- [ ] **Pay** [[Ann]] 📅 2027-01-14\n` });
  const [event] = app.calendar.getEvents();
  expect(event).toMatchObject({ title: 'Pay Ann', calendarId: 'home' });
  expect(parseTaskUrl(event.url)).toEqual({
    fileId: 'a b.md',
    taskId: app.getFile('a b.md').tasks[0].id,
  });
});

test('identical tasks get one event each', async () => {
  const app = await startMirror({ 'a.md': `${BANK}- [ ] Call bank 📅 2027-01-14\n` });
  await app.rescan();
  expect(app.getEventLabels()).toEqual([BANK_EVENT, BANK_EVENT]);
});

test('a date that the system calendar lacks does not keep other events out', async () => {
  const app = await startMirror({ 'a.md': `${BANK}- [ ] Typo 📅 0000-01-01\n` });
  expect(app.getEventLabels()).toEqual([BANK_EVENT]);
});

test.each([
  ['completing', toggleTask, []],
  ['deleting', deleteTask, []],
  ['undating', task => updateTask(task, { dueDate: null }), []],
  ['redating', task => updateTask(task, { dueDate: '2040-02-01' }), ['2040-02-01 Call bank']],
  ['renaming', task => updateTask(task, { text: 'Visit bank' }), ['2027-01-14 Visit bank']],
  ['moving', task => moveTask(task, 'b.md'), [BANK_EVENT]],
])('%s a task updates its event', async (_, createEdit, expectedLabels) => {
  const app = await startMirror({ 'a.md': BANK, 'b.md': TAGGED });
  await app.runAction(createEdit(app.getTask('a.md', 'Call bank')));
  expect(app.getEventLabels()).toEqual(expectedLabels);
});

test('undoing a tick restores the event', async () => {
  const app = await startMirror();
  await app.runAction(toggleTask(app.getTask('a.md', 'Call bank')));
  await app.runAction(undoEdit(app.getToast().undo));
  expect(app.getEventLabels()).toEqual([BANK_EVENT]);
});

test.each([
  ['completed', fileSystem => fileSystem.setContent('a.md', BANK.replace('[ ]', '[x]'))],
  ['untagged', fileSystem => fileSystem.setContent('a.md', BANK.replace(TAGGED, ''))],
  ['deleted with its file', fileSystem => fileSystem.deleteFile('a.md')],
])('a task %s while the app was closed loses its event', async (_, editElsewhere) => {
  const app = await relaunchMirror(await startMirror());
  editElsewhere(app.fileSystem);
  await app.rescan();
  expect(app.getEventLabels()).toEqual([]);
});

test('a renamed file leaves one event', async () => {
  const app = await startMirror();
  app.fileSystem.deleteFile('a.md');
  app.fileSystem.setContent('b.md', BANK);
  await app.rescan();
  expect(app.calendar.getEvents().map(({ url }) => parseTaskUrl(url).fileId)).toEqual(['b.md']);
});

test('a wider filter adds the events of the files that it lists', async () => {
  const app = await startMirror({ 'a.md': BANK.replace(TAGGED, '') });
  await app.runAction(settingsChanged({ filterMode: 'any' }));
  expect(app.getEventLabels()).toEqual([BANK_EVENT]);
});

describe('no event is lost', () => {
  test('to a tick whose write is slow and then fails', async () => {
    const app = await startMirror();
    const countWrites = app.spyOnWrites();
    interveneBefore(app.fileSystem, 'replaceFile', settle);
    app.fileSystem.failNext('replaceFile', 'diskFull');
    await app.runAction(toggleTask(app.getTask('a.md', 'Call bank')));
    expect(countWrites()).toBe(0);
  });

  test.each([
    ['an undownloaded file', fileSystem => fileSystem.setDownloadStatus('a.md', 'notDownloaded')],
    ['an unreadable file', fileSystem => fileSystem.setContent('a.md', Uint8Array.of(0xe9))],
    ['malformed tags', fileSystem => fileSystem.setContent('a.md', BANK.replace(']', ''))],
    ['lost access', fileSystem => fileSystem.setAccessLost(true)],
  ])('to %s', async (_, obstruct) => {
    const app = await startMirror();
    obstruct(app.fileSystem);
    await app.rescan();
    expect(app.getEventLabels()).toEqual([BANK_EVENT]);
  });

  async function relaunchWithoutSavedScan(app) {
    await app.persistor.flush();
    app.services.scanStorage.items.clear();
    return relaunchMirror(app);
  }

  test('to a first scan that fails', async () => {
    const app = await relaunchWithoutSavedScan(await startMirror());
    app.fileSystem.failNext('listFiles', 'ioFailure');
    await app.rescan();
    expect([app.getFileIds(), app.getEventLabels()]).toEqual([[], [BANK_EVENT]]);
  });

  test('to an unreadable directory, until it proves empty', async () => {
    const app = await relaunchWithoutSavedScan(await startMirror({ 'work/a.md': BANK }));
    const listing = { entries: [], unreadableDirectoryPaths: ['work'], nextCursor: null };
    jest.spyOn(app.fileSystem, 'listFiles').mockResolvedValueOnce(listing);
    await app.rescan();
    expect([app.getFileIds(), app.getEventLabels()]).toEqual([[], [BANK_EVENT]]);
    app.fileSystem.deleteFile('work/a.md');
    await app.rescan();
    expect(app.getEventLabels()).toEqual([]);
  });
});

describe('among 1,000 dated tasks', () => {
  function startLargeMirror() {
    const lines = Array.from({ length: 20 }, (_, index) => `- [ ] Task ${index} 📅 2027-02-01\n`);
    const content = TAGGED + lines.join('');
    return startMirror(
      Object.fromEntries(Array.from({ length: 50 }, (_, index) => [`${index}.md`, content])),
    );
  }

  test('a second reconciliation makes no write', async () => {
    const app = await startLargeMirror();
    const countWrites = app.spyOnWrites();
    const listEvents = jest.spyOn(app.calendar, 'listEvents');
    await (await relaunchMirror(app)).rescan();
    expect(listEvents).toHaveBeenCalled();
    expect([app.calendar.getEvents().length, countWrites()]).toEqual([1000, 0]);
  });

  test('a full reconciliation lets a timer run before it ends', async () => {
    const app = await startLargeMirror();
    const countWrites = app.spyOnWrites();
    const timerWriteCount = new Promise(resolve => setTimeout(() => resolve(countWrites()), 0));
    await app.runAction(settingsChanged({ calendarId: 'work' }));
    expect([await timerWriteCount, countWrites()]).toEqual([0, 2000]);
  });

  test('a rescan that finds no change lists no events', async () => {
    const app = await startLargeMirror();
    const listEvents = jest.spyOn(app.calendar, 'listEvents');
    await app.rescan();
    expect(listEvents).not.toHaveBeenCalled();
  });

  test('one tick makes one write', async () => {
    const app = await startLargeMirror();
    const countWrites = app.spyOnWrites();
    await app.runAction(toggleTask(app.getTask('7.md', 'Task 3')));
    expect([app.calendar.getEvents().length, countWrites()]).toEqual([999, 1]);
  });

  test('one tick lists no events and stores nothing for the mirror', async () => {
    const app = await startLargeMirror();
    const listEvents = jest.spyOn(app.calendar, 'listEvents');
    const setItem = jest.spyOn(app.services.storage, 'setItem');
    await app.runAction(toggleTask(app.getTask('7.md', 'Task 3')));
    expect(listEvents).not.toHaveBeenCalled();
    expect(setItem.mock.calls.filter(([key]) => !key.startsWith('persist:'))).toEqual([]);
  });
});
