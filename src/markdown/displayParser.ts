import MarkdownIt, { type StateInline } from 'markdown-it';

import { WIKI_LINK } from './patterns';

const wikiLinkAtOffset = new RegExp(WIKI_LINK.source, 'y');

function readWikiLink(state: StateInline, isSilent: boolean): boolean {
  wikiLinkAtOffset.lastIndex = state.pos;
  const match = wikiLinkAtOffset.exec(state.src);
  if (!match || wikiLinkAtOffset.lastIndex > state.posMax) return false;
  if (!isSilent) state.push(match[1] ? 'wiki_embed' : 'wiki_link', '', 0).content = match[2] ?? '';
  state.pos += match[0].length;
  return true;
}

function createParser() {
  // Indented code, tables, rules and link definitions have no block of their own and stay text.
  const parser = new MarkdownIt({ linkify: true }).disable([
    'code',
    'table',
    'hr',
    'lheading',
    'reference',
  ]);
  // Without this, a file name such as `notes.md` would be a link to a Moldovan host.
  parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
  parser.inline.ruler.before('link', 'wiki_link', readWikiLink);
  return parser;
}

let displayParser: ReturnType<typeof createParser> | undefined;

/** Created on first use, so that launch does not pay for it. */
export function getDisplayParser() {
  return (displayParser ??= createParser());
}
