import { parseTasks } from './helpers';

const parseBody = body => parseTasks(`- [ ] ${body}\n`)[0];

describe('due dates', () => {
  test.each([
    'Rake 📆 2027-03-04',
    'Rake 🗓2027-03-04',
    'Rake📅 2027-03-04',
    'Rake 📅   2027-03-04',
    'Rake [due:: 2027-03-04]',
    'due:2027-03-04 Rake',
  ])('reads %j', body => {
    expect(parseBody(body)).toMatchObject({ text: 'Rake', dueDate: '2027-03-04' });
  });

  test.each([
    'Rake overdue:2027-03-04',
    'Rake 📅 2027-03-045',
    'Rake 📅 2027-03-04T10:00',
    'Rake 📅 2027-3-4',
    'Rake 📅 2027-13-01',
    'Rake 📅 2027-02-29',
    'Rake 📅 2100-02-29',
    'Type `a due:2027-03-04 b`',
    'See [[Plan 📅 2027-03-04]]',
    'Rake ⏳ 2027-03-04',
  ])('keeps %j as text', body => {
    expect(parseBody(body)).toMatchObject({ text: body, dueDate: null });
  });

  test('reads a leap day', () => {
    expect(parseBody('Rake 📅 2028-02-29').dueDate).toBe('2028-02-29');
  });

  test('takes the first valid date and keeps the others as text', () => {
    expect(parseBody('Rake 📅 2027-02-30 due:2027-03-04 📅 2027-03-05')).toMatchObject({
      text: 'Rake 📅 2027-02-30 📅 2027-03-05',
      dueDate: '2027-03-04',
    });
  });
});

describe('flags', () => {
  test.each([
    ['#agent-working', 'agentWorking'],
    ['#Needs-Input', 'needsInput'],
    ['#ready-for-review', 'readyForReview'],
    ['#FAILED', 'failed'],
    ['#important', 'important'],
  ])('reads %s', (tag, flag) => {
    expect(parseBody(`Rake ${tag}`)).toMatchObject({ text: 'Rake', flag });
  });

  test.each([
    'Rake #failed/twice',
    'Rake #importanté',
    'Rake#failed',
    'Rake \\#failed',
    'Type ``a ` #failed``',
    'See [[Log #failed]]',
    'See [log](#failed)',
    'Rake %% #failed %%',
  ])('keeps %j as text', body =>
    expect(parseBody(body)).toMatchObject({ text: body, flag: 'none' }),
  );

  test('reads a flag after an unpaired backtick', () => {
    expect(parseBody('Type ` #failed').flag).toBe('failed');
  });

  test('takes the first flag', () => {
    expect(parseBody('Rake #failed #important')).toMatchObject({
      text: 'Rake #important',
      flag: 'failed',
    });
  });
});

test.each(['Square x^2', 'Raise ^2 twice'])('does not take %j for a block id', body => {
  expect(parseBody(body).text).toBe(body);
});

test('reads a task that has fields but no other text', () => {
  expect(parseBody('📅 2027-03-04')).toMatchObject({ text: '', dueDate: '2027-03-04' });
});

describe('images', () => {
  test.each([
    ['![a](img/a.png)', ['img/a.png']],
    ['![](my%20caf%C3%A9.png)', ['my café.png']],
    ['![](<my a.png> "Title")', ['my a.png']],
    ['![](a(1).png)', ['a(1).png']],
    ['![](100%.png)', ['100%.png']],
    ['![a [b]](a.png)', ['a.png']],
    ['![[a.PNG|200]] ![](b.png)', ['[[a.PNG]]', 'b.png']],
    ['![](https://example.com/a.png) ![](data:image/png;base64,AA)', []],
    ['![[Other note]] [[a.png]] [a](a.png)', []],
    ['`![](a.png)` \\![](a.png)', []],
  ])('finds in %j', (body, expected) => expect(parseBody(body).images).toEqual(expected));

  test('finds those of the note, but not of its fences or subtasks', () => {
    const [task] = parseTasks(
      '- [ ] A\n  ![](a.png)\n  ```\n  ![](b.png)\n  ```\n  - [ ] C ![](c.png)\n',
    );
    expect(task.images).toEqual(['a.png']);
  });
});

describe('links', () => {
  test.each([
    ['See https://example.com/a.', ['https://example.com/a']],
    ['See [a](http://example.com/a)b', ['http://example.com/a']],
    ['(https://example.com/a_(b))', ['https://example.com/a_(b)']],
    ['<https://example.com> https://example.com', ['https://example.com']],
    ['![](https://example.com/a.png)', ['https://example.com/a.png']],
    ['[a](javascript:run()) ftp://example.com `https://example.com`', []],
  ])('finds in %j', (body, expected) => expect(parseBody(body).links).toEqual(expected));
});
