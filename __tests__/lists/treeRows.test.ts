import { buildDirectoryTree } from '../../src/lists/directoryTree';
import { getTreeRows } from '../../src/lists/treeRows';
import { getDirectoryPath, getFileStem } from '../../src/vault/paths';

function buildTree(paths) {
  return buildDirectoryTree(
    paths.map(id => ({
      id,
      title: getFileStem(id),
      directoryPath: getDirectoryPath(id),
      openCount: 2,
    })),
  );
}

const getRows = (paths, expandedPaths = []) =>
  getTreeRows(buildTree(paths), new Set(expandedPaths));
const getKeys = (paths, expandedPaths) => getRows(paths, expandedPaths).map(row => row.key);

test('directories come before files', () => {
  expect(getKeys(['a.md', 'z/b.md'])).toEqual(['z/', 'a.md']);
});

test('numbers sort by value', () => {
  expect(getKeys(['Week 10.md', 'Week 2.md', 'Week.md'])).toEqual([
    'Week.md',
    'Week 2.md',
    'Week 10.md',
  ]);
});

test('case and accents do not affect the order', () => {
  expect(getKeys(['Zoo.md', 'Été.md', 'apple.md'])).toEqual(['apple.md', 'Été.md', 'Zoo.md']);
});

test('an expanded directory inside a collapsed one stays hidden', () => {
  expect(getKeys(['a/b/c.md'], ['a/b'])).toEqual(['a/']);
});

test('each level of nesting adds one to the depth', () => {
  expect(getRows(['a/b/c.md'], ['a', 'a/b']).map(row => row.depth)).toEqual([0, 1, 2]);
});

test('a directory counts the open tasks of all levels below it', () => {
  expect(buildTree(['a/b/c/d.md', 'a/e.md', 'f.md']).directories[0].openCount).toBe(4);
});

test('each top-level directory is one card and the top-level files are another', () => {
  const rows = getRows(['a/b.md', 'c.md', 'd.md'], ['a']);
  expect(rows.filter(row => row.isFirst).map(row => row.key)).toEqual(['a/', 'c.md']);
  expect(rows.filter(row => row.isLast).map(row => row.key)).toEqual(['a/b.md', 'd.md']);
});
