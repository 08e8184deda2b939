import { createFakeReminderStore } from '../../dev/fakes/reminders';
import { getPlainText } from '../../src/markdown';
import { importReminders } from '../../src/reminders/importReminders';
import { getImportedKeys, loadSections } from '../../src/reminders/reminderSections';
import { settingsChanged } from '../../src/store/settingsSlice';
import { createTestStore, TAGGED } from '../support/createTestStore';

const INBOX = `${TAGGED}- [ ] Existing\n`;

async function prepareImport(partialReminders) {
  const reminders = createFakeReminderStore({
    permission: { status: 'granted' },
    reminders: partialReminders.map((reminder, index) => ({
      id: `reminder-${index}`,
      listId: 'personal',
      title: 'Title',
      notes: null,
      dueDate: null,
      ...reminder,
    })),
  });
  const app = await createTestStore({ 'Inbox.md': INBOX }, { reminders });
  const items = (await loadSections(reminders)).flatMap(section => section.data);
  return {
    ...app,
    items,
    runImport: (shouldComplete = false) => app.dispatch(importReminders(items, { shouldComplete })),
    getAddedTasks: () => app.getFile('Inbox.md').tasks.slice(1),
  };
}

async function importTasks(partialReminders) {
  const app = await prepareImport(partialReminders);
  await app.runImport();
  return app.getAddedTasks();
}

test('reminders are appended with their dates and notes, whatever the placement', async () => {
  const app = await prepareImport([
    { title: 'Pay', notes: 'By card\r\nRef 12', dueDate: '2027-02-01' },
  ]);
  app.dispatch(settingsChanged({ placement: 'top' }));
  await app.runImport();
  expect(app.fileSystem.getContent('Inbox.md')).toBe(
    `${INBOX}- [ ] Pay 📅 2027-02-01\n  By card\n  Ref 12\n`,
  );
});

test('a list is sorted by due date, with undated reminders last', async () => {
  const dueDates = [null, '2027-03-01', '2027-02-01'];
  const tasks = await importTasks(dueDates.map(dueDate => ({ dueDate })));
  expect(tasks.map(task => task.dueDate)).toEqual(['2027-02-01', '2027-03-01', null]);
});

test.each([
  [{ title: 'Pack\nSocks', notes: 'Hat' }, 'Pack', 'Socks\nHat'],
  [{ title: ' ', notes: '\nFrom the notes\nMore' }, 'From the notes', 'More'],
  [{ title: '' }, 'Untitled reminder', ''],
  [{ title: `${'a'.repeat(498)} overflow`, notes: 'Note' }, 'a'.repeat(498), 'overflow\nNote'],
])('an irregular title loses no text (%#)', async (reminder, text, note) => {
  expect(await importTasks([reminder])).toMatchObject([{ text, note }]);
});

const SYNTAX_TITLES = [
  'Look at #failed builds',
  '#important',
  'Invoice due:2026-12-01',
  'Trip 📅 2026-12-01 #needs-input [due:: 2026-12-02]',
  'Solve x ^2',
  '50%% off',
  '- [x] Looks done',
];

test.each(SYNTAX_TITLES)('the title "%s" is displayed as written', async title => {
  const [task] = await importTasks([{ title, dueDate: '2027-02-01' }]);
  expect(getPlainText(task.text)).toBe(title);
  expect(task).toMatchObject({ dueDate: '2027-02-01', flag: 'none', done: false });
});

test('every imported reminder then counts as imported', async () => {
  const titles = [...SYNTAX_TITLES, '', 'Two\nlines', 'word '.repeat(200)];
  const app = await prepareImport(titles.map(title => ({ title, dueDate: '2027-02-01' })));
  await app.runImport();
  const importedKeys = getImportedKeys(app.getAddedTasks());
  expect(app.items.filter(item => !importedKeys.has(item.matchKey))).toEqual([]);
});

test.each([
  '- [ ] Milk\n- [x] Eggs',
  '> - [ ] Quoted',
  '```js\nunclosed',
  '~~~\n- [ ] fenced\n~~~',
  '<!-- unclosed',
  'text %% unclosed',
  '---\ntags: [other]\n---',
  '# Heading\n\n\nParagraph',
])('the notes %j keep their text and add or hide no task', async notes => {
  const tasks = await importTasks([{ title: 'A', notes }, { title: 'B', notes }, { title: 'C' }]);
  expect(tasks.map(task => [task.text, task.depth, task.note.replaceAll('\\', '')])).toEqual([
    ['A', 0, notes],
    ['B', 0, notes],
    ['C', 0, ''],
  ]);
});

test('5,000 reminders take one write', async () => {
  const app = await prepareImport(
    Array.from({ length: 5000 }, (_, index) => ({ title: `Task ${index}`, notes: 'Note' })),
  );
  const replaceFile = jest.spyOn(app.fileSystem, 'replaceFile');
  await app.runImport();
  expect([app.getAddedTasks().length, replaceFile.mock.calls.length]).toEqual([5000, 1]);
});

test('a failed write completes no reminder', async () => {
  const app = await prepareImport([{}]);
  app.fileSystem.failNext('replaceFile', 'diskFull');
  expect(await app.runImport(true)).toBe('writeFailed');
  expect(app.services.reminders.getCompletedIds()).toEqual([]);
});
