import { extractTaskBlock, resolveImagePath } from '../../src/markdown';
import { applyEdit, getRefusalReason } from './helpers';

const SAME_DIRECTORY = { sourcePath: 'a.md', targetPath: 'b.md' };

describe('extractTaskBlock', () => {
  test('makes a quoted subtask top-level', () => {
    const content = '> - [ ] P\r\n> \t* [x] A ^h1\r\n> \t\tnote\r\n>\r\n> \t\t- [ ] B\r\n';
    expect(extractTaskBlock(content, 1, SAME_DIRECTORY)).toBe('* [x] A ^h1\n\tnote\n\n\t- [ ] B');
  });

  test('refuses a line that is no task', () => {
    expect(getRefusalReason(() => extractTaskBlock('a', 0, SAME_DIRECTORY))).toBe('taskNotFound');
  });

  test.each([
    ['a/s.md', 't.md', '![](i.png "T")', '![](a/i.png "T")'],
    ['s.md', 'a/b/t.md', '[n](./n.md#a/../b)', '[n](../../n.md#a/../b)'],
    ['a/b/s.md', 'a/c/t.md', '![](../c/i%20j.png)', '![](i%20j.png)'],
    ['s.md', 'My é/t.md', '![](My%20%C3%A9/i.png)', '![](i.png)'],
    ['My (1)/s.md', 't.md', '![](i.png)', '![](My%20%281%29/i.png)'],
    ['My notes/s.md', 't.md', '![](<i j.png>)', '![](<My notes/i j.png>)'],
    ['a/s.md', 't.md', '[![](i.png)](n.md)', '[![](a/i.png)](a/n.md)'],
    ['a/s.md', 't.md', '[id]: n.pdf "T"', '[id]: a/n.pdf "T"'],
    ['a/s.md', 't.md', '![[./i.png|200]]', '![[./a/i.png|200]]'],
    ['a/s.md', 'b/t.md', '[n](../../n.md)', '[n](../../n.md)'],
  ])('from %s to %s rewrites %j as %j', (sourcePath, targetPath, link, expected) => {
    expect(extractTaskBlock(`- [ ] A\n  ${link}`, 0, { sourcePath, targetPath })).toBe(
      `- [ ] A\n  ${expected}`,
    );
  });

  test.each([
    '[a](https://example.com) [b](mailto:a@example.com) [c](#h) [d](/n.md) [e]()',
    '![[i.png]] [[a/n]]',
    '`![](i.png)`',
    '```\n  ![](i.png)\n  ```',
    '[Status]: agreed',
  ])('leaves %j alone', note => {
    const block = `- [ ] A\n  ${note}`;
    expect(extractTaskBlock(block, 0, { sourcePath: 'a/s.md', targetPath: 't.md' })).toBe(block);
  });
});

describe('insertBlock', () => {
  const insertBlock = (content, block) =>
    applyEdit(content, { type: 'insertBlock', placement: 'top', block });

  test("takes the target's line ending and indentation", () => {
    expect(insertBlock('  - [ ] T\r\n', '- [ ] A\n\n  a')).toBe(
      '  - [ ] A\r\n\r\n    a\r\n  - [ ] T\r\n',
    );
  });

  test('refuses a block that would hide a task', () => {
    expect(getRefusalReason(() => insertBlock('- [ ] T\n%%\n', '- [ ] A %%'))).toBe(
      'unclosedComment',
    );
  });
});

describe('resolveImagePath', () => {
  const findPathByFileName = name => (name === 'é.png' ? 'Files/e\u0301.png' : null);

  test.each([
    ['i.png', 'a/b/i.png'],
    ['../c/./e\u0301.png', 'a/c/é.png'],
    ['/i.png', 'i.png'],
    ['../../../i.png', null],
    ['/../i.png', null],
    ['../../../a/i.png', null],
    ['[[e\u0301.png]]', 'Files/é.png'],
    ['[[Other/é.png]]', 'Other/é.png'],
    ['[[../i.png]]', 'a/i.png'],
    ['[[a/../../é.png]]', null],
    ['[[missing.png]]', null],
  ])('resolves %j to %j', (image, expected) => {
    expect(resolveImagePath(image, { notePath: 'a/b/n.md', findPathByFileName })).toBe(expected);
  });
});
