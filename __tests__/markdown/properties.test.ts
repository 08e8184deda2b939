import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { extractTaskBlock, revertChange } from '../../src/markdown';
import {
  createDocumentEditArbitrary,
  documentArbitrary,
  untidyDocumentArbitrary,
} from '../support/markdownArbitraries';
import { applyEdit, getRefusalReason, parseTasks } from './helpers';

const RUN_OPTIONS = { seed: 20270111, numRuns: Number(process.env.PROPERTY_RUNS ?? 400) };

const ordinaryEdits = createDocumentEditArbitrary(documentArbitrary);
const acceptedEdits = fc
  .oneof(ordinaryEdits, createDocumentEditArbitrary(untidyDocumentArbitrary))
  .filter(({ content, edit }) => getRefusalReason(() => applyEdit(content, edit)) === null);

function checkProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), RUN_OPTIONS);
}

function filterEdits(...types) {
  return acceptedEdits.filter(({ edit }) => types.includes(edit.type));
}

function splitLines(content) {
  return content.replace(/^\uFEFF/, '').split(/\r*\n/);
}

function isSubsequence(items, sequence) {
  let count = 0;
  for (const item of sequence) if (item === items[count]) count++;
  return count === items.length;
}

function getFields({ text, done, dueDate, flag, note, depth }) {
  return { text, done, dueDate, flag, note, depth };
}

function findSubtree(tasks, lineIndex) {
  const start = tasks.findIndex(task => task.lineIndex === lineIndex);
  const end = tasks.findIndex((task, index) => index > start && task.depth <= tasks[start].depth);
  return tasks.slice(start, end === -1 ? undefined : end);
}

/** A tab may become spaces when its block changes column. */
function getOutline(task) {
  return { ...getFields(task), note: task.note.split(/\s+/) };
}

test('ordinary edits of ordinary documents are not refused', () => {
  checkProperty(ordinaryEdits, ({ content, edit }) => {
    expect(getRefusalReason(() => applyEdit(content, edit))).toBeNull();
  });
});

test('an edit keeps every line outside its block, in order', () => {
  checkProperty(acceptedEdits, ({ content, edit }) => {
    const lines = splitLines(content);
    if ('lineIndex' in edit) {
      const block = extractTaskBlock(content, edit.lineIndex, { sourcePath: 'a', targetPath: 'b' });
      const isLineEdit = edit.type === 'update' && edit.changes.note === undefined;
      lines.splice(edit.lineIndex, isLineEdit ? 1 : block.split('\n').length);
    }
    const keptLines = lines.filter(line => line !== '').map(line => line.replace(/\r$/, ''));
    const editedLines = splitLines(applyEdit(content, edit)).map(line => line.replace(/\r$/, ''));
    expect(isSubsequence(keptLines, editedLines)).toBe(true);
  });
});

test('an edit keeps the BOM and uses only the line ending of the file', () => {
  checkProperty(ordinaryEdits, ({ content, edit }) => {
    const edited = applyEdit(content, edit);
    expect(edited.startsWith('\uFEFF')).toBe(content.startsWith('\uFEFF'));
    expect(edited).not.toMatch(content.includes('\r\n') ? /(?<!\r)\n|\r(?!\n)/ : /\r/);
  });
});

test('an update sets its values and leaves every other value and task as it was', () => {
  const updates = filterEdits('update').filter(({ content }) => !content.includes('🔁'));
  checkProperty(updates, ({ content, edit }) => {
    const expected = parseTasks(content).map(task => {
      if (task.lineIndex !== edit.lineIndex) return getFields(task);
      const note = edit.changes.note === undefined ? task.note : expect.any(String);
      return { ...getFields(task), ...edit.changes, note };
    });
    expect(parseTasks(applyEdit(content, edit)).map(getFields)).toEqual(expected);
  });
});

test('a note reads back as typed, apart from escapes', () => {
  const noteEdits = ordinaryEdits.filter(({ edit }) => edit.changes?.note !== undefined);
  checkProperty(noteEdits, ({ content, edit }) => {
    const task = parseTasks(applyEdit(content, edit)).find(t => t.lineIndex === edit.lineIndex);
    expect(task.note.replaceAll('\\', '')).toBe(edit.changes.note.trim());
  });
});

