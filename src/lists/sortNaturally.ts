import { foldText } from '../utils/foldText';

const NUMBER_WIDTH = 16;

export function getSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

/**
 * Sorts as Files does: "Week 2" before "week 10". It compares precomputed keys, because on Hermes
 * each `Intl.Collator` comparison is a native call. `getId` breaks ties.
 */
export function sortNaturally<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  getId: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, key: `${getSortKey(getName(item))}\0${getId(item)}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ item }) => item);
}

export function sortFilesByTitle<File extends { id: string; title: string }>(
  files: readonly File[],
): File[] {
  return sortNaturally(
    files,
    file => file.title,
    file => file.id,
  );
}
