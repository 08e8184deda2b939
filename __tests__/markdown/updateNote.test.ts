import { getRefusalReason, updateTask } from './helpers';

test.each([
  ['aligns with the bracket', '10. [ ] A\n', 'b', '10. [ ] A\n    b\n'],
  ['repeats the quote prefix', '> - [ ] A\n', 'b\n\nc', '> - [ ] A\n>   b\n>\n>   c\n'],
  ['follows a quote marker without a space', '>- [ ] A\n', 'b', '>- [ ] A\n>   b\n'],
  ['keeps a tab of the task', '\t- [ ] A\n', 'b', '\t- [ ] A\n\t  b\n'],
  ['uses the line ending of the file', '- [ ] A\r\n', 'b\nc', '- [ ] A\r\n  b\r\n  c\r\n'],
  ['adds no final newline', '- [ ] A', 'b', '- [ ] A\n  b'],
  ['has no blank lines at its ends', '- [ ] A\n', '\n \nb\n\n', '- [ ] A\n  b\n'],
])('a new note %s', (_, content, note, expected) => {
  expect(updateTask(content, { note })).toBe(expected);
});

test.each([
  [
    'keeps unchanged lines as they are',
    '- [ ] A\n\tb  \r\n    c\n',
    'b  \nx\nc',
    '- [ ] A\n\tb  \r\n\tx\n    c\n',
  ],
  ['keeps the ending of a changed line', '- [ ] A\n  b\r\n', 'c', '- [ ] A\n  c\r\n'],
  [
    'stays below a subtask',
    '- [ ] A\n  b\n  - [ ] S\n  c\n',
    'b\nd',
    '- [ ] A\n  b\n  - [ ] S\n  d\n',
  ],
  ['keeps a blank line above it', '- [ ] A\n\n  b\n', 'a\nb', '- [ ] A\n\n  a\n  b\n'],
  [
    'can be cleared around a subtask',
    '- [ ] A\n  b\n  - [ ] S\n    s\n  c\n',
    '',
    '- [ ] A\n  - [ ] S\n    s\n',
  ],
  ['is untouched when the same', '- [ ] A\n  ```\n  b\n', '```\nb', '- [ ] A\n  ```\n  b\n'],
])('an edited note %s', (_, content, note, expected) => {
  expect(updateTask(content, { note })).toBe(expected);
});

test.each([
  ['- [ ] b', '- \\[ ] b'],
  ['> 1. [x] b', '> 1. \\[x] b'],
  ['```js', '\\```js'],
  ['<!-- b', '\\<!-- b'],
  ['b %% c', 'b %\\% c'],
])('escapes the note line %j', (note, expected) => {
  expect(updateTask('- [ ] A\n  - [ ] S\n', { note })).toBe(`- [ ] A\n  ${expected}\n  - [ ] S\n`);
});

test('does not escape a checkbox in a closed fence', () => {
  expect(updateTask('- [ ] A\n', { note: '```\n- [ ] b\n```' })).toBe(
    '- [ ] A\n  ```\n  - [ ] b\n  ```\n',
  );
});

test('escapes a checkbox whose fence is removed', () => {
  expect(updateTask('- [ ] A\n  ```\n  - [ ] b\n  ```\n', { note: '- [ ] b' })).toBe(
    '- [ ] A\n  - \\[ ] b\n',
  );
});

test('refuses to remove a line that keeps two subtasks apart', () => {
  const content = '- [ ] A\n  - [ ] B\n  - group\n    - [ ] C\n';
  expect(getRefusalReason(() => updateTask(content, { note: '' }))).toBe('wouldChangeOtherTasks');
});
