import { weakMapMemoize } from '@reduxjs/toolkit';
import { foldText } from '../utils/foldText';
import type { TaskEntry, TaskGroup } from './taskEntry';
import type { TaskOrder } from './taskOrder';

/** Longest first, because a long word rules out most tasks in one comparison. */
export function getSearchWords(query: string): string[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.sort((first, second) => second.length - first.length);
}

/** Memoized, because every keystroke visits the group, and an array is faster to visit than a tree. */
export const getAllEntries = weakMapMemoize((order: TaskOrder, group: TaskGroup) =>
  order.groups[group].valuesArray(),
);

function containsAllWords(text: string, words: string[]): boolean {
  return words.every(word => text.includes(word));
}

/** The first `maxCount` of `entries` that contain all `words`. */
export function findMatchingEntries(
  entries: TaskEntry[],
  words: string[],
  maxCount = Infinity,
): TaskEntry[] {
  const [longestWord = '', ...otherWords] = words;
  const matches: TaskEntry[] = [];
  for (let index = 0; index < entries.length && matches.length < maxCount; index++) {
    const entry = entries[index];
    if (!entry?.searchText.includes(longestWord)) continue;
    if (containsAllWords(entry.searchText, otherWords)) matches.push(entry);
  }
  return matches;
}
