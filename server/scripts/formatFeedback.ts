import type { Feedback } from '../src/database/schema.js';

// C0 and C1 controls except tab start terminal sequences; bidirectional controls reorder output.
const CONTROL_CHARACTER_PATTERN = /(?!\t)[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

function escapeControlCharacters(line: string): string {
  return line.replace(
    CONTROL_CHARACTER_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Formats a row for a terminal. Text lines are indented so that none can pass as a heading. */
export function formatFeedback({ id, createdAt, text }: Feedback): string {
  const lines = text.split(/\r?\n/).map(line => `  ${escapeControlCharacters(line)}`);
  return [`#${id} ${createdAt.toISOString()}`, ...lines].join('\n');
}
