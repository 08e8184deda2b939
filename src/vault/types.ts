import type { ContentChange, ParsedHeading, ParsedTask } from '../markdown';
import type { FileErrorCode, FileStat } from '../services/fileSystem';

export interface Task extends ParsedTask {
  /** File id, text hash and occurrence index. A tick, flag, date or note leaves it unchanged. */
  id: string;
  fileId: string;
}

export type FileStatus = 'ready' | 'downloading' | 'downloadFailed' | 'unreadable';

export interface VaultFile {
  /** `path` in NFC. */
  id: string;
  /** As listed by the file system, for I/O. */
  path: string;
  directoryPath: string;
  title: string;
  /** A file that is not `ready` has no tasks here, although it may have some on disk. */
  status: FileStatus;
  /** The cause of the status `unreadable`. */
  errorCode: FileErrorCode | null;
  /** Null when the record does not reflect the disk, so that the next scan reads the file. */
  stat: FileStat | null;
  /** The tag to which `hasFilterTag` and `hasMalformedTags` refer. */
  filterTag: string;
  hasFilterTag: boolean;
  hasMalformedTags: boolean;
  tasks: Task[];
  headings: ParsedHeading[];
  openCount: number;
  /** What `tasks` was parsed from, and so the base of an edit. Null unless the file is a list. */
  content: string | null;
}

export interface FileChange extends ContentChange {
  fileId: string;
}
