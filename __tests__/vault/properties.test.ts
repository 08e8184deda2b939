import fc from 'fast-check';
import { parseDocument } from '../../src/markdown';
import { FileSystemError } from '../../src/services/fileSystem';
import { createGuardedEdit } from '../../src/vault/fileEdits';
import { queueFileEdit } from '../../src/vault/queueWrite';
import { moveTask, undoEdit } from '../../src/vault/taskActions';
import { createTestStore } from '../support/createTestStore';
import { createDocumentEditArbitrary, documentArbitrary } from '../support/markdownArbitraries';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };
const PATHS = ['a.md', 'b.md'];

const getTexts = content =>
  parseDocument(content, { fileName: 'a.md', filterTag: 'todo' }).tasks.map(task => task.text);
const getContents = app => PATHS.map(path => app.fileSystem.getContent(path));

/** The members of the multiset `expectedTexts` that `texts` lacks. */
function findMissingTexts(expectedTexts, texts) {
  const missingTexts = [...expectedTexts];
  for (const text of texts) {
    if (missingTexts.includes(text)) missingTexts.splice(missingTexts.indexOf(text), 1);
  }
  return missingTexts;
}

const moveArbitrary = fc.record({
  source: documentArbitrary.filter(content => getTexts(content).length > 0),
  target: documentArbitrary,
  taskNumber: fc.nat(),
});

const faultArbitrary = fc.record({
  callIndex: fc.nat(9),
  kind: fc.constantFrom('fail', 'failAfterCall', 'writeSource', 'writeTarget'),
});

/** Applies the fault at one read or write. Returns the texts that the other writer added. */
function injectFault(fileSystem, { callIndex, kind }) {
  const addedTexts = [];
  let callCount = 0;
  for (const method of ['readFiles', 'replaceFile']) {
    const original = fileSystem[method];
    fileSystem[method] = async (...parameters) => {
      if (callCount++ !== callIndex) return original(...parameters);
      if (kind === 'failAfterCall') await original(...parameters);
      if (kind.startsWith('fail')) throw new FileSystemError('ioFailure', 'Injected');
      const path = kind === 'writeSource' ? 'a.md' : 'b.md';
      fileSystem.setContent(path, `${fileSystem.getContent(path)}\n\n- [ ] Added elsewhere\n`);
      addedTexts.push('Added elsewhere');
      return original(...parameters);
    };
  }
  return addedTexts;
}

async function startMove({ source, target, taskNumber }) {
  const app = await createTestStore({ 'a.md': source, 'b.md': target });
  const { tasks } = app.getFile('a.md');
  return { app, move: () => app.dispatch(moveTask(tasks[taskNumber % tasks.length], 'b.md')) };
}

it('loses no task in a move and its undo when one call fails or another writer intervenes', () =>
  fc.assert(
    fc.asyncProperty(moveArbitrary, faultArbitrary, async (input, fault) => {
      const { app, move } = await startMove(input);
      const addedTexts = injectFault(app.fileSystem, fault);
      const expectNothingLost = () => {
        const expectedTexts = [...getTexts(input.source), ...getTexts(input.target), ...addedTexts];
        expect(findMissingTexts(expectedTexts, getContents(app).flatMap(getTexts))).toEqual([]);
      };
      const result = await move();
      expectNothingLost();
      if (result.ok) await app.dispatch(undoEdit(result));
      expectNothingLost();
    }),
    RUN_OPTIONS,
  ));

it('restores the bytes of both files when a move is undone', () =>
  fc.assert(
    fc.asyncProperty(moveArbitrary, async input => {
      const { app, move } = await startMove(input);
      await app.dispatch(undoEdit(await move()));
      expect(getContents(app)).toEqual([input.source, input.target]);
    }),
    RUN_OPTIONS,
  ));

it('keeps another writer’s task through any edit', () =>
  fc.assert(
    fc.asyncProperty(createDocumentEditArbitrary(), fc.nat(1), async (input, callIndex) => {
      const app = await createTestStore({ 'a.md': input.content });
      injectFault(app.fileSystem, { callIndex, kind: 'writeSource' });
      const result = await app.dispatch(
        queueFileEdit(createGuardedEdit(app.getFile('a.md'), input.edit)),
      );
      const isNoOp = result.ok && result.changes[0].after === input.content;
      fc.pre(!isNoOp);
      expect(getTexts(app.fileSystem.getContent('a.md'))).toContain('Added elsewhere');
    }),
    RUN_OPTIONS,
  ));

it('shows what is on disk after any edit in which one call fails', () =>
  fc.assert(
    fc.asyncProperty(
      createDocumentEditArbitrary(),
      fc.record({ callIndex: fc.nat(1), kind: fc.constantFrom('fail', 'failAfterCall') }),
      async ({ content, edit }, fault) => {
        const app = await createTestStore({ 'a.md': content });
        injectFault(app.fileSystem, fault);
        await app.dispatch(queueFileEdit(createGuardedEdit(app.getFile('a.md'), edit)));
        expect(app.getTaskTexts('a.md')).toEqual(getTexts(app.fileSystem.getContent('a.md')));
      },
    ),
    RUN_OPTIONS,
  ));
