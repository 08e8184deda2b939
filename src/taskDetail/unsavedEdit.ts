import type { Task } from '../vault/types';

const EDITABLE_FIELDS = ['text', 'note', 'dueDate', 'flag'] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];
export type FieldChanges = Partial<Pick<Task, EditableField>>;

export interface UnsavedEdit {
  /** Each changed field has the value that was on screen when the user began to change it. */
  seenTask: Task;
  changes: FieldChanges;
}

function getFields(changes: FieldChanges): EditableField[] {
  return EDITABLE_FIELDS.filter(field => changes[field] !== undefined);
}

function pickFields(source: FieldChanges, fields: EditableField[]): FieldChanges {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

/** The part of `changes` that differs from `task`. */
export function getEffectiveChanges(changes: FieldChanges, task: Task): FieldChanges {
  const fields = getFields(changes).filter(field => changes[field] !== task[field]);
  return pickFields(changes, fields);
}

export function hasChanges(changes: FieldChanges): boolean {
  return getFields(changes).length > 0;
}

/** Adds `newChanges` to `edit`. Returns undefined once every field is back at its seen value. */
export function addChanges(
  edit: UnsavedEdit | undefined,
  currentTask: Task,
  newChanges: FieldChanges,
): UnsavedEdit | undefined {
  const seenValues = edit && pickFields(edit.seenTask, getFields(edit.changes));
  const seenTask = { ...currentTask, ...seenValues };
  const changes = getEffectiveChanges({ ...edit?.changes, ...newChanges }, seenTask);
  return hasChanges(changes) ? { seenTask, changes } : undefined;
}

/** The fields to which the user and another app have given different new values. */
export function getConflictingFields(edit: UnsavedEdit, currentTask: Task): EditableField[] {
  return getFields(getEffectiveChanges(edit.changes, currentTask)).filter(
    field => currentTask[field] !== edit.seenTask[field],
  );
}
