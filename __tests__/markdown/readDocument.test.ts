import { parseDocument } from '../../src/markdown';
import { parseContent } from './helpers';

const parseYaml = (yaml, filterTag) => parseContent(`---\n${yaml}\n---\n- [ ] A\n`, filterTag);

describe('title', () => {
  test.each([
    ['# Garden ##\n', 'Garden'],
    ['# Learn C#\n', 'Learn C#'],
    ['\uFEFF# Garden\r\n', 'Garden'],
    ['Garden\n======\n', 'Garden'],
    ['#\n# Garden\n# Shed\n', 'Garden'],
    ['#garden\n', 'notes'],
    ['---\n# YAML comment\n---\n', 'notes'],
    ['%%\n# Draft\n%%\n', 'notes'],
    ['- [ ] A\n  # In a note\n', 'notes'],
  ])('of %j is %j', (content, expected) => expect(parseContent(content).title).toBe(expected));

  test('drops only the last extension of the file name', () => {
    expect(parseDocument('', { fileName: 'v1.2.MD', filterTag: 'todo' }).title).toBe('v1.2');
  });
});

describe('headings', () => {
  test('lists every heading but the title', () => {
    expect(parseContent('# Garden\n## Now\n- [ ] A\n\nLater\n---\n# End\n').headings).toEqual([
      { lineIndex: 1, text: 'Now' },
      { lineIndex: 4, text: 'Later' },
      { lineIndex: 6, text: 'End' },
    ]);
  });

  test('does not take a task above a rule for a heading', () => {
    expect(parseContent('- [ ] A\n---\n').headings).toEqual([]);
  });

  test('lists none without tasks', () => expect(parseContent('## Now\n').headings).toEqual([]));
});

describe('filter tag', () => {
  test.each([
    'tags: todo',
    'tags: home todo',
    'tags: [home,todo]',
    'tags: "#home #todo"',
    "TAGS: ['todo/home']",
    '"tags": [2027, todo]',
    'tags:\n- home\n\n# comment\n- todo\ntitle: A',
    'tags: [\n  home,\n  todo\n]',
    'tags:\r\n  - todo\r',
    '  tags: [todo]\n  title: A',
    'created: {{date}}\ntitle: a: b\ntags: [todo]',
    '{\n  "tags": ["todo"],\n  "title": "A"\n}',
  ])('is found in %j', yaml => {
    expect(parseYaml(yaml)).toMatchObject({ hasFilterTag: true, hasMalformedTags: false });
  });

  test.each([
    'tags: [home/todo]',
    'tags: ["not todo"]',
    'tags: [home] # todo later',
    'tags:\ntitle: todo',
    'meta:\n  tags: [todo]',
    'tags: [todolist',
  ])('is absent from %j', yaml => {
    expect(parseYaml(yaml)).toMatchObject({ hasFilterTag: false, hasMalformedTags: false });
  });

  test.each([
    'tags: [todo',
    'tags: #todo',
    'tags: [#todo]',
    'tags: home #todo',
    'tags:\n  - #todo',
    'tags:todo',
    'tags: [“todo”]',
  ])('is reported as malformed in %j', yaml => {
    expect(parseYaml(yaml)).toMatchObject({ hasFilterTag: false, hasMalformedTags: true });
  });

  test.each([
    ['is unclosed', '---\ntags: [todo]\n\n- [ ] A\n'],
    ['follows a blank line', '\n---\ntags: [todo]\n---\n'],
  ])('is reported as malformed when the frontmatter %s', (_, content) => {
    expect(parseContent(content)).toMatchObject({ hasFilterTag: false, hasMalformedTags: true });
  });

  test('is compared without case, leading hash or Unicode form', () => {
    expect(parseYaml('tags: [Cafe\u0301]', '#CAFÉ').hasFilterTag).toBe(true);
  });

  test('is not read from the body', () => {
    expect(parseContent('tags: [todo]\n#todo\n').hasFilterTag).toBe(false);
  });
});
