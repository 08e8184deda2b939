import { setDueDate, setFlag } from './editFields';
import { prepareNoteLines } from './editNote';
import { createBody, joinTextLines } from './editText';
import { EditRefusedError } from './errors';
import { findHeadings } from './headings';
import { addPrefix, type LinePrefix, NO_PREFIX, readPrefix, reindentBlock } from './indentation';
import { KANBAN_KEY, KANBAN_LANE_END, LIST_ITEM } from './patterns';
import type { EditPlan } from './postcondition';
import { isIndentedParagraph, scanStructure, type Structure } from './structure';
import { truncateText } from './textLimit';
import type { Placement, TaskDraft } from './types';

const NOTE_PREFIX: LinePrefix = { ...NO_PREFIX, whitespace: '  ' };

export function formatDraft(draft: TaskDraft): string[] {
  let body = createBody(truncateText(joinTextLines(draft.text)));
  if (draft.flag && draft.flag !== 'none') body = setFlag(body, draft.flag);
  if (draft.dueDate) body = setDueDate(body, draft.dueDate);

  const taskLine = `- [ ] ${body}`;
  const noteLines = prepareNoteLines(draft.note ?? '', { taskLine, prefix: NOTE_PREFIX });
  return [taskLine, ...noteLines.map(line => addPrefix(line, NOTE_PREFIX))];
}

function findFirstLaneIndex(structure: Structure, placement: Placement): number {
  const { lines, bodyStart } = structure;
  const [lane, nextLane] = findHeadings(structure);
  if (!lane) return bodyStart;

  const laneStart = lane.lineIndex + 1;
  const section = lines.slice(laneStart, nextLane?.lineIndex);
  const endOffset = section.findIndex(line => KANBAN_LANE_END.test(line));
  const laneLines = endOffset === -1 ? section : section.slice(0, endOffset);
  const firstCardOffset = laneLines.findIndex(line => LIST_ITEM.test(line));
  if (placement === 'top' && firstCardOffset !== -1) return laneStart + firstCardOffset;

  const contentLength = laneLines.map(line => line.trim() !== '').lastIndexOf(true) + 1;
  // An empty lane keeps the blank line under its heading.
  return laneStart + (contentLength || Math.min(1, laneLines.length));
}

function findInsertionIndex(structure: Structure, placement: Placement): number {
  const { lines, bodyStart } = structure;
  const isKanbanBoard = lines.slice(0, bodyStart).some(line => KANBAN_KEY.test(line));
  if (isKanbanBoard) return findFirstLaneIndex(structure, placement);
  return placement === 'top' ? bodyStart : lines.length;
}

/** `blockLines` are top-level task blocks without line endings. */
export function planInsert(
  structure: Structure,
  blockLines: string[],
  placement: Placement,
  carriageReturn: string,
): EditPlan {
  const addedTaskCount = scanStructure(blockLines, 0).blocks.length;
  if (addedTaskCount === 0) throw new EditRefusedError('emptyText');

  const start = findInsertionIndex(structure, placement);
  const followingLines = structure.lines.slice(start);
  const nextContent = followingLines.find(line => line.trim() !== '') ?? '';
  // Indented content below would otherwise become part of the inserted block.
  const prefix = isIndentedParagraph(nextContent) ? NO_PREFIX : readPrefix(nextContent, 0);
  const nextLine = followingLines[0] ?? '';
  const isNextListItem = LIST_ITEM.test(nextLine) && readPrefix(nextLine).quoteDepth === 0;
  const separator = nextLine.trim() === '' || isNextListItem ? [] : [''];

  const lines = [...reindentBlock(blockLines, prefix), ...separator];
  return {
    splices: [{ start, deleteCount: 0, lines: lines.map(line => line + carriageReturn) }],
    addedTaskCount,
  };
}
