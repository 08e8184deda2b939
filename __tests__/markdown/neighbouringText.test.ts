import { extractTaskBlock } from '../../src/markdown';
import { applyEdit, parseTexts, updateTask } from './helpers';

describe('a stray %%', () => {
  test.each([
    ['a code fence', 'Try %%time\n- [ ] A\n```python\n%%time\n```\n- [ ] B\n'],
    ['inline code', 'Try %%time\n- [ ] A\nOr `%%timeit`\n- [ ] B\n'],
  ])('is not closed by a %%%% in %s', (_, content) => {
    expect(parseTexts(content)).toEqual(['A', 'B']);
  });

  test('in an unchanged note line is not escaped', () => {
    expect(updateTask('- [ ] A\n  100%% sure\n', { note: '100%% sure\nb' })).toBe(
      '- [ ] A\n  100%% sure\n  b\n',
    );
  });

  test('in a typed note leaves a later closed fence unescaped', () => {
    expect(updateTask('- [ ] A\n', { note: '100%%\n```\nb\n```' })).toBe(
      '- [ ] A\n  100%\\%\n  ```\n  b\n  ```\n',
    );
  });
});

describe('a %% comment', () => {
  test('extends past a Mermaid comment in its fence', () => {
    const content = '%%\n```mermaid\n%% draft\n```\n- [ ] A\n%%\n- [ ] B\n';
    expect(parseTexts(content)).toEqual(['B']);
  });

  test('that opens on the task line survives a text edit', () => {
    expect(updateTask('- [ ] A %%\n  private\n  %%\n', { text: 'B %%' })).toBe(
      '- [ ] B %%\n  private\n  %%\n',
    );
  });
});

test.each(['\u2028', '\u2029', '\f', '\r'])('an unchanged note line keeps its %j', separator => {
  const content = `- [ ] A\n  b${separator}c\n`;
  expect(updateTask(content, { note: `b${separator}c\nd` })).toBe(`${content}  d\n`);
});

describe.each([
  ['ideographic', '\u3000\u3000第一段'],
  ['no-break', '\u00A0\u00A0Prose'],
])('a paragraph that starts with %s spaces', (_, paragraph) => {
  test('survives the deletion of the task above it', () => {
    const content = `- [ ] A\n\n${paragraph}\n`;
    expect(applyEdit(content, { type: 'delete', lineIndex: 0 })).toBe(`\n${paragraph}\n`);
  });

  test('does not indent a task that is added above it', () => {
    const edit = { type: 'add', placement: 'top', draft: { text: 'N' } };
    expect(applyEdit(`${paragraph}\n`, edit)).toBe(`- [ ] N\n\n${paragraph}\n`);
  });
});

describe('a move to another directory', () => {
  const paths = { sourcePath: 'home/a.md', targetPath: 'b.md' };

  test.each(['[[Ann]](sister)', '[report](<% tp.file.path() %>)', '[report]({{url}})'])(
    'leaves %s as written',
    text => expect(extractTaskBlock(`- [ ] ${text}\n`, 0, paths)).toBe(`- [ ] ${text}`),
  );

  test.each([
    ['<img width="80" src="img/a.png">', '<img width="80" src="home/img/a.png">'],
    ["<a href='c.md'>C</a>", "<a href='home/c.md'>C</a>"],
    ['[docs](docs/)', '[docs](home/docs/)'],
  ])('rewrites %s', (text, expected) => {
    expect(extractTaskBlock(`- [ ] ${text}\n`, 0, paths)).toBe(`- [ ] ${expected}`);
  });
});
