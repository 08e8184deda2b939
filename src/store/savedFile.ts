import { TASK_FLAGS } from '../markdown';
import type { VaultFile } from '../vault/types';

type UnknownRecord = Partial<Record<string, unknown>>;

const FLAGS = new Set<unknown>(['none', ...TASK_FLAGS]);

function isRecord(value: unknown): value is UnknownRecord {
  return typeof value === 'object' && value !== null;
}

function isArrayOf(value: unknown, isItem: (item: unknown) => boolean): boolean {
  return Array.isArray(value) && value.every(isItem);
}

function isHeading(value: unknown): boolean {
  return isRecord(value) && typeof value.text === 'string';
}

function isTask(value: unknown): boolean {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.lineIndex === 'number' &&
    typeof value.text === 'string' &&
    typeof value.note === 'string' &&
    (value.dueDate === null || typeof value.dueDate === 'string') &&
    FLAGS.has(value.flag) &&
    Array.isArray(value.images)
  );
}

function isVaultFile(value: unknown): value is VaultFile {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.path === 'string' &&
    typeof value.directoryPath === 'string' &&
    typeof value.title === 'string' &&
    (value.content === null || typeof value.content === 'string') &&
    isArrayOf(value.tasks, isTask) &&
    isArrayOf(value.headings, isHeading)
  );
}

/** Null for a damaged record. The next scan then reads its file again. */
export function parseSavedFile(json: string): VaultFile | null {
  try {
    const value: unknown = JSON.parse(json);
    return isVaultFile(value) ? value : null;
  } catch {
    return null;
  }
}
