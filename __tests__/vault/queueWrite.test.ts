import { toggleTask } from '../../src/reward/toggleTask';
import { scanVault } from '../../src/vault/scanVault';
import {
  addTasks,
  deleteTask,
  reorderTask,
  undoEdit,
  updateTask,
} from '../../src/vault/taskActions';
import { createTestStore, interveneBefore } from '../support/createTestStore';

const CONTENT = '- [ ] Rake\n  near the gate\n- [ ] Mow\n';
const CONFLICT_MESSAGE = 'File changed elsewhere – reloaded';

let app;
const tick = text => app.dispatch(toggleTask(app.getTask('a.md', text)));
const getContent = () => app.fileSystem.getContent('a.md');

beforeEach(async () => {
  app = await createTestStore({ 'a.md': CONTENT });
});

describe('an edit', () => {
  it('shows before its write returns', async () => {
    const write = tick('Rake');
    expect([app.getTask('a.md', 'Rake').done, getContent()]).toEqual([true, CONTENT]);
    await write;
  });

  it('keeps the identity of the other tasks', async () => {
    const otherTask = app.getTask('a.md', 'Mow');
    await tick('Rake');
    expect(app.getTask('a.md', 'Mow')).toBe(otherTask);
  });

  it('is refused for a file with malformed tags', async () => {
    const content = '---\ntags: [todo\n---\n';
    app.fileSystem.setContent('a.md', content);
    const result = await app.dispatch(addTasks('a.md', [{ text: 'Dig' }]));
    expect([result.failure.reason, getContent()]).toEqual(['malformedTags', content]);
  });

  it('names an unclosed fence as the cause of a refusal', async () => {
    app.fileSystem.setContent('a.md', '```\ncode\n');
    await app.dispatch(addTasks('a.md', [{ text: 'Dig' }]));
    expect(app.getToast().message).toBe('Not saved: “a” has a code block that is never closed.');
  });
});

describe('queued edits', () => {
  it('land twenty rapid ticks and a drag', async () => {
    const texts = Array.from({ length: 20 }, (_, index) => `Task ${index}`);
    app = await createTestStore({ 'a.md': texts.map(text => `- [ ] ${text}\n`).join('') });
    const [firstTask, lastTask] = [app.getTask('a.md', 'Task 0'), app.getTask('a.md', 'Task 19')];
    await Promise.all([
      ...texts.slice(0, 10).map(tick),
      app.dispatch(reorderTask(lastTask, firstTask, 'before')),
      ...texts.slice(10).map(tick),
    ]);
    const expectedTexts = ['Task 19', ...texts.slice(0, 19)];
    expect(getContent()).toBe(expectedTexts.map(text => `- [x] ${text}\n`).join(''));
  });

  it('address the right one of two identical lines after a delete', async () => {
    app = await createTestStore({ 'a.md': '# A\n- [ ] Dig\n# B\n- [ ] Dig\n' });
    await Promise.all([app.dispatch(deleteTask(app.getTask('a.md', 'Dig'))), tick('Dig')]);
    expect(getContent()).toBe('# A\n# B\n- [x] Dig\n');
  });

  it('go on after a failed one', async () => {
    app.fileSystem.failNext('replaceFile', 'diskFull');
    await Promise.all([tick('Rake'), tick('Mow')]);
    expect(app.getFile('a.md').content).toBe('- [ ] Rake\n  near the gate\n- [x] Mow\n');
  });

  it('report the earlier failure on which they depended', async () => {
    app.fileSystem.failNext('replaceFile', 'diskFull');
    await Promise.all([app.dispatch(deleteTask(app.getTask('a.md', 'Rake'))), tick('Mow')]);
    expect(app.getToast().message).toBe('Not saved: your iPhone is out of space.');
  });
});

