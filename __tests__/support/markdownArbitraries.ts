import fc from 'fast-check';

import { parseDocument, TASK_FLAGS } from '../../src/markdown';

const wordsArbitrary = fc
  .array(
    fc.constantFrom(
      'Rake',
      'mow',
      'the',
      'café',
      '庭',
      '👩‍🌾',
      '#garden',
      '`a b`',
      '[[Shed]]',
      '**now**',
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map(words => words.join(' '));

const dateArbitrary = fc.constantFrom('2027-01-31', '2027-03-04', '2028-02-29');
const flagArbitrary = fc.constantFrom('none', ...TASK_FLAGS);
const placementArbitrary = fc.constantFrom('top', 'bottom');

const taskLineArbitrary = fc
  .tuple(
    fc.constantFrom('- ', '- ', '* ', '+ ', '1. ', '2) '),
    fc.constantFrom('[ ] ', '[ ] ', '[x] ', '[X] ', '[/] '),
    wordsArbitrary,
    fc.constantFrom('', '', ' #failed', ' #Needs-Input'),
    fc.constantFrom('', '', ' 📅 2027-03-04', ' due:2027-05-06', ' [due:: 2027-07-08] soon'),
    fc.constantFrom('', '', '', ' ^a1', '  '),
  )
  .map(parts => parts.join(''));

const noteLinesArbitrary = fc.oneof(
  fc.constant([]),
  fc.array(wordsArbitrary, { maxLength: 2 }),
  fc.constant(['first', '', '- second']),
  fc.constant(['```', '- [ ] sample', '```']),
);

function createBlockArbitrary(indent, depth) {
  const subtasks =
    depth === 0
      ? fc.constant([])
      : fc.array(createBlockArbitrary(indent, depth - 1), { maxLength: 2 });
  return fc
    .tuple(taskLineArbitrary, noteLinesArbitrary, subtasks)
    .map(([taskLine, noteLines, blocks]) => [
      taskLine,
      ...[...noteLines, ...blocks.flat()].map(line => (line === '' ? '' : indent + line)),
    ]);
}

const taskListArbitrary = fc
  .tuple(fc.constantFrom('   ', '    ', '\t'), fc.integer({ min: 0, max: 2 }))
  .chain(([indent, depth]) =>
    fc.array(createBlockArbitrary(indent, depth), { minLength: 1, maxLength: 3 }),
  )
  .map(blocks => blocks.flat());

const sectionArbitrary = fc.oneof(
  { weight: 4, arbitrary: taskListArbitrary },
  taskListArbitrary.map(lines => ['> [!todo]', ...lines.map(line => `> ${line}`.trimEnd())]),
  wordsArbitrary.map(words => [`## ${words}`]),
  wordsArbitrary.map(words => [`Prose ${words}`]),
  fc.constantFrom(
    ['```md', '- [ ] sample', '```'],
    ['<!--', '- [ ] hidden', '-->'],
    ['%%', '- [ ] hidden', '%%'],
    ['- plain item', '- [-] cancelled'],
  ),
);

/** Saves lines with a BOM or none, LF or CRLF, and a final newline or none. */
function createFileArbitrary(linesArbitrary) {
  return fc
    .tuple(
      fc.constantFrom('', '', '\uFEFF'),
      fc.constantFrom([], ['---', 'tags: [todo]', '---']),
      linesArbitrary,
      fc.constantFrom('\n', '\r\n'),
      fc.boolean(),
    )
    .map(([bom, frontmatter, lines, ending, hasFinalNewline]) => {
      const text = [...frontmatter, ...lines].join(ending);
      return bom + text + (hasFinalNewline && text !== '' ? ending : '');
    });
}

/** A well-formed note. No edit from `createEditArbitrary` is refused on it. */
export const documentArbitrary = createFileArbitrary(
  fc
    .array(sectionArbitrary, { maxLength: 5 })
    .map(sections => sections.flatMap((lines, index) => (index > 0 ? ['', ...lines] : lines))),
);

const untidyLineArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '', ' ', '  ', '    ', '\t', '  \t', '> ', '>', '>   ', '> > ', '  > '),
    fc.oneof(
      { weight: 3, arbitrary: taskLineArbitrary },
      wordsArbitrary,
      fc.constantFrom('', '', '- item', '- [ ] Water 🔁 every week 📅 2027-03-04', '# Title'),
      fc.constantFrom('```', '~~~', '<!--', '-->', '%%', 'a %% b', '---', '- ```', 'end\r'),
    ),
  )
  .map(parts => parts.join(''));

/** Arbitrary indentation, mixed endings and unclosed ranges. Edits on it may be refused. */
export const untidyDocumentArbitrary = createFileArbitrary(
  fc.array(untidyLineArbitrary, { maxLength: 12 }),
);

const typedNoteArbitrary = fc
  .array(
    fc.oneof(wordsArbitrary, fc.constantFrom('', '- [ ] typed', '> quote', '```', '<!--', '%%')),
    { maxLength: 4 },
  )
  .map(lines => lines.join('\n'));

export const draftArbitrary = fc.record(
  { text: wordsArbitrary, note: typedNoteArbitrary, dueDate: dateArbitrary, flag: flagArbitrary },
  { requiredKeys: ['text'] },
);

const changesArbitrary = fc.record(
  {
    done: fc.boolean(),
    text: wordsArbitrary,
    note: typedNoteArbitrary,
    dueDate: fc.option(dateArbitrary),
    flag: flagArbitrary,
  },
  { requiredKeys: [] },
);

/** An edit of any type that refers only to tasks that `content` has. */
export function createEditArbitrary(content) {
  const { tasks } = parseDocument(content, { fileName: 'notes.md', filterTag: 'todo' });
  const addArbitrary = fc.oneof(
    fc.record({ type: fc.constant('add'), placement: placementArbitrary, draft: draftArbitrary }),
    fc.record({
      type: fc.constant('addMany'),
      placement: placementArbitrary,
      drafts: fc.array(draftArbitrary, { minLength: 1, maxLength: 3 }),
    }),
  );
  if (tasks.length === 0) return addArbitrary;

  return fc.constantFrom(...tasks).chain(({ lineIndex, parentLineIndex }) => {
    const siblings = tasks.filter(task => task.parentLineIndex === parentLineIndex);
    return fc.oneof(
      addArbitrary,
      changesArbitrary.map(changes => ({ type: 'update', lineIndex, changes })),
      fc.constant({ type: 'delete', lineIndex }),
      fc.record({
        type: fc.constant('reorder'),
        lineIndex: fc.constant(lineIndex),
        targetLineIndex: fc.constantFrom(...siblings.map(task => task.lineIndex)),
        position: fc.constantFrom('before', 'after'),
      }),
    );
  });
}

/** Pairs each generated document with an edit of it, as `{ content, edit }`. */
export function createDocumentEditArbitrary(contentArbitrary = documentArbitrary) {
  return contentArbitrary.chain(content =>
    createEditArbitrary(content).map(edit => ({ content, edit })),
  );
}
