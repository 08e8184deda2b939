import { selectCompletedCount } from '../../src/reward/rewardSlice';
import { toggleTask } from '../../src/reward/toggleTask';
import { getCurrentDate } from '../../src/utils/dates';
import { moveTask, undoEdit, updateTask } from '../../src/vault/taskActions';
import { createTestStore } from '../support/createTestStore';

let app;
const toggle = (text, fileId = 'a.md') => app.dispatch(toggleTask(app.getTask(fileId, text)));
const getCount = () => selectCompletedCount(app.getState(), getCurrentDate());

beforeEach(async () => {
  app = await createTestStore({ 'a.md': '- [ ] Rake\n- [ ] Mow\n- [x] Dig\n', 'b.md': '' });
});

it('counts today’s ticks in the toast', async () => {
  await toggle('Rake');
  await toggle('Mow');
  expect(app.getToast().message).toBe('Lovely. That’s 2 today.');
});

it('starts from zero on another date', async () => {
  await toggle('Rake');
  expect(selectCompletedCount(app.getState(), '2999-01-01')).toBe(0);
});

it('takes the count back when the task is reopened', async () => {
  await toggle('Rake');
  await toggle('Rake');
  expect(getCount()).toBe(0);
});

it('takes the count back when the task is reopened after a move', async () => {
  await toggle('Rake');
  await app.dispatch(moveTask(app.getTask('a.md', 'Rake'), 'b.md'));
  await toggle('Rake', 'b.md');
  expect(getCount()).toBe(0);
});

it('takes the count back when the task is reopened after its text was edited', async () => {
  await toggle('Rake');
  await app.dispatch(updateTask(app.getTask('a.md', 'Rake'), { text: 'Rake leaves' }));
  await toggle('Rake leaves');
  expect(getCount()).toBe(0);
});

it('keeps the count when a task from an earlier day is reopened', async () => {
  await toggle('Rake');
  await toggle('Dig');
  expect(getCount()).toBe(1);
});

it('takes the count back on undo', async () => {
  await toggle('Rake');
  await app.dispatch(undoEdit(app.getToast().undo));
  expect(getCount()).toBe(0);
});

it('takes the count back when the write fails', async () => {
  app.fileSystem.failNext('replaceFile', 'diskFull');
  await toggle('Rake');
  expect(getCount()).toBe(0);
});

it('counts nothing when a tick fails and its reopening was already queued', async () => {
  app.fileSystem.failNext('replaceFile', 'diskFull');
  await Promise.all([toggle('Rake'), toggle('Rake')]);
  expect(getCount()).toBe(0);
});

it('plays a different haptic for the last tick of a list', async () => {
  const playHaptic = jest.spyOn(app.services.haptics, 'playHaptic');
  await toggle('Rake');
  await toggle('Mow');
  expect(playHaptic.mock.calls).toEqual([['taskCompleted'], ['listCompleted']]);
});

it.each([
  [true, '- [x] Bins 🔁 every other Tuesday\n'],
  [false, '- [ ] Bins 🔁 every other Tuesday\n'],
])('follows the answer %s for an unsupported repeat rule', async (answer, expectedContent) => {
  app = await createTestStore({ 'a.md': '- [ ] Bins 🔁 every other Tuesday\n' });
  jest.spyOn(app.services.dialogs, 'requestConfirmation').mockResolvedValue(answer);
  await toggle('Bins 🔁 every other Tuesday');
  expect(app.fileSystem.getContent('a.md')).toBe(expectedContent);
});
