import { buildListRows } from '../../src/fileList/listRows';
import { resolveDrop, resolveStep } from '../../src/fileList/resolveDrop';
import { createReadyFile } from '../../src/vault/vaultFile';

function createRows(content, showCompleted = true) {
  const file = createReadyFile({ path: 'a.md', stat: null, content }, 'todo', undefined);
  return buildListRows(file, { showCompleted, recentTicks: {} });
}

const findRow = (rows, text) => rows.find(row => row.task?.text === text);
const formatResolution = ({ refusal, position, targetTask }) =>
  refusal ?? `${position} ${targetTask.text}`;

const NESTED = `## First
- [ ] A
  - [ ] A1
  - [ ] A2
  - [ ] A3
- [ ] B
## Second
- [ ] C
  - [ ] C1
- [ ] D
`;

describe('buildListRows', () => {
  test('omits a heading whose tasks are all hidden', () => {
    const rows = createRows('## First\n- [x] A\n## Second\n- [ ] B\n', false);
    expect(rows.map(row => row.text ?? row.task.text)).toEqual(['Second', 'B']);
  });

  test('outdents the open subtask of a hidden parent', () => {
    const rows = createRows('- [x] A\n  - [ ] A1\n    - [ ] A11\n', false);
    expect(rows).toMatchObject([
      { depth: 0, hiddenParent: { text: 'A' } },
      { depth: 1, hiddenParent: null },
    ]);
  });
});

describe('resolveDrop', () => {
  test.each([
    ['a task above a sibling', 'B', 1, 'before A'],
    ['a task among the subtasks of the one above', 'B', 4, 'before A'],
    ['a task among the subtasks of one below', 'B', 7, 'before C'],
    ['a task directly below a heading', 'B', 6, 'before C'],
    ['a task directly above a heading', 'C', 6, 'after B'],
    ['a task above the first heading', 'D', 0, 'before A'],
    ['a task at the end', 'A', 9, 'after D'],
    ['a subtask below a sibling', 'A1', 3, 'after A2'],
    ['a subtask one row above its parent', 'A3', 1, 'before A1'],
    ['a subtask under another parent', 'A1', 8, 'outsideParent'],
    ['an only subtask below its parent’s block', 'C1', 9, 'outsideParent'],
    ['a task among its own subtasks', 'A', 3, 'insideOwnBlock'],
    ['the first task above the first heading', 'A', 0, 'alreadyFirst'],
  ])('%s', (_title, text, toIndex, expected) => {
    const rows = createRows(NESTED);
    expect(formatResolution(resolveDrop(rows, findRow(rows, text), toIndex))).toBe(expected);
  });

  test('targets a visible sibling when completed tasks are hidden', () => {
    const rows = createRows('- [ ] A\n- [x] B\n- [ ] C\n- [x] D\n', false);
    expect(formatResolution(resolveDrop(rows, findRow(rows, 'A'), 1))).toBe('after C');
  });

  test('targets a hidden sibling whose subtasks are visible', () => {
    const rows = createRows('- [ ] A\n- [x] B\n  - [ ] B1\n- [ ] C\n', false);
    expect(formatResolution(resolveDrop(rows, findRow(rows, 'A'), 1))).toBe('after B');
  });
});

describe('resolveStep', () => {
  test.each([
    ['B', 'up', 'before A'],
    ['A', 'down', 'after B'],
    ['B', 'down', 'before C'],
    ['C', 'up', 'after B'],
    ['A1', 'up', 'alreadyFirst'],
    ['D', 'down', 'alreadyLast'],
  ])('%s %s: %s', (text, direction, expected) => {
    const rows = createRows(NESTED);
    expect(formatResolution(resolveStep(rows, findRow(rows, text), direction))).toBe(expected);
  });
});
