import { setDueDate, setFlag } from './editFields';
import { planNoteEdit } from './editNote';
import { setText } from './editText';
import { EditRefusedError } from './errors';
import { createNextBody, hasOccurrence } from './nextOccurrence';
import type { EditPlan } from './postcondition';
import type { Structure, TaskBlock } from './structure';
import { isDone, joinTaskLine, splitTaskLine } from './taskLine';
import type { TaskChanges } from './types';

function updateBody(original: string, { text, flag, dueDate }: TaskChanges): string {
  let body = original;
  if (text !== undefined) body = setText(body, text);
  if (flag !== undefined) body = setFlag(body, flag);
  if (dueDate !== undefined) body = setDueDate(body, dueDate);
  if (body === '') throw new EditRefusedError('emptyText');
  return body;
}

export function planUpdate(
  structure: Structure,
  block: TaskBlock,
  changes: TaskChanges,
  { currentDate, carriageReturn }: { currentDate: string; carriageReturn: string },
): EditPlan {
  const { lineIndex } = block;
  const line = splitTaskLine(structure, block);
  const isCompleting = changes.done === true && !isDone(line);
  if (isCompleting) line.status = 'x';
  if (changes.done === false && isDone(line)) line.status = ' ';
  const originalBody = line.body;
  line.body = updateBody(originalBody, changes);

  const splices =
    changes.note === undefined ? [] : planNoteEdit(structure, block, changes.note, carriageReturn);
  splices.push({
    start: lineIndex,
    deleteCount: 1,
    lines: [joinTaskLine(line)],
    sourceIndexes: [lineIndex],
  });

  const nextBody = isCompleting ? createNextBody(line.body, currentDate) : null;
  const isRepeating = nextBody !== null && !hasOccurrence(structure, block, nextBody);
  if (isRepeating) {
    const copy = joinTaskLine({ ...line, status: ' ', body: nextBody, tail: carriageReturn });
    splices.push({ start: lineIndex, deleteCount: 0, lines: [copy] });
  }
  return {
    splices,
    addedTaskCount: isRepeating ? 1 : 0,
    noteOwnerIndex: lineIndex,
    isStatusOnly: splices.length === 1 && line.body === originalBody,
  };
}
