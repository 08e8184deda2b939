import { getPlainText, parseInline, parseNote } from '../../src/markdown';

/** Keeps only the properties that differ from plain text. */
function parseCompactSpans(text) {
  return parseInline(text).map(span =>
    Object.fromEntries(Object.entries(span).filter(([, value]) => value)),
  );
}

function parseCompactBlocks(note) {
  return parseNote(note).map(({ spans, ...block }) => ({
    text: spans?.map(span => span.text).join(''),
    ...block,
  }));
}

describe('parseInline', () => {
  test.each([
    ['Rake', [{ text: 'Rake' }]],
    ['', []],
    [
      '**a _b_**',
      [
        { text: 'a ', isBold: true },
        { text: 'b', isBold: true, isItalic: true },
      ],
    ],
    [
      '~~a~~`*b*`',
      [
        { text: 'a', isStruck: true },
        { text: '*b*', isCode: true },
      ],
    ],
    ['[a](https://example.com)', [{ text: 'a', url: 'https://example.com' }]],
    [
      'http://example.com/a.',
      [{ text: 'http://example.com/a', url: 'http://example.com/a' }, { text: '.' }],
    ],
    ['![a](https://example.com/a.png)', [{ text: 'a', url: 'https://example.com/a.png' }]],
    ['[a](n.md) [b](tel:1) notes.md', [{ text: 'a b notes.md' }]],
    ['[[Page|alias]]', [{ text: 'alias', isWikiLink: true }]],
    ['![[Other note]]', [{ text: 'Other note', isWikiLink: true }]],
  ])('parses %j', (text, expected) => expect(parseCompactSpans(text)).toEqual(expected));

  test('makes no link of a script URL', () => {
    expect(parseInline('[a](javascript:run())').map(span => span.url)).toEqual([null]);
  });

  test('shows a huge text as written', () => {
    const text = '**['.repeat(100_000);
    expect(parseCompactSpans(text)).toEqual([{ text }]);
  });
});

test.each([
  ['**Rake** [[Shed]] `now`', 'Rake Shed now'],
  ['Rake ![](a.png) ![[b.png|200]]', 'Rake'],
  ['Rake ![](a.png) leaves', 'Rake leaves'],
  ['x \\^2 is 100%\\% &amp; \\*', 'x ^2 is 100%% & *'],
  ['Rake %% aside %% <!-- aside -->', 'Rake'],
  ['`%% a %%` 5%% <b>', '%% a %% 5%% <b>'],
  ['# 1. snake_case_name', '# 1. snake_case_name'],
])('getPlainText(%j) is %j', (text, expected) => expect(getPlainText(text)).toBe(expected));

describe('parseNote', () => {
  test.each([
    [
      'a\nb\n\nc',
      [
        { type: 'paragraph', text: 'a\nb' },
        { type: 'paragraph', text: 'c' },
      ],
    ],
    ['## a', [{ type: 'heading', level: 2, text: 'a' }]],
    ['> a\n> b', [{ type: 'quote', text: 'a\nb' }]],
    ['```js\n%% a %%\n  b\n```', [{ type: 'code', text: '%% a %%\n  b' }]],
    ['%%\na\n\n```\n%%\n<!-- b\nc -->\nd', [{ type: 'paragraph', text: 'd' }]],
    ['- \\[ ] a', [{ type: 'listItem', marker: '•', depth: 0, text: '[ ] a' }]],
    ['![](a.png)\n![[b.png]]', []],
    ['a\n![](a.png)\nb', [{ type: 'paragraph', text: 'a\nb' }]],
    ['', []],
  ])('parses %j', (note, expected) => expect(parseCompactBlocks(note)).toEqual(expected));

  test('flattens nested lists', () => {
    expect(parseCompactBlocks('3. a\n   - b\n\n   c\n4. d')).toEqual([
      { type: 'listItem', marker: '3.', depth: 0, text: 'a' },
      { type: 'listItem', marker: '•', depth: 1, text: 'b' },
      { type: 'listItem', marker: '', depth: 0, text: 'c' },
      { type: 'listItem', marker: '4.', depth: 0, text: 'd' },
    ]);
  });
});
