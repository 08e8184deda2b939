import { EditRefusedError } from './errors';
import { readPrefix, reindentBlock } from './indentation';
import { formatDraft, planInsert } from './planInsert';
import { planUpdate } from './planUpdate';
import { applyPlan, type EditPlan } from './postcondition';
import { joinSource, type LineSplice, splitSource, stripCarriageReturn } from './source';
import {
  getBlockLines,
  requireBlock,
  scanStructure,
  type Structure,
  type TaskBlock,
} from './structure';
import type { TaskEdit } from './types';

function createRemoval({ lineIndex, endLineIndex }: TaskBlock): LineSplice {
  return { start: lineIndex, deleteCount: endLineIndex - lineIndex, lines: [] };
}

function planReorder(structure: Structure, edit: Extract<TaskEdit, { type: 'reorder' }>): EditPlan {
  const block = requireBlock(structure, edit.lineIndex);
  const target = requireBlock(structure, edit.targetLineIndex);
  if (block.parent !== target.parent) throw new EditRefusedError('differentParent');
  if (block === target) return { splices: [], addedTaskCount: 0 };

  const prefix = readPrefix(structure.lines[target.lineIndex] ?? '');
  const lines = reindentBlock(getBlockLines(structure, block), prefix);
  const insertion = {
    start: edit.position === 'before' ? target.lineIndex : target.endLineIndex,
    deleteCount: 0,
    lines,
    sourceIndexes: lines.map((_, offset) => block.lineIndex + offset),
  };
  return { splices: [createRemoval(block), insertion], addedTaskCount: 0 };
}

function planEdit(
  structure: Structure,
  edit: TaskEdit,
  context: { currentDate: string; carriageReturn: string },
): EditPlan {
  const { carriageReturn } = context;
  switch (edit.type) {
    case 'update':
      return planUpdate(structure, requireBlock(structure, edit.lineIndex), edit.changes, context);
    case 'add':
      return planInsert(structure, formatDraft(edit.draft), edit.placement, carriageReturn);
    case 'addMany':
      if (edit.drafts.length === 0) return { splices: [], addedTaskCount: 0 };
      return planInsert(
        structure,
        edit.drafts.flatMap(formatDraft),
        edit.placement,
        carriageReturn,
      );
    case 'insertBlock': {
      const lines = splitSource(edit.block).lines.map(stripCarriageReturn);
      return planInsert(structure, lines, edit.placement, carriageReturn);
    }
    case 'reorder':
      return planReorder(structure, edit);
    case 'delete':
      return {
        splices: [createRemoval(requireBlock(structure, edit.lineIndex))],
        addedTaskCount: 0,
      };
  }
}

/** Returns `content` with `edit` applied. Throws `EditRefusedError` when it cannot be done safely. */
export function applyTaskEdit(
  content: string,
  edit: TaskEdit,
  { currentDate }: { currentDate: string },
): string {
  const source = splitSource(content);
  const structure = scanStructure(source.lines);
  const plan = planEdit(structure, edit, { currentDate, carriageReturn: source.carriageReturn });
  return joinSource(source, applyPlan(structure, plan));
}