describe('a change made elsewhere', () => {
  it('to the same line stops the write and reloads the file', async () => {
    app.fileSystem.setContent('a.md', '- [ ] Rake leaves\n');
    await tick('Rake');
    expect(getContent()).toBe('- [ ] Rake leaves\n');
    expect(app.getTaskTexts('a.md')).toEqual(['Rake leaves']);
    expect(app.getToast().message).toBe(CONFLICT_MESSAGE);
  });

  it('is detected when size and modification time are unchanged', async () => {
    app.fileSystem.setContent('a.md', CONTENT.replace('Rake', 'Sift'), app.getFile('a.md').stat);
    await tick('Rake');
    expect(app.getToast().message).toBe(CONFLICT_MESSAGE);
  });

  it('to another line is kept', async () => {
    app.fileSystem.setContent('a.md', `${CONTENT}Prose\n`);
    await tick('Mow');
    expect(getContent()).toBe('- [ ] Rake\n  near the gate\n- [x] Mow\nProse\n');
  });

  it('between read and write is kept', async () => {
    interveneBefore(app.fileSystem, 'replaceFile', () =>
      app.fileSystem.setContent('a.md', `${CONTENT}Prose\n`),
    );
    await tick('Mow');
    expect(getContent()).toBe('- [ ] Rake\n  near the gate\n- [x] Mow\nProse\n');
  });

  it('to the note stops a delete', async () => {
    app.fileSystem.setContent('a.md', CONTENT.replace('gate', 'shed'));
    await app.dispatch(deleteTask(app.getTask('a.md', 'Rake')));
    expect(getContent()).toContain('near the shed');
  });

  it('that was reloaded meanwhile is not overwritten from an older copy of the task', async () => {
    const seenTask = app.getTask('a.md', 'Rake');
    app.fileSystem.setContent('a.md', CONTENT.replace('gate', 'shed'));
    await app.dispatch(scanVault());
    await app.dispatch(updateTask(seenTask, { note: 'near the pond' }));
    expect(getContent()).toContain('near the shed');
  });
});

describe('a failed write', () => {
  it.each([
    ['replaceFile', 'diskFull', 'Not saved: your iPhone is out of space.'],
    ['replaceFile', 'permissionDenied', 'Not saved: Tickjot isn’t allowed to change “a”.'],
    ['readFiles', 'ioFailure', 'Not saved: “a” couldn’t be written. Try again.'],
  ])('reverts the task and says why when %s fails with %s', async (method, code, message) => {
    app.fileSystem.failNext(method, code);
    await tick('Rake');
    expect(app.getFile('a.md').content).toBe(CONTENT);
    expect(app.getToast().message).toBe(message);
  });

  it('does not recreate a deleted file', async () => {
    app.fileSystem.deleteFile('a.md');
    await app.dispatch(addTasks('a.md', [{ text: 'Dig' }]));
    expect([getContent(), app.getFile('a.md')]).toEqual([undefined, undefined]);
  });

  it('reports lost access', async () => {
    app.fileSystem.setAccessLost(true);
    await tick('Rake');
    expect(app.getState().vault.isAccessLost).toBe(true);
  });
});

describe('undo', () => {
  it('restores the bytes', async () => {
    await app.dispatch(deleteTask(app.getTask('a.md', 'Rake')));
    await app.dispatch(undoEdit(app.getToast().undo));
    expect(getContent()).toBe(CONTENT);
  });

  it('keeps an unrelated change made since', async () => {
    await tick('Mow');
    app.fileSystem.setContent('a.md', `Prose\n\n${getContent()}`);
    await app.dispatch(undoEdit(app.getToast().undo));
    expect(getContent()).toBe(`Prose\n\n${CONTENT}`);
  });

  it('is refused when the edited line has changed since', async () => {
    await tick('Mow');
    app.fileSystem.setContent('a.md', getContent().replace('Mow', 'Mow twice'));
    await app.dispatch(undoEdit(app.getToast().undo));
    expect(app.getToast().message).toBe(CONFLICT_MESSAGE);
  });
});
