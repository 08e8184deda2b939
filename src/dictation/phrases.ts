/** Enough characters for the two or three words that decide what a phrase means. */
const CONTEXT_LENGTH = 40;

/** Code, links, brackets and quotations hold no commands or dates. A `"` after a digit is inches. */
const VERBATIM_SPAN = /`[^`]*`|\[[^[\]]*\]|\([^()]*\)|(?<!\d)"[^"]*"|“[^“”]*”/g;
const WORD_START = /(?:^|\s)$/;
const WORD_END = /^[.,;:!?…]*(?:\s|$)/;
const CLAUSE_START = /(?:^|[.,;:!?…–—])\s*$/;
const CLAUSE_END = /^\s*(?:[.,;:!?…–—]|-\s|$)/;
const NOUN_PHRASE_START =
  /\b(?:the|a|an|my|your|our|their|his|its|whose|each|every|any|(?!(?:that|it|let)['’])\w+['’]s)\s+$/i;

/** An occurrence of a pattern, with the text that is next to it. */
export interface PhraseMatch {
  match: RegExpMatchArray;
  start: number;
  end: number;
  before: string;
  after: string;
}

/** Words that stand for a value, such as a due date, and what the text keeps in their place. */
export interface Extraction<Value> {
  value: Value;
  /** Lower case. Identifies the phrase while the text around it changes. */
  phrase: string;
  start: number;
  end: number;
  replacement: string;
}

function maskVerbatimSpans(text: string): string {
  return text.replace(VERBATIM_SPAN, span => '_'.repeat(span.length));
}

/** The whole-word matches of the global `pattern` outside verbatim spans. */
export function findPhrases(text: string, pattern: RegExp): PhraseMatch[] {
  return Array.from(maskVerbatimSpans(text).matchAll(pattern), match => {
    const start = match.index;
    const end = start + match[0].length;
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    return { match, start, end, before, after: text.slice(end, end + CONTEXT_LENGTH) };
  }).filter(({ before, after }) => WORD_START.test(before) && WORD_END.test(after));
}

export function startsClause({ before }: PhraseMatch): boolean {
  return CLAUSE_START.test(before);
}

export function endsClause({ after }: PhraseMatch): boolean {
  return CLAUSE_END.test(after);
}

/** Whether an article or a possessive makes the phrase a noun, as in "the next task". */
export function followsDeterminer({ before }: PhraseMatch): boolean {
  return NOUN_PHRASE_START.test(before);
}

/** Replaces the extracted words, and leaves no doubled or dangling punctuation in their place. */
export function removePhrase(text: string, extraction: Extraction<unknown>): string {
  const { start, end, replacement } = extraction;
  if (replacement !== '') return text.slice(0, start) + replacement + text.slice(end);

  const head = text.slice(0, start).trimEnd();
  const tail = text.slice(end);
  const tailWords = tail.replace(/^[\s.,;:!?…–—]+(?:-\s+)?/, '');
  if (head === '') return tailWords;
  if (tailWords === '') return head.replace(/(?:[,;:]|\s[-–—])$/, '');
  return /[.,;:!?…]$/.test(head) ? `${head} ${tailWords}` : head + tail;
}
