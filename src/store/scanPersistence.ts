import type { PersistConfig, Storage } from 'redux-persist';
import type { KeyValueStorage } from '../services/system';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import {
  diffFileIndexes,
  EMPTY_FILE_INDEX,
  updateFileIndex,
  type FileIndex,
} from '../vault/fileIndex';
import type { ScanState } from '../vault/scanReducer';
import { parseSavedFile } from './savedFile';

/** The scan is a cache: a new number discards the old records, and the files are read again. */
const SCAN_VERSION = 1;
const BATCH_SIZE = 100;

type SavedScan = Pick<ScanState, 'files'>;

function getRecordKey(fileId: string): string {
  return `v${SCAN_VERSION}/${fileId}`;
}

async function loadIndex(storage: KeyValueStorage): Promise<FileIndex> {
  let index = EMPTY_FILE_INDEX;
  for (const keys of splitIntoBatches(await storage.getAllKeys(), BATCH_SIZE)) {
    const records = await storage.getMany(keys);
    const files = [];
    const invalidKeys = [];
    for (const key of keys) {
      const file = parseSavedFile(records[key] ?? '');
      if (file && key === getRecordKey(file.id)) files.push(file);
      else invalidKeys.push(key);
    }
    if (invalidKeys.length > 0) await storage.removeMany(invalidKeys);
    index = updateFileIndex(index, { files });
  }
  return index;
}

async function saveDifferences(storage: KeyValueStorage, savedIndex: FileIndex, index: FileIndex) {
  for (const differences of splitIntoBatches(diffFileIndexes(savedIndex, index), BATCH_SIZE)) {
    const records: Record<string, string> = {};
    const removedKeys = [];
    for (const { fileId, file } of differences) {
      if (!file) removedKeys.push(getRecordKey(fileId));
      // A predicted edit has no stat. Its file is saved when the write has ended.
      else if (file.stat) records[getRecordKey(fileId)] = JSON.stringify(file);
    }
    if (Object.keys(records).length > 0) await storage.setMany(records);
    if (removedKeys.length > 0) await storage.removeMany(removedKeys);
  }
}

/** A redux-persist engine with one record for each file, which writes only the changed records. */
function createScanEngine(storage: KeyValueStorage): Storage {
  let savedIndex = EMPTY_FILE_INDEX;
  let lastSave = Promise.resolve();

  function saveIndex(index: FileIndex): Promise<void> {
    lastSave = lastSave
      .then(async () => {
        await saveDifferences(storage, savedIndex, index);
        savedIndex = index;
      })
      // `savedIndex` is unchanged after a failure, so the next save repeats these records.
      .catch(() => undefined);
    return lastSave;
  }

  return {
    async getItem(): Promise<SavedScan> {
      savedIndex = await loadIndex(storage);
      return { files: savedIndex };
    },
    setItem: (_key: string, { files }: SavedScan) => saveIndex(files),
    removeItem: () => saveIndex(EMPTY_FILE_INDEX),
  };
}

export function createScanPersistConfig(
  storage: KeyValueStorage,
): PersistConfig<ScanState> & { deserialize: false } {
  return {
    key: 'scan',
    version: SCAN_VERSION,
    storage: createScanEngine(storage),
    whitelist: ['files'],
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
}
