import { createMemoryFileSystem } from '../../dev/fakes/memoryFileSystem';
import { FileSystemError } from '../../src/services/fileSystem';
import { toggleTask } from '../../src/reward/toggleTask';
import { chooseDirectory } from '../../src/vault/access';
import { scanVault } from '../../src/vault/scanVault';
import { addTasks, deleteTask, moveTask, undoEdit, updateTask } from '../../src/vault/taskActions';
import { createTestStore, interveneBefore } from '../support/createTestStore';

let app;
const getContent = () => app.fileSystem.getContent('a.md');
const getTasks = () => app.getFile('a.md').tasks;

describe('of two tasks with the same text', () => {
  const FRONT = '- [ ] Dig\n  front\n';
  const BACK = '- [ ] Dig\n  back\n';

  it('the first is not ticked for the second after a failed delete', async () => {
    app = await createTestStore({ 'a.md': FRONT + BACK });
    app.fileSystem.failNext('replaceFile', 'diskFull');
    const deletion = app.dispatch(deleteTask(getTasks()[0]));
    await Promise.all([deletion, app.dispatch(toggleTask(getTasks()[0]))]);
    expect(getContent()).toBe(FRONT + BACK);
  });

  it('one that was inserted elsewhere at the same line is not ticked', async () => {
    app = await createTestStore({ 'a.md': '## Monday\n- [ ] Run\n' });
    const changedContent = '## Tuesday\n- [ ] Run\n## Monday\n- [ ] Run\n';
    app.fileSystem.setContent('a.md', changedContent);
    await app.dispatch(toggleTask(getTasks()[0]));
    expect(getContent()).toBe(changedContent);
  });

  it('one that was appended elsewhere causes no conflict', async () => {
    app = await createTestStore({ 'a.md': FRONT });
    app.fileSystem.setContent('a.md', FRONT + BACK);
    await app.dispatch(toggleTask(getTasks()[0]));
    expect(getContent()).toBe(FRONT.replace('[ ]', '[x]') + BACK);
  });

  it('the other is not edited after a reload swapped their ids', async () => {
    app = await createTestStore({ 'a.md': FRONT + BACK });
    const seenTask = getTasks()[0];
    app.fileSystem.setContent('a.md', BACK + FRONT);
    await app.dispatch(scanVault());
    await app.dispatch(updateTask(seenTask, { flag: 'failed' }));
    expect(getContent()).toBe(BACK + FRONT);
  });

  it.each([
    ['deleted', deleteTask],
    ['moved', task => moveTask(task, 'b.md')],
  ])('the other is not %s after a reload removed the one that the user saw', async (_, edit) => {
    app = await createTestStore({ 'a.md': FRONT + BACK, 'b.md': '' });
    const seenTask = getTasks()[0];
    app.fileSystem.setContent('a.md', BACK);
    await app.dispatch(scanVault());
    await app.dispatch(edit(seenTask));
    expect(getContent()).toBe(BACK);
  });
});

describe('a second tap before the row has rendered', () => {
  async function tapTwice(content) {
    app = await createTestStore({ 'a.md': content });
    const seenTask = getTasks()[0];
    await app.dispatch(toggleTask(seenTask));
    await app.dispatch(toggleTask(seenTask));
  }

  it('reports no conflict', async () => {
    await tapTwice('- [ ] Rake\n');
    expect(app.getToast().message).toBe('First one today. Good start.');
  });

  it('does not complete the next occurrence of a repeating task', async () => {
    await tapTwice('- [ ] Rake 🔁 every day 📅 2027-03-04\n');
    expect(getTasks().map(task => task.done)).toEqual([false, true]);
  });
});

describe('an edit that is still queued when the directory changes', () => {
  const OTHER_CONTENT = '- [ ] Invoice\n';

  beforeEach(async () => {
    app = await createTestStore({ 'a.md': '- [ ] Rake\n', 'b.md': '- [ ] Mow\n' });
    const directory = { id: 'work', name: 'Work' };
    const otherFileSystem = createMemoryFileSystem({ 'a.md': OTHER_CONTENT }, { directory });
    const { readFiles } = app.fileSystem;
    app.fileSystem.readFiles = async paths => {
      const results = await readFiles(paths);
      Object.assign(app.fileSystem, otherFileSystem);
      await app.dispatch(chooseDirectory());
      await app.dispatch(scanVault());
      return results;
    };
    await Promise.all(['a.md', 'b.md'].map(id => app.dispatch(addTasks(id, [{ text: 'Dig' }]))));
  });

  it('is not written to the new directory', () => {
    expect(getContent()).toBe(OTHER_CONTENT);
  });

  it('leaves the store with the files of the new directory', () => {
    expect([app.getFileIds(), app.getTaskTexts('a.md')]).toEqual([['a.md'], ['Invoice']]);
  });

  it('names the cause', () => {
    expect(app.getToast().message).toBe('Not saved: you switched to another folder.');
  });
});

it('reports success for a write that landed before its error', async () => {
  app = await createTestStore({ 'a.md': '- [ ] Rake\n' });
  interveneBefore(app.fileSystem, 'replaceFile', () => {
    app.fileSystem.setContent('a.md', '- [ ] Rake\n- [ ] Dig\n');
    throw new FileSystemError('ioFailure', 'Failed after the rename');
  });
  await app.dispatch(addTasks('a.md', [{ text: 'Dig' }]));
  expect(app.getToast().message).toBe('Task added');
});

it('offers Undo again when its write failed', async () => {
  app = await createTestStore({ 'a.md': '- [ ] Rake\n' });
  await app.dispatch(deleteTask(getTasks()[0]));
  app.fileSystem.failNext('replaceFile', 'ioFailure');
  await app.dispatch(undoEdit(app.getToast().undo));
  await app.dispatch(undoEdit(app.getToast().undo));
  expect(getContent()).toBe('- [ ] Rake\n');
});

it('still scans a file after a move into the task’s own file', async () => {
  app = await createTestStore({ 'a.md': '- [ ] Rake\n- [ ] Mow\n' });
  await app.dispatch(moveTask(getTasks()[0], 'a.md'));
  app.fileSystem.setContent('a.md', '- [ ] Dig\n');
  await app.dispatch(scanVault());
  expect(app.getTaskTexts('a.md')).toEqual(['Dig']);
});
