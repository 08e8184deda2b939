import type { RootState } from '../store';
import { findFile, type FileIndex } from './fileIndex';
import { getFileStem } from './paths';
import type { Task, VaultFile } from './types';

export function selectFileIndex(state: RootState): FileIndex {
  return state.scan.files;
}

export function selectFile(state: RootState, fileId: string): VaultFile | undefined {
  return findFile(state.scan.files, fileId);
}

export function selectFileTitle(state: RootState, fileId: string): string {
  return selectFile(state, fileId)?.title ?? getFileStem(fileId);
}

export function selectTask(state: RootState, fileId: string, taskId: string): Task | undefined {
  return selectFile(state, fileId)?.tasks.find(task => task.id === taskId);
}

export function selectHasVaultAccess(state: RootState): boolean {
  return state.vault.directory !== null && !state.vault.isAccessLost;
}
