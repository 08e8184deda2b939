import fc from 'fast-check';
import {
  diffFileIndexes,
  EMPTY_FILE_INDEX,
  findFile,
  updateFileIndex,
} from '../../src/vault/fileIndex';

const FILE_COUNT = 3_000;
const fileIds = Array.from({ length: FILE_COUNT }, (_, index) => `${index}.md`);
const fullIndex = updateFileIndex(EMPTY_FILE_INDEX, { files: fileIds.map(id => ({ id })) });

it('leaves the previous index unchanged by an update', () => {
  updateFileIndex(fullIndex, { removedFileIds: ['7.md'] });
  expect(findFile(fullIndex, '7.md')).toEqual({ id: '7.md' });
});

it('reports exactly the added, replaced and removed files', () => {
  const someIds = fc.uniqueArray(
    fc.nat(FILE_COUNT + 500).map(number => `${number}.md`),
    {
      maxLength: 300,
      size: 'max',
    },
  );
  fc.assert(
    fc.property(someIds, someIds, (writtenIds, removedFileIds) => {
      const files = writtenIds.map(id => ({ id }));
      const index = updateFileIndex(fullIndex, { files, removedFileIds });
      const expected = [...new Set([...writtenIds, ...removedFileIds])]
        .map(id => ({
          fileId: id,
          previousFile: findFile(fullIndex, id),
          file: findFile(index, id),
        }))
        .filter(({ previousFile, file }) => previousFile !== file);
      const byFileId = (first, second) => (first.fileId < second.fileId ? -1 : 1);
      expect(diffFileIndexes(fullIndex, index).sort(byFileId)).toEqual(expected.sort(byFileId));
    }),
    { seed: 1, numRuns: 30 },
  );
});
