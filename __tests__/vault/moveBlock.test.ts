import { FileSystemError } from '../../src/services/fileSystem';
import { settingsChanged } from '../../src/store/settingsSlice';
import { moveTask, undoEdit } from '../../src/vault/taskActions';
import { createTestStore, interveneBefore } from '../support/createTestStore';

const BLOCK = '- [ ] Rake\n  near the gate\n';
const SOURCE = `${BLOCK}- [ ] Mow\n`;
const TARGET = '- [ ] Dig\n';

let app;
const move = () => app.dispatch(moveTask(app.getTask('a.md', 'Rake'), 'b.md'));
const getContents = () => ['a.md', 'b.md'].map(path => app.fileSystem.getContent(path));
const interveneBeforeRemoval = intervene =>
  interveneBefore(app.fileSystem, 'replaceFile', intervene, 2);

beforeEach(async () => {
  app = await createTestStore({ 'a.md': SOURCE, 'b.md': TARGET });
});

it.each([
  ['top', BLOCK + TARGET],
  ['bottom', TARGET + BLOCK],
])('moves the block to the %s of the target', async (placement, expectedTarget) => {
  app.dispatch(settingsChanged({ placement }));
  await move();
  expect(getContents()).toEqual(['- [ ] Mow\n', expectedTarget]);
});

it('leaves the source whole when the insert fails', async () => {
  app.fileSystem.failNext('replaceFile', 'diskFull', { path: 'b.md' });
  await move();
  expect(getContents()).toEqual([SOURCE, TARGET]);
});

it('writes nothing when the block changed elsewhere', async () => {
  app.fileSystem.setContent('a.md', SOURCE.replace('gate', 'shed'));
  const replaceFile = jest.spyOn(app.fileSystem, 'replaceFile');
  await move();
  expect(replaceFile).not.toHaveBeenCalled();
});

it('rolls the insert back when the removal fails', async () => {
  app.fileSystem.failNext('replaceFile', 'diskFull', { path: 'a.md' });
  await move();
  expect(getContents()).toEqual([SOURCE, TARGET]);
});

it('rolls the insert back when another writer shifts the block', async () => {
  interveneBeforeRemoval(() => app.fileSystem.setContent('a.md', `Prose\n\n${SOURCE}`));
  await move();
  expect(getContents()).toEqual([`Prose\n\n${SOURCE}`, TARGET]);
});

it('keeps the insert when a removal that reported failure did land', async () => {
  interveneBeforeRemoval(() => {
    app.fileSystem.setContent('a.md', '- [ ] Mow\n');
    throw new FileSystemError('ioFailure', 'Failed after the rename');
  });
  await move();
  expect(getContents()).toEqual(['- [ ] Mow\n', TARGET + BLOCK]);
});

it('names the extra copy when the source cannot be checked', async () => {
  interveneBeforeRemoval(() => app.fileSystem.setAccessLost(true));
  await move();
  expect(app.getToast().message).toBe(
    'The move didn’t finish, so there may be an extra copy in “b”.',
  );
});

it('restores both files on undo', async () => {
  await move();
  await app.dispatch(undoEdit(app.getToast().undo));
  expect(getContents()).toEqual([SOURCE, TARGET]);
});

it('undoes nothing when the moved block has changed since', async () => {
  await move();
  const changedTarget = (TARGET + BLOCK).replace('gate', 'shed');
  app.fileSystem.setContent('b.md', changedTarget);
  await app.dispatch(undoEdit(app.getToast().undo));
  expect(getContents()).toEqual(['- [ ] Mow\n', changedTarget]);
});
