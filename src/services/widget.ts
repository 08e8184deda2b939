import type { TaskFlag } from '../markdown/types';

export interface WidgetItem {
  taskId: string;
  /** Plain text, without Markdown syntax. */
  text: string;
  flag: TaskFlag;
  fileTitle: string;
  /** The deep link that opens the task. */
  url: string;
}

/** Stored as JSON in the app group container, where the widget extension reads it. */
export interface WidgetSnapshot {
  version: 1;
  /** ISO 8601 with milliseconds. */
  generatedAt: string;
  status: 'ready' | 'noDirectory' | 'missingFile';
  /** All open tasks of the source; `items` holds only the first of them. */
  openCount: number;
  items: WidgetItem[];
}

export interface WidgetStore {
  /** Writes the snapshot atomically and reloads the widget's timelines. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
