import { getPlainText } from '../markdown';
import { truncateText } from '../markdown/textLimit';
import { createTaskUrl } from '../navigation/taskLinks';
import type { WidgetItem, WidgetSnapshot } from '../services/widget';
import type { RootState } from '../store';
import { selectIsTaskOrderCurrent, selectTaskOrder } from '../tasks/selectors';
import { TASK_GROUPS, type TaskEntry } from '../tasks/taskEntry';
import { getFirstEntries, getOpenCount } from '../tasks/taskOrder';
import { getSkipReason, isCloudFile } from '../vault/fileFilter';
import { selectFile, selectHasVaultAccess } from '../vault/selectors';

/** A multiple of both page sizes, 3 and 5, so that a long list ends on a full page. */
export const MAX_ITEM_COUNT = 30;

export type SnapshotContent = Pick<WidgetSnapshot, 'status' | 'openCount' | 'items'>;

function createItem({ task, fileTitle }: Pick<TaskEntry, 'task' | 'fileTitle'>): WidgetItem {
  return {
    taskId: task.id,
    text: truncateText(getPlainText(task.text)),
    flag: task.flag,
    fileTitle: truncateText(fileTitle),
    url: createTaskUrl(task),
  };
}

function createEmptyContent(status: WidgetSnapshot['status']): SnapshotContent {
  return { status, openCount: 0, items: [] };
}

function getAllFilesContent(state: RootState): SnapshotContent | null {
  const order = selectTaskOrder(state);
  if (order === null || !selectIsTaskOrderCurrent(state)) return null;
  const openCount = getOpenCount(order);
  // The widget would say that everything is done.
  if (openCount === 0 && !state.vault.isIndexComplete) return null;
  const entries = TASK_GROUPS.flatMap(group => getFirstEntries(order, group, MAX_ITEM_COUNT));
  return { status: 'ready', openCount, items: entries.slice(0, MAX_ITEM_COUNT).map(createItem) };
}

/** The tasks are in file order, which the user arranges by dragging. */
function getSingleFileContent(state: RootState, fileId: string): SnapshotContent | null {
  const file = selectFile(state, fileId);
  if (!file) return state.vault.isIndexComplete ? createEmptyContent('missingFile') : null;
  if (isCloudFile(file)) return null;
  if (getSkipReason(file, state.settings.filterMode)) return createEmptyContent('missingFile');
  const items = file.tasks
    .filter(task => !task.done)
    .slice(0, MAX_ITEM_COUNT)
    .map(task => createItem({ task, fileTitle: file.title }));
  return { status: 'ready', openCount: file.openCount, items };
}

/** Null while the source's tasks are not known, in which case the widget keeps what it shows. */
export function getSnapshotContent(state: RootState): SnapshotContent | null {
  if (!selectHasVaultAccess(state)) return createEmptyContent('noDirectory');
  const { widgetFileId } = state.settings;
  return widgetFileId === null
    ? getAllFilesContent(state)
    : getSingleFileContent(state, widgetFileId);
}
