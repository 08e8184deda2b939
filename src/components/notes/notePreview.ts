import { parseNote, type NoteBlock } from '../../markdown';
import { truncateMarkdown } from '../../utils/truncateMarkdown';

/** Each block mounts a few views, and even a short note can hold hundreds of blocks. */
const MAX_BLOCK_COUNT = 60;

interface NotePreview {
  blocks: NoteBlock[];
  isTruncated: boolean;
}

export function createNotePreview(note: string): NotePreview {
  const start = truncateMarkdown(note);
  const blocks = parseNote(start);
  return {
    blocks: blocks.slice(0, MAX_BLOCK_COUNT),
    isTruncated: start !== note || blocks.length > MAX_BLOCK_COUNT,
  };
}
