import {
  ATX_CLOSING_SEQUENCE,
  ATX_HEADING,
  LIST_ITEM,
  NON_PARAGRAPH_START,
  SETEXT_UNDERLINE,
} from './patterns';
import type { Structure } from './structure';
import type { ParsedHeading } from './types';

export interface Heading extends ParsedHeading {
  level: number;
}

function readAtxHeading(line: string, lineIndex: number): Heading | null {
  const match = ATX_HEADING.exec(line);
  if (!match) return null;
  let text = line.slice(match[0].length).trim();
  if (text.endsWith('#')) text = text.replace(ATX_CLOSING_SEQUENCE, '').trim();
  return { lineIndex, text, level: match[1]?.length ?? 1 };
}

function readSetextHeading(structure: Structure, underlineIndex: number): Heading | null {
  const { lines, isExcluded, ownerIndexes } = structure;
  const lineIndex = underlineIndex - 1;
  const underline = lines[underlineIndex] ?? '';
  const line = lines[lineIndex] ?? '';
  if (!SETEXT_UNDERLINE.test(underline) || isExcluded[lineIndex]) return null;
  if (NON_PARAGRAPH_START.test(line) || LIST_ITEM.test(line)) return null;
  if (ownerIndexes[lineIndex] !== -1) return null;
  return { lineIndex, text: line.trim(), level: underline.includes('=') ? 1 : 2 };
}

/** Headings inside a task's note belong to the note and are left out. */
export function findHeadings(structure: Structure, { stopAtTitle = false } = {}): Heading[] {
  const { lines, bodyStart, isExcluded, isTask, ownerIndexes } = structure;
  const headings: Heading[] = [];
  for (let index = bodyStart; index < lines.length; index++) {
    const line = lines[index];
    if (!line || isTask[index] || isExcluded[index] || ownerIndexes[index] !== -1) continue;
    const firstCharacter = line[0] === ' ' ? line.trimStart()[0] : line[0];
    let heading = null;
    if (firstCharacter === '#') heading = readAtxHeading(line, index);
    if (firstCharacter === '=' || firstCharacter === '-') {
      heading = readSetextHeading(structure, index);
    }
    if (!heading?.text) continue;
    headings.push(heading);
    if (stopAtTitle && heading.level === 1) break;
  }
  return headings;
}
