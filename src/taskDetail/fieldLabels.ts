import type { EditableField } from './unsavedEdit';

const FIELD_NAMES: Record<EditableField, string> = {
  text: 'text',
  note: 'note',
  dueDate: 'due date',
  flag: 'flag',
};

/** Such as "note, due date and flag". */
export function formatFieldNames(fields: EditableField[]): string {
  return fields
    .map(field => FIELD_NAMES[field])
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
}
