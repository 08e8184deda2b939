import { getRefusalReason, parseTasks, updateTask } from './helpers';

const updateBody = (body, changes) => updateTask(`- [ ] ${body}\n`, changes).slice(6, -1);

describe('status', () => {
  test.each([
    ['- [/] A', true, '- [x] A'],
    ['>  1)\t[\u00A0]\u00A0A \r\n', true, '>  1)\t[x]\u00A0A \r\n'],
    ['- [X] A', true, '- [X] A'],
    ['- [/] A', false, '- [/] A'],
    ['- [ ] A\r', true, '- [x] A\r'],
  ])('of %j set to done=%s gives %j', (content, done, expected) => {
    expect(updateTask(content, { done })).toBe(expected);
  });

  test.each([1, 3, 9, -1])('refuses line %i, which is no task', lineIndex => {
    const content = '- [ ] A\n- [-] B\n```\n- [ ] C\n```\n';
    expect(getRefusalReason(() => updateTask(content, { done: true }, lineIndex))).toBe(
      'taskNotFound',
    );
  });
});

describe('flag', () => {
  test.each([
    ['A due:2027-03-04 b', 'failed', 'A #failed due:2027-03-04 b'],
    ['A📅 2027-03-04', 'failed', 'A #failed 📅 2027-03-04'],
    ['A #important b #needs-input', 'failed', 'A #failed b'],
    ['A #FAILED', 'failed', 'A #FAILED'],
    ['`#failed` A', 'important', '`#failed` A #important'],
    ['#failed A #important', 'none', 'A'],
    ['A  #failed b', 'none', 'A  b'],
    ['A #failed #important b', 'none', 'A b'],
  ])('of %j set to %s gives %j', (body, flag, expected) => {
    expect(updateBody(body, { flag })).toBe(expected);
  });

  test('goes before trailing spaces', () => {
    expect(updateTask('- [ ] A  \r\n', { flag: 'failed' })).toBe('- [ ] A #failed  \r\n');
  });

  test('cannot be removed when it is all that the task has', () => {
    expect(getRefusalReason(() => updateBody('#failed', { flag: 'none' }))).toBe('emptyText');
  });
});

describe('due date', () => {
  test.each([
    ['A [due:: 2027-03-04] b', '2028-01-02', 'A [due:: 2028-01-02] b'],
    ['A 📆\u00A02027-03-04', '2028-01-02', 'A 📆\u00A02028-01-02'],
    ['A 📅 2027-02-30', '2028-01-02', 'A 📅 2027-02-30 📅 2028-01-02'],
    ['A 📅 2027-03-04 b due:2027-03-05', null, 'A b'],
  ])('of %j set to %s gives %j', (body, dueDate, expected) => {
    expect(updateBody(body, { dueDate })).toBe(expected);
  });

  test.each(['2027-02-30', '2027-03-04\n# B'])('refuses %j', dueDate => {
    expect(getRefusalReason(() => updateBody('A', { dueDate }))).toBe('invalidDate');
  });
});

describe('text', () => {
  test.each([
    ['#FAILED  A  due:2027-03-04', 'B', '#FAILED  B  due:2027-03-04'],
    ['A 📅 2027-03-04 ⏫', 'B c ⏫', 'B c 📅 2027-03-04 ⏫'],
    ['A #failed b', 'A c d', 'A #failed c d'],
    ['A #failed 📅 2027-03-04 b ^h1', 'C', 'C #failed 📅 2027-03-04 ^h1'],
    ['A #failed b', '`C b` b', '`C b` #failed b'],
    ['#failed ^h1', 'B', 'B #failed ^h1'],
    ['A', ' B\r\n\nc\u2028d ', 'B c d'],
    ['A', 'Pay $& and $1', 'Pay $& and $1'],
    ['A', 'Raise x ^2', 'Raise x \\^2'],
    ['A', 'Be 100%% sure', 'Be 100%\\% sure'],
  ])('of %j set to %j gives %j', (body, text, expected) => {
    expect(updateBody(body, { text })).toBe(expected);
  });

  test('changes nothing when it is the same', () => {
    expect(updateBody('A  #failed b', { text: 'A  b' })).toBe('A  #failed b');
  });

  test('takes a typed flag when the task has none', () => {
    expect(parseTasks(updateTask('- [ ] A', { text: 'A #failed' }))[0].flag).toBe('failed');
  });

  test('keeps the due date when another is typed', () => {
    expect(updateBody('A 📅 2027-03-04 ^h1', { text: 'A due:2028-01-02' })).toBe(
      '📅 2027-03-04 A due:2028-01-02 ^h1',
    );
  });

  test('is not cut', () => {
    expect(updateBody('a'.repeat(600), { text: 'b'.repeat(601) })).toHaveLength(601);
  });

  test.each(['', ' \n ', '#failed'])('refuses %j', text => {
    expect(getRefusalReason(() => updateBody('A', { text }))).toBe('emptyText');
  });
});
