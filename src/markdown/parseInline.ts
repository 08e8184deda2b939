import type { Token } from 'markdown-it';

import { getDisplayParser } from './displayParser';
import { IMAGE_EXTENSION, INLINE_SYNTAX, WEB_SCHEME, WHITESPACE_RUN } from './patterns';
import { getEmbedName } from './references';
import { stripComments } from './stripComments';
import type { InlineSpan } from './types';

/** Longer text is shown as written, so that one huge line cannot freeze the screen. */
export const MAX_FORMATTED_LENGTH = 20_000;

type SpanStyle = Omit<InlineSpan, 'text'>;

const PLAIN_STYLE: SpanStyle = {
  isBold: false,
  isItalic: false,
  isCode: false,
  isStruck: false,
  isWikiLink: false,
  url: null,
};

export function createPlainSpans(text: string): InlineSpan[] {
  return text === '' ? [] : [{ text, ...PLAIN_STYLE }];
}

function getWebUrl(token: Token, attribute: 'href' | 'src'): string | null {
  const url = String(token.attrGet(attribute));
  return WEB_SCHEME.test(url) ? url : null;
}

function getOpenedStyle(token: Token): Partial<SpanStyle> {
  if (token.type === 'strong_open') return { isBold: true };
  if (token.type === 'em_open') return { isItalic: true };
  if (token.type === 's_open') return { isStruck: true };
  return { url: getWebUrl(token, 'href') };
}

function readLeaf(token: Token): Partial<InlineSpan> {
  switch (token.type) {
    case 'softbreak':
    case 'hardbreak':
      return { text: '\n' };
    case 'code_inline':
      return { text: token.content, isCode: true };
    case 'image': {
      const url = getWebUrl(token, 'src');
      return url === null ? {} : { text: token.content || url, url };
    }
    case 'wiki_embed':
    case 'wiki_link': {
      const isImage =
        token.type === 'wiki_embed' && IMAGE_EXTENSION.test(getEmbedName(token.content));
      const label = token.content.slice(token.content.indexOf('|') + 1).trim();
      return isImage ? {} : { text: label || getEmbedName(token.content), isWikiLink: true };
    }
    default:
      return { text: token.content };
  }
}

function hasSameStyle(a: InlineSpan, b: InlineSpan): boolean {
  return (Object.keys(PLAIN_STYLE) as (keyof SpanStyle)[]).every(key => a[key] === b[key]);
}

/** Flattens the children of an `inline` token. */
export function createSpans(tokens: Token[]): InlineSpan[] {
  const spans: InlineSpan[] = [];
  const styles = [PLAIN_STYLE];
  for (const token of tokens) {
    const style = styles.at(-1) ?? PLAIN_STYLE;
    if (token.nesting === 1) styles.push({ ...style, ...getOpenedStyle(token) });
    if (token.nesting === -1) styles.pop();
    if (token.nesting !== 0) continue;

    const span = { text: '', ...style, ...readLeaf(token) };
    const previous = spans.at(-1);
    if (previous && hasSameStyle(previous, span)) previous.text += span.text;
    else if (span.text !== '') spans.push(span);
  }

  // An omitted image or comment leaves its surrounding whitespace behind.
  for (const span of spans.filter(({ isCode }) => !isCode)) {
    span.text = span.text.replace(WHITESPACE_RUN, run => (run.includes('\n') ? '\n' : ' '));
  }
  const first = spans[0];
  const last = spans.at(-1);
  if (first) first.text = first.text.trimStart();
  if (last) last.text = last.text.trimEnd();
  return spans.filter(span => span.text !== '');
}

export function parseInline(text: string): InlineSpan[] {
  if (text.length > MAX_FORMATTED_LENGTH || !INLINE_SYNTAX.test(text))
    return createPlainSpans(text);
  return createSpans(getDisplayParser().parseInline(stripComments(text), {})[0]?.children ?? []);
}

export function getPlainText(text: string): string {
  return parseInline(text)
    .map(span => span.text)
    .join('');
}
