import { parseTasks, parseTexts } from './helpers';

describe('task lines', () => {
  test.each([
    ['several spaces after the marker', '-   [ ] Rake'],
    ['a tab after the marker', '-\t[ ] Rake'],
    ['a no-break space in the brackets', '- [\u00A0] Rake'],
    ['a no-break space after the brackets', '- [ ]\u00A0Rake'],
    ['no-break spaces as indentation', '\u00A0\u00A0- [ ] Rake'],
    ['trailing whitespace', '- [ ] Rake \t'],
    ['a nested quote', '>> - [ ] Rake'],
    ['eight spaces and no parent', '        - [ ] Rake'],
    ['an HTML block above', '<div>\n- [ ] Rake'],
  ])('reads a task with %s', (_, content) => {
    expect(parseTasks(content)).toMatchObject([{ text: 'Rake', done: false }]);
  });

  test.each([
    '- [] Rake',
    '-[ ] Rake',
    '- [ ]Rake',
    '- [?] Rake',
    '[ ] Rake',
    '- [x]',
    '- [ ]  \r',
  ])('does not read %j as a task', line => expect(parseTasks(`${line}\n`)).toEqual([]));

  test.each(['\r', '\u2028', '\f'])('does not end a line at %j', separator => {
    expect(parseTexts(`- [ ] A${separator}- [ ] B\n`)).toEqual([`A${separator}- [ ] B`]);
  });

  test('returns plain data that survives JSON', () => {
    const tasks = parseTasks('- [ ] A #failed\n  ![](a.png)\n  - [x] B 📅 2027-03-04\n');
    expect(JSON.parse(JSON.stringify(tasks))).toStrictEqual(tasks);
  });
});

describe('excluded ranges', () => {
  test.each([
    ['frontmatter', '---\nsteps:\n- [ ] No\n---\n- [ ] A'],
    ['a tilde fence', '~~~\n- [ ] No\n~~~\n- [ ] A'],
    ['a fence that holds a shorter one', '````\n```\n- [ ] No\n```\n````\n- [ ] A'],
    ['a fence that holds the other kind', '```\n~~~\n- [ ] No\n```\n- [ ] A'],
    ['a fence whose false closer has a language', '```\n```js\n- [ ] No\n```\n- [ ] A'],
    ['a fence whose false closer is indented', '```\n    ```\n- [ ] No\n```\n- [ ] A'],
    ['a CRLF fence', '```\r\n- [ ] No\r\n```\r\n- [ ] A'],
    ['a fence in a quote', '> ```\n> - [ ] No\n> ```\n- [ ] A'],
    ['a fence in a deep list item', '- a\n\t- b\n\t\t```\n\t\t- [ ] No\n\t\t```\n- [ ] A'],
    ['a fence that starts a list item', '- ```\n  - [ ] No\n  ```\n- [ ] A'],
    ['an unclosed fence, to the end of its item', '- a\n  ```\n  - [ ] No\n- [ ] A'],
    ['an unclosed fence, to the end of its quote', '> ```\n> - [ ] No\n\n- [ ] A'],
    ['an unclosed fence, to the end of the file', '- [ ] A\n```\n- [ ] No'],
    ['a comment that closes on a task line', '<!-- - [ ] No\n- [ ] No -->\n- [ ] A'],
    ['a percent comment that opens mid-line', 'Prose %% aside\n- [ ] No\n%%\n- [ ] A'],
    ['a percent comment that holds a fence marker', '%%\n```\n- [ ] No\n%%\n- [ ] A'],
    ['back-to-back percent comments', '%%\n- [ ] No\n%% %%\n- [ ] No\n%%\n- [ ] A'],
  ])('skips %s', (_, content) => expect(parseTexts(content)).toEqual(['A']));

  test.each([
    ['an unclosed percent comment', '%%\n- [ ] A'],
    ['one-line comments', '%% a %%\n<!-- b -->\n- [ ] A\n%% c %%'],
    ['percent signs in inline code', '`%%`\n- [ ] A\n`%%`'],
    ['percent signs in a fence', '```\n%%\n```\n- [ ] A\n%%'],
    ['inline code with three backticks', '```a```\n- [ ] A'],
    ['a fence marker in indented code', '    ```\n- [ ] A'],
    ['a comment marker in prose', 'Type <!-- first\n- [ ] A\n-->'],
    ['a rule on the first line', '---\n- [ ] A'],
  ])('reads a task after %s', (_, content) => expect(parseTexts(content)).toEqual(['A']));
});

describe('subtasks', () => {
  const getParents = content => parseTasks(content).map(task => task.parentLineIndex);

  test('measures a tab to the next multiple of four columns', () => {
    const tasks = parseTasks('- [ ] A\n  \t- [ ] B\n\t - [ ] C\n');
    expect(tasks.map(({ indent, depth }) => [indent, depth])).toEqual([
      [0, 0],
      [4, 1],
      [5, 2],
    ]);
  });

  test('measures indentation after the quote prefix', () => {
    expect(parseTasks('> - [ ] A\n>   - [ ] B\n').map(task => task.indent)).toEqual([0, 2]);
  });

  test.each([
    ['across a plain item', '- [ ] A\n  - plain\n    - [ ] B', [null, 0]],
    ['across blank lines', '- [ ] A\n\n\n  - [ ] B', [null, 0]],
    ['in a quote inside the note', '- [ ] A\n  > - [ ] B', [null, 0]],
    ['of uneven siblings', '- [ ] A\n    - [ ] B\n  - [ ] C', [null, 0, 0]],
    ['as none after prose', '- [ ] A\nProse\n  - [ ] B', [null, null]],
    ['as none in a separate quote', '> - [ ] A\n\n>   - [ ] B', [null, null]],
  ])('finds the parent %s', (_, content, expected) => {
    expect(getParents(content)).toEqual(expected);
  });

  test('reads 1,000 levels', () => {
    const lines = Array.from({ length: 1000 }, (_, depth) => `${' '.repeat(depth)}- [ ] A`);
    expect(parseTasks(lines.join('\n')).at(-1).depth).toBe(999);
  });
});

describe('notes', () => {
  test.each([
    ['keeps relative indentation', '- [ ] A\n    - b\n      c', '- b\n  c'],
    ['removes mixed tabs and spaces', '- [ ] A\n\tb\n    c', 'b\nc'],
    ['has no carriage returns', '- [ ] A\r\n  b\r\n\r\n  c\r\n', 'b\n\nc'],
    ['has no blank lines at its ends', '- [ ] A\n\n  b\n\n  - [ ] C\n\n  - [ ] D', 'b'],
    ['continues after a subtask', '- [ ] A\n  b\n  - [ ] C\n    d\n  e', 'b\ne'],
    ['keeps its own quote', '- [ ] A\n  > b', '> b'],
    ['drops the quote prefix of the task', '> - [ ] A\n>   b\n>\n>   c', 'b\n\nc'],
    ['holds a fenced checkbox', '- [ ] A\n  ```\n  - [ ] b\n  ```', '```\n- [ ] b\n```'],
    ['excludes an unindented line', '- [ ] A\nb', ''],
  ])('a note %s', (_, content, expected) => expect(parseTasks(content)[0].note).toBe(expected));
});
