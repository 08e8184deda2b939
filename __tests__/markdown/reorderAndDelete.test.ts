import { applyEdit, getRefusalReason } from './helpers';

function reorderTask(content, lineIndex, position, targetLineIndex) {
  return applyEdit(content, { type: 'reorder', lineIndex, targetLineIndex, position });
}

const deleteTask = (content, lineIndex) => applyEdit(content, { type: 'delete', lineIndex });

describe('reorder', () => {
  test.each([
    [
      'crosses headings and leaves prose',
      '- [ ] A\n\n## H\nProse\n- [ ] B\n',
      [0, 'after', 4],
      '\n## H\nProse\n- [ ] B\n- [ ] A\n',
    ],
    [
      'keeps numbers and endings with their lines',
      '1. [ ] A\r\n2. [ ] B\n',
      [1, 'before', 0],
      '2. [ ] B\n1. [ ] A\r\n',
    ],
    [
      'keeps the BOM first',
      '\uFEFF- [ ] A\r\n- [ ] B',
      [0, 'after', 1],
      '\uFEFF- [ ] B\r\n- [ ] A',
    ],
    [
      'takes the indentation of its sibling',
      '- [ ] P\n    - [ ] A\n  - [ ] B\n    b\n',
      [2, 'before', 1],
      '- [ ] P\n    - [ ] B\n      b\n    - [ ] A\n',
    ],
    [
      'leaves a callout',
      '- [ ] A\n\n> - [ ] B\n>\n>   b\n',
      [2, 'before', 0],
      '- [ ] B\n\n  b\n- [ ] A\n\n',
    ],
    [
      'keeps tab-indented subtasks siblings',
      '  - [ ] A\n- [ ] B\n\t- [ ] C\n    - [ ] D\n',
      [1, 'before', 0],
      '  - [ ] B\n      - [ ] C\n      - [ ] D\n  - [ ] A\n',
    ],
    ['changes nothing onto itself', '- [ ] A\n', [0, 'after', 0], '- [ ] A\n'],
    [
      'changes nothing onto its own position',
      '- [ ] A\n- [ ] B\n',
      [1, 'after', 0],
      '- [ ] A\n- [ ] B\n',
    ],
  ])('%s', (_, content, move, expected) => expect(reorderTask(content, ...move)).toBe(expected));

  test.each([0, 2])('refuses to put line %i beside a subtask', lineIndex => {
    const content = '- [ ] A\n  - [ ] B\n- [ ] C\n';
    expect(getRefusalReason(() => reorderTask(content, lineIndex, 'after', 1))).toBe(
      'differentParent',
    );
  });
});

describe('delete', () => {
  test.each([
    ['removes blank lines inside the block only', '- [ ] A\n\n  a\n\n- [ ] B\n', 0, '\n- [ ] B\n'],
    ["keeps the parent's note", '- [ ] A\n  - [ ] B\n    b\n  a\n', 1, '- [ ] A\n  a\n'],
    ['adds no final newline', '- [ ] A\r\n- [ ] B', 1, '- [ ] A'],
    ['keeps the BOM of an emptied file', '\uFEFF- [ ] A\n', 0, '\uFEFF'],
  ])('%s', (_, content, lineIndex, expected) => {
    expect(deleteTask(content, lineIndex)).toBe(expected);
  });

  test.each([
    ['give another task a note', '- [ ] A\n> - [ ] B\n  prose\n', 1],
    ['reveal a commented task', '- [ ] A %%\n- [ ] B\n%%\n', 0],
    ['turn two rules into frontmatter', '- [ ] A\n---\nProse\n---\n', 0],
  ])('refuses to %s', (_, content, lineIndex) => {
    expect(getRefusalReason(() => deleteTask(content, lineIndex))).toBe('wouldChangeOtherTasks');
  });
});
