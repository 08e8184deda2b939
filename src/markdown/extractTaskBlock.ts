import { NO_PREFIX, reindentBlock } from './indentation';
import { maskCodeSpans } from './inlineMask';
import {
  decodePath,
  getDirectorySegments,
  isLocalPath,
  normalizeSegments,
  stripAngleBrackets,
} from './paths';
import {
  HTML_DESTINATION,
  LINK_DEFINITION,
  LINK_DESTINATION,
  TEMPLATE_EXPRESSION,
  UNSAFE_PATH_CHARACTER,
  WIKI_LINK,
} from './patterns';
import { splitSource, stripCarriageReturn } from './source';
import { getBlockLines, requireBlock, scanStructure } from './structure';

interface MovePaths {
  sourcePath: string;
  targetPath: string;
}

function encodeSegment(segment: string): string {
  return segment.replace(
    UNSAFE_PATH_CHARACTER,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** The segments of `path` keep their spelling; only added ones go through `encode`. */
function rebasePath(path: string, paths: MovePaths, encode: (segment: string) => string): string {
  const suffixOffset = path.search(/[#?]|$/);
  const segments = normalizeSegments([
    ...getDirectorySegments(paths.sourcePath).map(encode),
    ...path.slice(0, suffixOffset).split('/'),
  ]);
  const target = getDirectorySegments(paths.targetPath);
  const divergence = target.findIndex(
    (name, index) => decodePath(segments[index] ?? '').normalize('NFC') !== name.normalize('NFC'),
  );
  const sharedCount = divergence === -1 ? target.length : divergence;
  const relative = [...target.slice(sharedCount).map(() => '..'), ...segments.slice(sharedCount)];
  const trailingSlash = path[suffixOffset - 1] === '/' ? '/' : '';
  return (relative.join('/') || '.') + trailingSlash + path.slice(suffixOffset);
}

function rebaseDestination(destination: string, paths: MovePaths): string {
  const path = stripAngleBrackets(destination);
  const isRelative = isLocalPath(path) && !path.startsWith('/');
  if (!isRelative || TEMPLATE_EXPRESSION.test(destination)) return destination;
  return destination.startsWith('<')
    ? `<${rebasePath(path, paths, name => encodeSegment(name).replaceAll('%20', ' '))}>`
    : rebasePath(path, paths, encodeSegment);
}

/** Other wiki links resolve by name, from any directory. */
function rebaseWikiLink(link: string, paths: MovePaths): string {
  return link.replace(/(?<=^!?\[\[)\.\.?\/[^\\|\]]+/, path => {
    const rebased = rebasePath(path, paths, name => name);
    return rebased.startsWith('../') ? rebased : `./${rebased}`;
  });
}

/** Replaces the matches of the global `pattern` that contain no code span. */
function replaceOutsideCode(
  line: string,
  pattern: RegExp,
  replace: (text: string, match: RegExpExecArray) => string,
): string {
  let result = '';
  let cursor = 0;
  for (const match of maskCodeSpans(line).matchAll(pattern)) {
    const end = match.index + match[0].length;
    result += line.slice(cursor, match.index) + replace(line.slice(match.index, end), match);
    cursor = end;
  }
  return result + line.slice(cursor);
}

function rebaseLine(line: string, paths: MovePaths): string {
  const rebaseMatch = (text: string, match: RegExpExecArray) => {
    const offset = text.length - (match[2]?.length ?? 0);
    return text.slice(0, offset) + rebaseDestination(text.slice(offset), paths);
  };
  // A parenthesis directly after a wiki link is prose, not a destination.
  const wikiLinkEnds = new Set(
    Array.from(line.matchAll(WIKI_LINK), match => match.index + match[0].length),
  );
  let result = replaceOutsideCode(line, LINK_DESTINATION, (text, match) =>
    wikiLinkEnds.has(match.index + text.indexOf('](') + 1) ? text : rebaseMatch(text, match),
  );
  result = replaceOutsideCode(result, LINK_DEFINITION, rebaseMatch);
  result = replaceOutsideCode(result, HTML_DESTINATION, rebaseMatch);
  return replaceOutsideCode(result, WIKI_LINK, link => rebaseWikiLink(link, paths));
}

/** Returns the task's block for an `insertBlock` edit of the file at `targetPath`. */
export function extractTaskBlock(content: string, lineIndex: number, paths: MovePaths): string {
  const structure = scanStructure(splitSource(content).lines);
  const blockLines = getBlockLines(structure, requireBlock(structure, lineIndex));
  const [sourceDirectory, targetDirectory] = [paths.sourcePath, paths.targetPath].map(path =>
    getDirectorySegments(path).join('/'),
  );

  return reindentBlock(blockLines, NO_PREFIX)
    .map(stripCarriageReturn)
    .map((line, offset) =>
      sourceDirectory === targetDirectory || structure.isExcluded[lineIndex + offset]
        ? line
        : rebaseLine(line, paths),
    )
    .join('\n');
}
