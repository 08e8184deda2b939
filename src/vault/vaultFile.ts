import { getPlainText, parseDocument, type ParsedTask } from '../markdown';
import type { FileErrorCode, FileReadResult, FileStat } from '../services/fileSystem';
import { hashText } from '../utils/hashText';
import { getDirectoryPath, getFileId, getFileName, getFileStem } from './paths';
import type { FileStatus, Task, VaultFile } from './types';

interface FileSource {
  path: string;
  stat: FileStat | null;
}

export interface UnavailableCause {
  status: Exclude<FileStatus, 'ready'>;
  errorCode?: FileErrorCode;
}

function createTasks(fileId: string, parsedTasks: ParsedTask[]): Task[] {
  const occurrenceCounts = new Map<number, number>();
  return parsedTasks.map(parsedTask => {
    const hash = hashText(parsedTask.text);
    const occurrenceIndex = occurrenceCounts.get(hash) ?? 0;
    occurrenceCounts.set(hash, occurrenceIndex + 1);
    return { ...parsedTask, id: `${fileId}#${hash.toString(36)}-${occurrenceIndex}`, fileId };
  });
}

/** `images` and `links` derive from the text and the note, so they need no comparison. */
function isSameTask(first: Task, second: Task): boolean {
  return (
    first.lineIndex === second.lineIndex &&
    first.indent === second.indent &&
    first.depth === second.depth &&
    first.parentLineIndex === second.parentLineIndex &&
    first.text === second.text &&
    first.done === second.done &&
    first.dueDate === second.dueDate &&
    first.flag === second.flag &&
    first.note === second.note
  );
}

/** Keeps the object identity of unchanged tasks, so that their rows do not render again. */
function reuseUnchangedTasks(tasks: Task[], previousTasks: Task[]): Task[] {
  const previousTasksById = new Map(previousTasks.map(task => [task.id, task]));
  return tasks.map(task => {
    const previousTask = previousTasksById.get(task.id);
    return previousTask && isSameTask(previousTask, task) ? previousTask : task;
  });
}

/** A heading is Markdown, but a file name is shown as it is. */
function getPlainTitle(title: string, fileId: string): string {
  const fileStem = getFileStem(fileId);
  return title === fileStem ? title : getPlainText(title).trim() || fileStem;
}

export function createReadyFile(
  { path, stat, content }: FileSource & { content: string },
  filterTag: string,
  previousFile: VaultFile | undefined,
): VaultFile {
  if (previousFile?.content === content && previousFile.filterTag === filterTag) {
    return { ...previousFile, path, stat };
  }
  const id = getFileId(path);
  const document = parseDocument(content, { fileName: getFileName(id), filterTag });
  const tasks = createTasks(id, document.tasks);
  return {
    id,
    path,
    directoryPath: getDirectoryPath(id),
    title: getPlainTitle(document.title, id),
    status: 'ready',
    errorCode: null,
    stat,
    filterTag,
    hasFilterTag: document.hasFilterTag,
    hasMalformedTags: document.hasMalformedTags,
    tasks: previousFile ? reuseUnchangedTasks(tasks, previousFile.tasks) : tasks,
    headings: document.headings,
    openCount: tasks.filter(task => !task.done).length,
    content: tasks.length > 0 || document.hasFilterTag ? content : null,
  };
}

export function createUnavailableFile(
  { path, stat }: FileSource,
  { status, errorCode }: UnavailableCause,
  previousFile: VaultFile | undefined,
): VaultFile {
  const id = getFileId(path);
  return {
    id,
    path,
    directoryPath: getDirectoryPath(id),
    title: previousFile?.title ?? getFileStem(id),
    status,
    errorCode: errorCode ?? null,
    stat,
    filterTag: '',
    hasFilterTag: false,
    hasMalformedTags: false,
    tasks: [],
    headings: [],
    openCount: 0,
    content: null,
  };
}

export function getStat({ modifiedAt, byteCount }: FileStat): FileStat {
  return { modifiedAt, byteCount };
}

/** `source.stat` is used only when the read failed and so reported no stat of its own. */
export function createFileFromRead(
  source: FileSource,
  result: FileReadResult,
  filterTag: string,
  previousFile: VaultFile | undefined,
): VaultFile {
  if ('content' in result) {
    const readSource = { path: source.path, stat: getStat(result), content: result.content };
    return createReadyFile(readSource, filterTag, previousFile);
  }
  const { errorCode } = result;
  const cause: UnavailableCause =
    errorCode === 'notDownloaded' ? { status: 'downloading' } : { status: 'unreadable', errorCode };
  return createUnavailableFile(source, cause, previousFile);
}
