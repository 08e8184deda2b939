import { findFields, getBodyText } from './fields';
import { matchFilterTag } from './frontmatter';
import { findHeadings } from './headings';
import { readNoteLines } from './note';
import { findImages, findLinks } from './references';
import { splitSource } from './source';
import { scanStructure, type Structure, type TaskBlock } from './structure';
import { isDone, splitTaskLine } from './taskLine';
import type { ParsedDocument, ParsedTask } from './types';

function readTask(structure: Structure, block: TaskBlock): ParsedTask {
  const line = splitTaskLine(structure, block);
  const fields = findFields(line.body);
  const task: ParsedTask = {
    lineIndex: block.lineIndex,
    indent: block.indent,
    depth: block.depth,
    parentLineIndex: block.parent ? block.parent.lineIndex : null,
    text: getBodyText(line.body, fields),
    done: isDone(line),
    dueDate: fields.dueDates[0]?.value ?? null,
    flag: fields.flags[0]?.value ?? 'none',
    note: block.noteLineIndexes.length > 0 ? readNoteLines(structure, block).join('\n') : '',
    images: [],
    links: [],
  };

  const markdown = task.note === '' ? task.text : `${task.text}\n${task.note}`;
  if (markdown.includes('![') || markdown.includes('://')) {
    const visibleNoteLines = block.noteLineIndexes
      .filter(index => !structure.isExcluded[index])
      .map(index => structure.lines[index] ?? '');
    task.images = findImages([task.text, ...visibleNoteLines]);
    task.links = findLinks([task.text, ...visibleNoteLines]);
  }
  return task;
}

function stripExtension(fileName: string): string {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

export function parseDocument(
  content: string,
  options: { fileName: string; filterTag: string },
): ParsedDocument {
  const structure = scanStructure(splitSource(content).lines);
  const tagMatch = matchFilterTag(structure.lines, structure.bodyStart, options.filterTag);
  const tasks = structure.blocks.map(block => readTask(structure, block));
  const headings = findHeadings(structure, { stopAtTitle: tasks.length === 0 });
  const titleHeading = headings.find(heading => heading.level === 1);
  const sectionHeadings = tasks.length > 0 ? headings.filter(each => each !== titleHeading) : [];

  return {
    title: titleHeading?.text ?? stripExtension(options.fileName),
    hasFilterTag: tagMatch === 'present',
    hasMalformedTags: tagMatch === 'malformed',
    tasks,
    headings: sectionHeadings.map(({ lineIndex, text }) => ({ lineIndex, text })),
  };
}
