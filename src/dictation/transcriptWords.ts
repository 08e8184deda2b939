import { UNSPACED_SCRIPT_RANGES } from './spacing';

const WORD = new RegExp(
  `[${UNSPACED_SCRIPT_RANGES}]|[^\\s.,;:!?'’${UNSPACED_SCRIPT_RANGES}]+`,
  'g',
);
const NUMBER_WORD =
  /\d|^(?:zero|oh|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:-\w+)?|hundred|thousand|million)$/;
const NUMBER_CONTINUATION = /^(?:and|point|dollars?|pounds?|euros?|cents?|percent)$/;
const NUMBER_TOKEN = '#';

/** The lower-case words of `text`, without punctuation. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

/**
 * The words of `text` with one token for each number, so that "two hundred and fifty dollars"
 * equals the "$250" that the recognizer rewrites it to.
 */
export function splitComparableWords(text: string): string[] {
  const words: string[] = [];
  for (const word of splitWords(text)) {
    const isInNumber = words.at(-1) === NUMBER_TOKEN;
    const isNumber = NUMBER_WORD.test(word) || (isInNumber && NUMBER_CONTINUATION.test(word));
    if (!isNumber) words.push(word);
    else if (!isInNumber) words.push(NUMBER_TOKEN);
  }
  return words;
}

export function isPrefix(prefixWords: string[], words: string[]): boolean {
  return prefixWords.every((word, index) => word === words[index]);
}

/** The share of `previousWords`, from 0 to 1, that `words` repeats. */
export function getRepeatedShare(previousWords: string[], words: string[]): number {
  const remainingCounts = new Map<string, number>();
  for (const word of words) remainingCounts.set(word, (remainingCounts.get(word) ?? 0) + 1);
  let repeatedCount = 0;
  for (const word of previousWords) {
    const remainingCount = remainingCounts.get(word) ?? 0;
    if (remainingCount > 0) repeatedCount += 1;
    remainingCounts.set(word, remainingCount - 1);
  }
  return repeatedCount / Math.max(previousWords.length, 1);
}
