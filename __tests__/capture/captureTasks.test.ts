import { captureTasks } from '../../src/capture/captureTasks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { undoEdit } from '../../src/vault/taskActions';
import { createTestStore, interveneBefore, TAGGED } from '../support/createTestStore';

const capture = (app, ...texts) => app.dispatch(captureTasks(texts.map(text => ({ text }))));

it('creates a tagged inbox when no capture file is set', async () => {
  const app = await createTestStore({});
  await capture(app, 'Rake', 'Mow');
  expect(app.fileSystem.getContent('Inbox.md')).toBe(`${TAGGED}- [ ] Rake\n- [ ] Mow\n`);
});

it.each(['2027', 'true', 'tâches', 'a:b'])('lists a new inbox under the tag %s', async tag => {
  const app = await createTestStore({});
  app.dispatch(settingsChanged({ filterTag: tag }));
  await capture(app, 'Rake');
  expect(app.getFile('Inbox.md').hasFilterTag).toBe(true);
});

it('adds to an inbox that has not been scanned yet', async () => {
  const app = await createTestStore({});
  app.fileSystem.setContent('Inbox.md', 'Prose\n');
  await capture(app, 'Rake');
  expect(app.fileSystem.getContent('Inbox.md')).toBe('Prose\n- [ ] Rake\n');
});

it('adds to an inbox whose name is lower case', async () => {
  const app = await createTestStore({ 'inbox.md': TAGGED });
  await capture(app, 'Rake');
  expect(app.getFileIds()).toEqual(['inbox.md']);
});

it('does not replace an inbox that is not downloaded', async () => {
  const app = await createTestStore({ 'Inbox.md': 'Prose\n' });
  app.fileSystem.setDownloadStatus('Inbox.md', 'notDownloaded');
  const result = await capture(app, 'Rake');
  expect(result.failure.reason).toBe('notDownloaded');
  expect(app.fileSystem.getContent('Inbox.md')).toBe('Prose\n');
});

it('does not replace an inbox that appears during the write', async () => {
  const app = await createTestStore({});
  interveneBefore(app.fileSystem, 'createFile', () =>
    app.fileSystem.setContent('Inbox.md', 'Prose\n'),
  );
  await capture(app, 'Rake');
  expect(app.fileSystem.getContent('Inbox.md')).toBe('Prose\n');
});

it('uses the inbox when the capture file no longer exists', async () => {
  const app = await createTestStore({});
  app.dispatch(settingsChanged({ captureFileId: 'gone.md' }));
  await capture(app, 'Rake');
  expect(app.getToast().message).toBe('Added to Inbox');
});

it('offers to open a target that the filter hides', async () => {
  const app = await createTestStore({ 'Inbox.md': '' });
  await capture(app, 'Rake');
  expect(app.getToast()).toMatchObject({
    message: 'Added to Inbox, which your filter hides',
    openFileId: 'Inbox.md',
  });
});

it('removes all captured tasks with one undo', async () => {
  const app = await createTestStore({ 'Inbox.md': TAGGED });
  await capture(app, 'Rake', 'Mow');
  await app.dispatch(undoEdit(app.getToast().undo));
  expect(app.fileSystem.getContent('Inbox.md')).toBe(TAGGED);
});
