import type { Token } from 'markdown-it';

import { getDisplayParser } from './displayParser';
import { createPlainSpans, createSpans, MAX_FORMATTED_LENGTH } from './parseInline';
import { stripComments } from './stripComments';
import type { InlineSpan, NoteBlock } from './types';

/** `ancestors` are the open tokens around the text; `marker` is empty once an item has shown it. */
function createBlock(spans: InlineSpan[], ancestors: Token[], marker: string): NoteBlock {
  const parent = ancestors.at(-1);
  if (parent?.type === 'heading_open') {
    return { type: 'heading', level: parent.markup.length, spans };
  }
  const itemCount = ancestors.filter(token => token.type === 'list_item_open').length;
  if (itemCount > 0) return { type: 'listItem', marker, depth: itemCount - 1, spans };
  const isQuoted = ancestors.some(token => token.type === 'blockquote_open');
  return { type: isQuoted ? 'quote' : 'paragraph', spans };
}

export function parseNote(note: string): NoteBlock[] {
  if (note.length > MAX_FORMATTED_LENGTH) {
    return [{ type: 'paragraph', spans: createPlainSpans(note) }];
  }

  const blocks: NoteBlock[] = [];
  const ancestors: Token[] = [];
  let marker = '';
  for (const token of getDisplayParser().parse(stripComments(note), {})) {
    if (token.nesting === 1) ancestors.push(token);
    if (token.nesting === -1) ancestors.pop();

    if (token.type === 'list_item_open') {
      marker = token.info === '' ? '•' : token.info + token.markup;
    } else if (token.type === 'fence') {
      blocks.push({ type: 'code', text: token.content.trimEnd() });
    } else if (token.type === 'inline') {
      const spans = createSpans(token.children ?? []);
      if (spans.length > 0) blocks.push(createBlock(spans, ancestors, marker));
      marker = '';
    }
  }
  return blocks;
}
