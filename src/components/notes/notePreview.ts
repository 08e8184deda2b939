import { parseNote, type NoteBlock } from '../../markdown';

/** Together they bound what one row parses and mounts, whatever the size of its note. */
const MAX_PREVIEW_LENGTH = 2_000;
const MAX_PREVIEW_BLOCK_COUNT = 60;

interface NotePreview {
  blocks: NoteBlock[];
  isTruncated: boolean;
}

/** Cuts at a line break if there is one, because a cut inside a line can leave raw syntax. */
function truncateNote(note: string): string {
  if (note.length <= MAX_PREVIEW_LENGTH) return note;
  const start = note.slice(0, MAX_PREVIEW_LENGTH);
  const end = [start.lastIndexOf('\n'), start.lastIndexOf(' ')].find(
    index => index > MAX_PREVIEW_LENGTH / 2,
  );
  return start.slice(0, end).replace(/[\uD800-\uDBFF]$/, '');
}

export function createNotePreview(note: string): NotePreview {
  if (note === '') return { blocks: [], isTruncated: false };
  const blocks = parseNote(truncateNote(note));
  return {
    blocks: blocks.slice(0, MAX_PREVIEW_BLOCK_COUNT),
    isTruncated: note.length > MAX_PREVIEW_LENGTH || blocks.length > MAX_PREVIEW_BLOCK_COUNT,
  };
}
