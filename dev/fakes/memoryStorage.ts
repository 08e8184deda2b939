import type { KeyValueStorage } from '../../src/services/system';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored values, for tests to inspect or corrupt. */
  items: Map<string, string>;
}

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initialItems));

  return {
    items,
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...items.keys()]),
    getMany: keys =>
      Promise.resolve(Object.fromEntries(keys.map(key => [key, items.get(key) ?? null]))),
    setMany(entries) {
      for (const [key, value] of Object.entries(entries)) items.set(key, value);
      return Promise.resolve();
    },
    removeMany(keys) {
      for (const key of keys) items.delete(key);
      return Promise.resolve();
    },
  };
}
