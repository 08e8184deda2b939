const MAX_TAG_LENGTH = 60;

export type FilterTagResult =
  { tag: string; error?: undefined } | { tag?: undefined; error: string };

/** Accepts a tag as people type it, with or without `#`. `error` is text for the user. */
export function parseFilterTag(input: string): FilterTagResult {
  const tag = input.trim().replace(/^#+/, '');
  if (tag === '') return { error: 'Type a tag, such as todo.' };
  if (/[\s,]/.test(tag)) return { error: 'Use one tag, without spaces or commas.' };
  if (/[#[\]{}"'‘’“”]/.test(tag)) return { error: 'A tag can’t contain brackets, quotes or #.' };
  if (tag.length > MAX_TAG_LENGTH) return { error: `Use at most ${MAX_TAG_LENGTH} characters.` };
  return { tag };
}
