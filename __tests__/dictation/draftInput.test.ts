import {
  addLiteralPhrase,
  changeInputText,
  createDraftInput,
  getTaskDrafts,
  splitInput,
} from '../../src/dictation/draftInput';

const currentDate = '2027-01-11';

const createTypedInput = text => ({ ...createDraftInput(currentDate), text });

test.each([
  'npm install?',
  'remind me to breathe',
  'Plan next task',
  'Fix the door, scratch that',
  'Open notes/tomorrow.md',
  'Run `deploy tomorrow`',
  'Pay rent 📅 2027-02-01',
  'Tidy up #today',
  '-5 degrees: cover the roses',
])('keeps the typed text %j as it is', text => {
  expect(getTaskDrafts(createTypedInput(text))).toEqual([{ text, dueDate: null, flag: 'none' }]);
});

test('reads a typed date', () => {
  expect(getTaskDrafts(createTypedInput('call Jo, tomorrow #home'))).toEqual([
    { text: 'call Jo, #home', dueDate: '2027-01-12', flag: 'none' },
  ]);
});

test('keeps the capital of typed text that begins with a date', () => {
  expect(getTaskDrafts(createTypedInput('Tomorrow, call Jo'))[0].text).toBe('Call Jo');
});

test('makes a task of each pasted line', () => {
  const drafts = getTaskDrafts(createTypedInput('Milk\r\n\r\nBread\r\n'));
  expect(drafts.map(({ text }) => text)).toEqual(['Milk', 'Bread']);
});

test.each(['- Milk', '  * Milk', '• Milk', '- [ ] Milk'])('drops the list marker of %j', text => {
  expect(getTaskDrafts(createTypedInput(text))[0].text).toBe('Milk');
});

test('keeps a literal phrase as words in its own task only', () => {
  const input = addLiteralPhrase(createTypedInput('Milk by Friday\nBread by Friday'), {
    segmentIndex: 1,
    phrase: 'friday',
  });
  expect(splitInput(input).flatMap(getTaskDrafts)).toEqual([
    { text: 'Milk', dueDate: '2027-01-15', flag: 'none' },
    { text: 'Bread by Friday', dueDate: null, flag: 'none' },
  ]);
});

test('forgets literal phrases when the field is emptied', () => {
  const input = addLiteralPhrase(createTypedInput('Milk today'), {
    segmentIndex: 0,
    phrase: 'today',
  });
  expect(changeInputText(input, '', currentDate).literalPhrases).toEqual([]);
});
