import {
  applyTaskEdit,
  extractTaskBlock,
  parseDocument,
  revertChange,
  type Placement,
} from '../markdown';
import type { AppThunk } from '../store';
import { getCurrentDate } from '../utils/dates';
import type { Disk } from './disk';
import { createFileEdit, createGuardedEdit } from './fileEdits';
import { queueWrite, type WriteResult } from './queueWrite';
import type { FileChange, Task, VaultFile } from './types';
import { WriteFailure } from './writeFailure';

interface Move {
  task: Task;
  sourceFile: VaultFile;
  targetFileId: string;
  placement: Placement;
}

/** Inserts the block first and removes it second: a crash may duplicate it but never loses it. */
export function moveBlock({
  task,
  sourceFile,
  targetFileId,
  placement,
}: Move): AppThunk<Promise<WriteResult>> {
  const paths = { sourcePath: sourceFile.id, targetPath: targetFileId };
  const baseContent = sourceFile.content ?? '';
  const block = extractTaskBlock(baseContent, task.lineIndex, paths);
  const removal = createGuardedEdit(sourceFile, { type: 'delete', lineIndex: task.lineIndex });
  const insertion = createFileEdit(targetFileId, content =>
    applyTaskEdit(
      content,
      { type: 'insertBlock', placement, block },
      { currentDate: getCurrentDate() },
    ),
  );

  function countBlocks(content: string): number {
    return parseDocument(content, { fileName: sourceFile.id, filterTag: sourceFile.filterTag })
      .tasks.filter(({ text }) => text === task.text)
      .filter(({ lineIndex }) => extractTaskBlock(content, lineIndex, paths) === block).length;
  }

  async function rollBack(disk: Disk, inserted: FileChange, sourceContent: string) {
    try {
      const currentContent = await disk.readFile(sourceFile.id);
      if (countBlocks(currentContent) < countBlocks(sourceContent)) return false;
      await disk.updateFile(targetFileId, content => revertChange(content, inserted));
      return true;
    } catch {
      return false;
    }
  }

  return queueWrite([removal, insertion], async disk => {
    // A removal that would be refused stops the move before the target is touched.
    const sourceContent = await disk.readFile(sourceFile.id);
    removal.transform(sourceContent);
    const inserted = await disk.updateFile(targetFileId, insertion.transform);
    try {
      return [inserted, await disk.updateFile(sourceFile.id, removal.transform)];
    } catch (error) {
      if (await rollBack(disk, inserted, sourceContent)) throw error;
      throw new WriteFailure('duplicated', targetFileId, { cause: error });
    }
  });
}