test('an add creates its tasks, in order, and changes no other', () => {
  checkProperty(filterEdits('add', 'addMany'), ({ content, edit }) => {
    const added = (edit.drafts ?? [edit.draft]).map(({ text, dueDate = null, flag = 'none' }) => ({
      text,
      dueDate,
      flag,
      done: false,
      depth: 0,
      note: expect.any(String),
    }));
    const existing = parseTasks(content).map(getFields);
    expect(parseTasks(applyEdit(content, edit)).map(getFields)).toEqual(
      edit.placement === 'top' ? [...added, ...existing] : [...existing, ...added],
    );
  });
});

test('a delete removes the task and its subtasks and changes no other', () => {
  checkProperty(filterEdits('delete'), ({ content, edit }) => {
    const tasks = parseTasks(content);
    const subtree = findSubtree(tasks, edit.lineIndex);
    expect(parseTasks(applyEdit(content, edit)).map(getFields)).toEqual(
      tasks.filter(task => !subtree.includes(task)).map(getFields),
    );
  });
});

test('a reorder puts the task and its subtasks beside the target and changes no other', () => {
  const reorders = filterEdits('reorder').filter(
    ({ edit }) => edit.lineIndex !== edit.targetLineIndex,
  );
  checkProperty(reorders, ({ content, edit }) => {
    const tasks = parseTasks(content);
    const subtree = findSubtree(tasks, edit.lineIndex);
    const target = findSubtree(tasks, edit.targetLineIndex);
    const expected = tasks.filter(task => !subtree.includes(task));
    const offset = edit.position === 'after' ? target.length : 0;
    expected.splice(expected.indexOf(target[0]) + offset, 0, ...subtree);
    expect(parseTasks(applyEdit(content, edit)).map(getOutline)).toEqual(expected.map(getOutline));
  });
});

test('a moved block has the same tasks in its new file', () => {
  const deletions = ordinaryEdits.filter(({ edit }) => edit.type === 'delete');
  checkProperty(deletions, ({ content, edit }) => {
    const subtree = findSubtree(parseTasks(content), edit.lineIndex);
    const block = extractTaskBlock(content, edit.lineIndex, { sourcePath: 'a', targetPath: 'b' });
    const moved = applyEdit('Prose\r\n', { type: 'insertBlock', placement: 'top', block });
    expect(parseTasks(moved).map(getOutline)).toEqual(
      subtree.map(task => getOutline({ ...task, depth: task.depth - subtree[0].depth })),
    );
  });
});

test('revertChange restores the bytes', () => {
  checkProperty(acceptedEdits, ({ content, edit }) => {
    const after = applyEdit(content, edit);
    expect(revertChange(after, { before: content, after })).toBe(content);
  });
});

test('revertChange keeps lines that were added at both ends since', () => {
  const wrap = content => `# Intro\n${content}- [ ] Later\n`;
  const edits = ordinaryEdits.filter(
    ({ content }) => /^[^\uFEFF\r]*\n$/.test(content) && !content.startsWith('---'),
  );
  checkProperty(edits, ({ content, edit }) => {
    const after = applyEdit(content, edit);
    // In an emptied file, nothing tells the start from the end.
    fc.pre(after !== '');
    expect(revertChange(wrap(after), { before: content, after })).toBe(wrap(content));
  });
});

test('no task is read from a range that markdown-it reads as fenced code', () => {
  const parser = new MarkdownIt({ html: true });
  checkProperty(documentArbitrary, content => {
    const fences = parser
      .parse(content.replace(/^\uFEFF/, ''), {})
      .filter(token => token.type === 'fence');
    const isFenced = ({ lineIndex }) =>
      fences.some(({ map }) => lineIndex >= map[0] && lineIndex < map[1]);
    expect(parseTasks(content).filter(isFenced)).toEqual([]);
  });
});
