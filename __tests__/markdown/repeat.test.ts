import { hasUnsupportedRepeatRule } from '../../src/markdown';
import { parseTasks, updateTask } from './helpers';

const completeTask = (content, lineIndex) => updateTask(content, { done: true }, lineIndex);

// The current date is Monday 2027-01-11.
test.each([
  ['every day', '2027-03-14', '2027-03-15'],
  ['Every 3 Days', '2027-12-30', '2028-01-02'],
  ['every 2 weeks', '2027-10-31', '2027-11-14'],
  ['every month', '2027-01-31', '2027-02-28'],
  ['every year', '2028-02-29', '2029-02-28'],
  ['every weekday', '2027-01-15', '2027-01-18'],
  ['every week on Monday', '2027-01-11', '2027-01-18'],
  ['every week on Tue, Thursday and Sunday', '2027-01-14', '2027-01-17'],
  ['every week when done', '2026-06-01', '2027-01-18'],
  ['every weekday when done', '2027-06-01', '2027-01-12'],
])('"%s" advances %s to %s', (rule, dueDate, expected) => {
  const [copy] = parseTasks(completeTask(`- [ ] Water 🔁 ${rule} 📅 ${dueDate}\n`));
  expect(copy).toMatchObject({ done: false, dueDate: expected });
});

test.each([
  [
    '🔁 every month 🛫 2027-03-01 ⏳ 2027-03-02 📅 2027-03-04',
    '🔁 every month 🛫 2027-04-01 ⏳ 2027-04-02 📅 2027-04-04',
  ],
  ['🔁 every day ⏳ 2027-03-02', '🔁 every day ⏳ 2027-03-03'],
  ['🔁 every day #failed due:2027-03-04', '🔁 every day #failed due:2027-03-05'],
  ['🔁 every day #home ✅ 2027-01-01 ^h1', '🔁 every day #home'],
])('the copy of %j is %j', (fields, expected) => {
  expect(completeTask(`- [ ] A ${fields}`)).toBe(`- [ ] A ${expected}\n- [x] A ${fields}`);
});

test('the copy has the prefix and ending of the task, which keeps its note', () => {
  expect(completeTask('> * [ ] A 🔁 every day\r\n>   note\r\n')).toBe(
    '> * [ ] A 🔁 every day\r\n> * [x] A 🔁 every day\r\n>   note\r\n',
  );
});

test.each(['', ' 📅 2027-03-04'])(
  'ticking again after reopening adds no second copy (%j)',
  date => {
    const completed = completeTask(`- [ ] A 🔁 every day${date}\n`);
    expect(completeTask(updateTask(completed, { done: false }, 1), 1)).toBe(completed);
  },
);

test('an undated series continues above its completed occurrences', () => {
  const tasks = parseTasks(completeTask(completeTask('- [ ] A 🔁 every day\n')));
  expect(tasks.map(task => task.done)).toEqual([false, true, true]);
});

test('a twin under another heading is not the copy', () => {
  const content = '- [ ] A 🔁 every day\n## Other\n- [ ] A 🔁 every day\n';
  expect(parseTasks(completeTask(content))).toHaveLength(3);
});

test('reopening adds no copy', () => {
  expect(updateTask('- [x] A 🔁 every day\n', { done: false })).toBe('- [ ] A 🔁 every day\n');
});

test('an unsupported rule is only ticked', () => {
  expect(completeTask('- [ ] A 🔁 every January\n')).toBe('- [x] A 🔁 every January\n');
});

test.each([
  ['A 🔁 every month on the last', true],
  ['A 🔁 every 2 weeks on Monday', true],
  ['A 🔁 every 0 days', true],
  ['A 🔁 every week on Funday', true],
  ['A 🔁 every week ⏫ #home', false],
  ['A `🔁 sometimes`', false],
  ['Press 🔁', false],
  ['A', false],
])('hasUnsupportedRepeatRule(%j) is %s', (text, expected) => {
  expect(hasUnsupportedRepeatRule(text)).toBe(expected);
});
