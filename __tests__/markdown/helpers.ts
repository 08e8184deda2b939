import { applyTaskEdit, EditRefusedError, parseDocument } from '../../src/markdown';

export function parseContent(content, filterTag = 'todo') {
  return parseDocument(content, { fileName: 'notes.md', filterTag });
}

export function parseTasks(content) {
  return parseContent(content).tasks;
}

export function parseTexts(content) {
  return parseTasks(content).map(task => task.text);
}

export function applyEdit(content, edit) {
  return applyTaskEdit(content, edit, { currentDate: '2027-01-11' });
}

export function updateTask(content, changes, lineIndex = 0) {
  return applyEdit(content, { type: 'update', lineIndex, changes });
}

/** Returns null when `operation` is not refused. */
export function getRefusalReason(operation) {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof EditRefusedError) return error.reason;
    throw error;
  }
}
