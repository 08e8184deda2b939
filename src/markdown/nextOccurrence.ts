import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { replaceDate } from './editFields';
import { findDates, findFields, getBodyText, removeFields } from './fields';
import { findHeadings } from './headings';
import { maskLiterals } from './inlineMask';
import { COMPLETION_DATE, DUE_DATE, SCHEDULED_DATE, START_DATE } from './patterns';
import { parseRepeatRule } from './repeatRule';
import type { Structure, TaskBlock } from './structure';
import { isDone, splitTaskLine } from './taskLine';

function removeBlockId(body: string): string {
  const { blockId } = findFields(body);
  return blockId ? removeFields(body, [blockId]) : body;
}

/** Returns the body of the task's next occurrence; null without a supported repeat rule. */
export function createNextBody(body: string, currentDate: string): string | null {
  const rule = parseRepeatRule(getBodyText(body));
  if (!rule) return null;

  const copy = removeBlockId(body).replace(COMPLETION_DATE, '');
  const masked = maskLiterals(copy);
  const dates = [DUE_DATE, SCHEDULED_DATE, START_DATE].flatMap(pattern =>
    findDates(masked, pattern).slice(0, 1),
  );
  if (!dates[0]) return copy;

  // As in Obsidian Tasks, the rule moves the first of these dates; the others keep their distance.
  const reference = parseISO(dates[0].value);
  const next = rule.advanceDate(rule.isFromCompletion ? parseISO(currentDate) : reference);
  const dayCount = differenceInCalendarDays(next, reference);
  return dates.reduce((result, field) => {
    const date = addDays(parseISO(field.value), dayCount);
    return replaceDate(result, field, formatISO(date, { representation: 'date' }));
  }, copy);
}

/** True when a sibling of `block` under the same heading already is the occurrence `nextBody`. */
export function hasOccurrence(structure: Structure, block: TaskBlock, nextBody: string): boolean {
  const headingIndexes = findHeadings(structure).map(heading => heading.lineIndex);
  const sectionStart = headingIndexes.filter(index => index < block.lineIndex).at(-1) ?? -1;
  const sectionEnd = headingIndexes.find(index => index > block.lineIndex) ?? Infinity;
  const isUnchangedCopy = removeBlockId(splitTaskLine(structure, block).body) === nextBody;
  return structure.blocks.some(other => {
    if (other === block || other.parent !== block.parent) return false;
    if (other.lineIndex < sectionStart || other.lineIndex > sectionEnd) return false;
    const line = splitTaskLine(structure, other);
    if (!line.body.startsWith(nextBody) || removeBlockId(line.body) !== nextBody) return false;
    // Without a new date, a completed twin is an earlier occurrence, not the next one.
    return !(isUnchangedCopy && isDone(line));
  });
}
