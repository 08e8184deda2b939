import { decodePercentEncoding } from '../utils/decodePercentEncoding';
import type { Task } from '../vault/types';

export const TASK_URL_PREFIX = 'tickjot://task?';

export interface TaskLink {
  fileId: string;
  /** Null for a link to the file alone. */
  taskId: string | null;
}

/** The deep link that opens the task's list. Calendar events store it as their task's key. */
export function createTaskUrl({ id, fileId }: Pick<Task, 'id' | 'fileId'>): string {
  return `${TASK_URL_PREFIX}file=${encodeURIComponent(fileId)}&task=${encodeURIComponent(id)}`;
}

/** Null unless `url` is a task link that names a file. */
export function parseTaskUrl(url: string): TaskLink | null {
  if (!url.startsWith(TASK_URL_PREFIX)) return null;
  const parameters = url.slice(TASK_URL_PREFIX.length).split('&');

  function getParameter(name: string): string | null {
    const value = parameters.find(each => each.startsWith(`${name}=`))?.slice(name.length + 1);
    return value ? decodePercentEncoding(value) : null;
  }

  const fileId = getParameter('file');
  return fileId === null ? null : { fileId, taskId: getParameter('task') };
}
