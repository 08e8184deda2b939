/** Bounds what one row parses and draws, whatever the size of its task. */
const MAX_LENGTH = 2_000;

/** Cuts at a line break if there is one, because a cut inside a line can leave raw syntax. */
export function truncateMarkdown(markdown: string): string {
  if (markdown.length <= MAX_LENGTH) return markdown;
  const start = markdown.slice(0, MAX_LENGTH);
  const end = [start.lastIndexOf('\n'), start.lastIndexOf(' ')].find(
    index => index > MAX_LENGTH / 2,
  );
  return start.slice(0, end).replace(/[\uD800-\uDBFF]$/, '');
}
