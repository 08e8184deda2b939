import { isEditTargetUnchanged, revertChange } from '../../src/markdown';
import { getRefusalReason } from './helpers';

describe('isEditTargetUnchanged', () => {
  const base = '# T\n- [ ] A\n  a\n- [ ] B\n';
  const edits = {
    tick: { type: 'update', lineIndex: 1, changes: { done: true } },
    note: { type: 'update', lineIndex: 1, changes: { note: 'x' } },
    delete: { type: 'delete', lineIndex: 1 },
    reorder: { type: 'reorder', lineIndex: 1, targetLineIndex: 3, position: 'after' },
    add: { type: 'add', placement: 'top', draft: { text: 'N' } },
  };

  test.each([
    ['the title changed', base.replace('T', 'U'), ['tick', 'note', 'delete', 'reorder', 'add']],
    [
      'the endings changed',
      base.replaceAll('\n', '\r\n'),
      ['tick', 'note', 'delete', 'reorder', 'add'],
    ],
    ['the reorder target changed', base.replace('B', 'C'), ['tick', 'note', 'delete', 'add']],
    ['the note changed', base.replace('  a', '  b'), ['tick', 'add']],
    ['the block grew', '# T\n- [ ] A\n  a\n  - [ ] S\n', ['tick', 'add']],
    ['the line changed', base.replace('A', 'C'), ['add']],
    ['the line moved', `\n${base}`, ['add']],
    ['the line is now in a fence', base.replace('# T', '```'), ['add']],
  ])('when %s', (_, current, expected) => {
    const allowed = Object.keys(edits).filter(name =>
      isEditTargetUnchanged(base, current, edits[name]),
    );
    expect(allowed).toEqual(expected);
  });
});

describe('revertChange', () => {
  const tick = { before: '- [ ] A\n- [ ] B\n  b\n', after: '- [ ] A\n- [x] B\n  b\n' };
  const add = { before: '- [ ] A\n', after: '- [ ] A\n- [ ] N\n' };
  const deletion = { before: '- [ ] A\n- [ ] B\n  b\n- [ ] C\n', after: '- [ ] A\n- [ ] C\n' };
  const firstDeletion = { before: '- [ ] A\n- [ ] B\n', after: '- [ ] B\n' };
  const subtaskDeletion = { before: '- [ ] A\n- [ ] P\n  - [ ] S\n', after: '- [ ] A\n- [ ] P\n' };
  const reorder = { before: '- [ ] A\n- [ ] B\n- [ ] C\n', after: '- [ ] B\n- [ ] C\n- [ ] A\n' };

  test.each([
    ['lines added above', tick, '# T\n\n- [ ] A\n- [x] B\n  b\n', '# T\n\n- [ ] A\n- [ ] B\n  b\n'],
    ['changes on both adjacent lines', tick, '- [x] A\n- [x] B\n  c\n', '- [x] A\n- [ ] B\n  c\n'],
    ['a task added directly after', add, '- [ ] A\n- [ ] N\n- [ ] M', '- [ ] A\n- [ ] M'],
    ['both neighbours ticked', deletion, '- [x] A\n- [x] C\n', '- [x] A\n- [ ] B\n  b\n- [x] C\n'],
    [
      'a note added in the gap',
      deletion,
      '- [ ] A\n  a\n- [ ] C\n',
      '- [ ] A\n  a\n- [ ] B\n  b\n- [ ] C\n',
    ],
    [
      'new frontmatter',
      firstDeletion,
      '---\na: b\n---\n- [ ] B\n',
      '---\na: b\n---\n- [ ] A\n- [ ] B\n',
    ],
    ['a ticked parent', subtaskDeletion, '- [ ] A\n- [x] P\n', '- [ ] A\n- [x] P\n  - [ ] S\n'],
    ['a ticked sibling', reorder, '- [ ] B\n- [x] C\n- [ ] A\n', '- [ ] A\n- [ ] B\n- [x] C\n'],
    [
      'a task added to the emptied file',
      { before: '- [ ] A\n', after: '' },
      '- [ ] N\n',
      '- [ ] A\n- [ ] N\n',
    ],
  ])('keeps %s', (_, change, current, expected) => {
    expect(revertChange(current, change)).toBe(expected);
  });

  test.each([
    ['the edited line changed', tick, '- [ ] A\n- [x] B!\n  b\n'],
    ['the edited line is gone', tick, '- [ ] A\n'],
    ['the change is already undone', deletion, deletion.before],
    ['the added task gained a note', add, '- [ ] A\n- [ ] N\n  n\n'],
    ['the moved task gained a subtask', reorder, `${reorder.after}  - [ ] S\n`],
    ['the parent is gone', subtaskDeletion, '- [ ] A\n'],
    ['the restored task would be in a fence', deletion, '```\n- [ ] A\n- [ ] C\n```\n'],
  ])('refuses when %s', (_, change, current) => {
    expect(getRefusalReason(() => revertChange(current, change))).toBe('conflict');
  });

  describe('in a large file', () => {
    const lines = Array.from({ length: 3000 }, (_, index) => `- [ ] Task ${index}\n`);
    const tickMiddle = content => content.replace('[ ] Task 1500\n', '[x] Task 1500\n');
    const change = { before: lines.join(''), after: tickMiddle(lines.join('')) };

    test('keeps a rewrite of every other line', () => {
      const rewritten = lines.map((line, index) =>
        index % 2 ? line.replace('Task', 'Job') : line,
      );
      expect(revertChange(tickMiddle(rewritten.join('')), change)).toBe(rewritten.join(''));
    });

    test('refuses when the lines were all reordered', () => {
      const reversed = tickMiddle([...lines].reverse().join(''));
      expect(getRefusalReason(() => revertChange(reversed, change))).toBe('conflict');
    });
  });
});
