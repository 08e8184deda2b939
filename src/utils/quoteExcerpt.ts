import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Puts `text` in quotation marks, cut between graphemes after about `maxLength` code units. */
export function quoteExcerpt(text: string, maxLength: number): string {
  let excerpt = '';
  for (const grapheme of splitGraphemes(text)) {
    if (excerpt.length >= maxLength) return `“${excerpt.trimEnd()}…”`;
    excerpt += grapheme;
  }
  return `“${excerpt}”`;
}
