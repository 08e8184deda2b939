import { createImageIndex, findImageEntry } from '../../src/images/imageIndex';

const NFD_NAME = 'cafe\u0301.png';
const NFC_NAME = 'caf\u00e9.png';

function findPath(reference, paths) {
  const index = createImageIndex(paths.map(path => ({ path })));
  return findImageEntry(index, reference, 'home/kitchen/Note.md')?.path;
}

test.each([
  ['in any directory', '[[a.png]]', ['x/y/a.png'], 'x/y/a.png'],
  ['beside the note first', '[[a.png]]', ['a.png', 'home/kitchen/a.png'], 'home/kitchen/a.png'],
  [
    'in the nearest directory',
    '[[a.png]]',
    ['files/a.png', 'home/files/a.png'],
    'home/files/a.png',
  ],
  ['by the directories it names', '[[b/a.png]]', ['home/a.png', 'x/b/a.png'], 'x/b/a.png'],
  ['relative to the note', '[[../a.png]]', ['home/kitchen/a.png', 'home/a.png'], 'home/a.png'],
  ['in any letter case', '[[Scan.PNG]]', ['scan.png'], 'scan.png'],
  ['in its own letter case first', '[[a.png]]', ['A.png', 'a.png'], 'a.png'],
  ['listed as NFD', `[[${NFC_NAME}]]`, [NFD_NAME], NFD_NAME],
  ['written as NFD', `[[${NFD_NAME}]]`, [NFC_NAME], NFC_NAME],
])('finds a wiki embed %s', (_, reference, paths, expectedPath) => {
  expect(findPath(reference, paths)).toBe(expectedPath);
});

test.each([
  ['relative to the note', '../a.png', ['a.png', 'home/a.png'], 'home/a.png'],
  ['from the root of the vault', '/files/a.png', ['files/a.png'], 'files/a.png'],
  ['in any letter case', '../Files/A.png', ['home/files/a.png'], 'home/files/a.png'],
])('finds a path %s', (_, reference, paths, expectedPath) => {
  expect(findPath(reference, paths)).toBe(expectedPath);
});

test.each([
  ['a path outside the vault', '../../../a.png', ['a.png']],
  ['a path whose file is in another directory', 'files/a.png', ['other/a.png']],
  ['an embed that is only the end of a name', '[[a.png]]', ['data.png']],
])('finds nothing for %s', (_, reference, paths) => {
  expect(findPath(reference, paths)).toBeUndefined();
});
