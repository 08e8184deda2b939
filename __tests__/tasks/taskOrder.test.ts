import fc from 'fast-check';
import { TASK_GROUPS } from '../../src/tasks/taskEntry';
import { getFirstEntries, getOpenCount, updateTaskOrder } from '../../src/tasks/taskOrder';
import { EMPTY_FILE_INDEX, findFile, updateFileIndex } from '../../src/vault/fileIndex';
import { createReadyFile } from '../../src/vault/vaultFile';
import { TAGGED } from '../support/createTestStore';

const INPUT = { filterMode: 'tag', currentDate: '2027-01-11' };

/** A null content removes the file. */
function writeFiles(index, contents) {
  const paths = Object.keys(contents);
  return updateFileIndex(index, {
    removedFileIds: paths.filter(path => contents[path] === null),
    files: paths
      .filter(path => contents[path] !== null)
      .map(path =>
        createReadyFile(
          { path, stat: null, content: contents[path] },
          'todo',
          findFile(index, path),
        ),
      ),
  });
}

const createOrder = contents =>
  updateTaskOrder(null, { ...INPUT, index: writeFiles(EMPTY_FILE_INDEX, contents) });
const changeFiles = (order, contents) =>
  updateTaskOrder(order, { ...INPUT, index: writeFiles(order.index, contents) });
const createList = (...texts) => TAGGED + texts.map(text => `- [ ] ${text}\n`).join('');
const getEntries = order => TASK_GROUPS.flatMap(group => getFirstEntries(order, group, Infinity));
const getTexts = order => getEntries(order).map(entry => entry.task.text);

test.each([
  ['📅 2027-01-11', 'today'],
  ['📅 2020-03-01', 'today'],
  ['#failed 📅 2027-01-11', 'today'],
  ['#needs-input', 'needsYou'],
  ['#ready-for-review', 'needsYou'],
  ['#failed', 'needsYou'],
  ['#important 📅 2027-01-12', 'needsYou'],
  ['📅 2027-01-12', 'comingUp'],
  ['#agent-working 📅 2027-01-12', 'comingUp'],
  ['#agent-working', 'anytime'],
  ['', 'anytime'],
])('a task with "%s" is in %s alone', async (fields, expectedGroup) => {
  const order = await createOrder({ 'a.md': createList(`Task ${fields}`) });
  expect(getEntries(order).map(entry => entry.group)).toEqual([expectedGroup]);
});

test('Today starts with flagged tasks, then goes by due date', async () => {
  const order = await createOrder({
    'a.md': createList('C 📅 2027-01-11', 'B 📅 2027-01-08', 'A #important 📅 2027-01-11'),
  });
  expect(getTexts(order)).toEqual(['A', 'B', 'C']);
});

test('Needs you goes by flag, with dated tasks first inside a flag', async () => {
  const order = await createOrder({
    'a.md': createList('D #important', 'C #failed', 'B #failed 📅 2027-02-01', 'A #needs-input'),
  });
  expect(getTexts(order)).toEqual(['A', 'B', 'C', 'D']);
});

test('otherwise equal tasks go by file title, then by line', async () => {
  const lines = Array.from({ length: 12 }, (_, index) => `Line ${index}`);
  const order = await createOrder({ 'Zoo.md': createList('Last'), 'été.md': createList(...lines) });
  expect(getTexts(order)).toEqual([...lines, 'Last']);
});

test('completed tasks and unlisted files are left out', async () => {
  const order = await createOrder({ 'a.md': `${TAGGED}- [x] Done\n`, 'b.md': '- [ ] Untagged\n' });
  expect(getOpenCount(order)).toBe(0);
});

test('a tick keeps the entries of the other tasks', async () => {
  const order = await createOrder({ 'a.md': createList('A', 'B') });
  const nextOrder = await changeFiles(order, { 'a.md': `${TAGGED}- [x] A\n- [ ] B\n` });
  expect(getEntries(nextOrder)[0]).toBe(getEntries(order)[1]);
});

test('an update leaves the previous order unchanged', async () => {
  const order = await createOrder({ 'a.md': createList('A') });
  await changeFiles(order, { 'a.md': createList('B') });
  expect(getTexts(order)).toEqual(['A']);
});

test('a large change yields to the event loop', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await createOrder({ 'a.md': createList(...Array.from({ length: 2000 }, () => 'Task')) });
  expect(onTimeout).toHaveBeenCalled();
});

test('any series of changes gives the order that a rebuild gives', async () => {
  const line = fc.constantFrom(
    '- [ ] A',
    '- [x] A',
    '- [ ] B #failed',
    '- [ ] B 📅 2027-01-11',
    '- [ ] C 📅 2027-03-01',
    '  A note',
    '# Title',
  );
  const content = fc
    .tuple(fc.constantFrom(TAGGED, TAGGED, ''), fc.array(line, { maxLength: 5 }))
    .map(([frontmatter, lines]) => frontmatter + lines.join('\n'));
  const change = fc.dictionary(fc.constantFrom('a.md', 'b.md'), fc.option(content));
  await fc.assert(
    fc.asyncProperty(fc.array(change), async changes => {
      let order = await createOrder({});
      for (const contents of changes) order = await changeFiles(order, contents);
      const rebuiltOrder = await updateTaskOrder(null, { ...INPUT, index: order.index });
      expect(getEntries(order)).toEqual(getEntries(rebuiltOrder));
    }),
  );
});
