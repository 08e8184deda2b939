import { FAILSAFE_SCHEMA, load } from 'js-yaml';

import {
  FRONTMATTER_CLOSER,
  FRONTMATTER_OPENER,
  PLAIN_TAGS_ENTRY,
  TAG_SEPARATOR,
  TAGS_KEY,
  YAML_COMMENT,
  YAML_KEY,
  YAML_TOKEN_SEPARATOR,
} from './patterns';

export type TagMatch = 'present' | 'absent' | 'malformed';

/** Returns the index of the first line after the frontmatter: 0 when there is none. */
export function findBodyStart(lines: string[]): number {
  if (!FRONTMATTER_OPENER.test(lines[0] ?? '')) return 0;
  return lines.findIndex((line, index) => index > 0 && FRONTMATTER_CLOSER.test(line)) + 1;
}

function normalizeTag(tag: string): string {
  const trimmed = tag.trim();
  return (trimmed.startsWith('#') ? trimmed.slice(1) : trimmed).normalize('NFC').toLowerCase();
}

function includesTag(tags: unknown[], filterTag: string): boolean {
  return tags.some(
    tag => typeof tag === 'string' && `${normalizeTag(tag)}/`.startsWith(`${filterTag}/`),
  );
}

/** Only this entry is parsed, so an error elsewhere (a template's `{{date}}`) costs no tags. */
function findTagsEntry(yamlLines: string[]): string {
  const indent = yamlLines.find(line => line.trim() !== '')?.search(/\S/) ?? 0;
  const start = yamlLines.findIndex(line => TAGS_KEY.test(line) && line[indent] !== ' ');
  if (start === -1) return '';
  const end = yamlLines.findIndex(
    (line, index) => index > start && YAML_KEY.test(line.slice(indent)),
  );
  // The added indentation makes a closing `]` in the first column valid.
  return yamlLines.slice(start, end === -1 ? undefined : end).join('\n ');
}

function loadTags(entry: string): unknown[] {
  // The YAML parser takes as long as all the other work on a typical note.
  if (PLAIN_TAGS_ENTRY.test(entry)) return entry.split(YAML_TOKEN_SEPARATOR).slice(1);

  let mapping: unknown;
  try {
    mapping = load(entry, { schema: FAILSAFE_SCHEMA });
  } catch {
    return [];
  }
  if (typeof mapping !== 'object' || mapping === null) return [];
  const value: unknown = Object.entries(mapping).find(([key]) => key.toLowerCase() === 'tags')?.[1];
  if (typeof value === 'string') return value.split(TAG_SEPARATOR);
  return Array.isArray(value) ? value : [];
}

/** The lines that were meant as frontmatter when it is unclosed or not on the first line. */
function findMisplacedYaml(lines: string[]): string[] {
  const start = lines.findIndex(line => line.trim() !== '');
  if (!FRONTMATTER_OPENER.test(lines[start]?.trimStart() ?? '')) return [];
  const end = lines.findIndex(
    (line, index) => index > start && (line.trim() === '' || FRONTMATTER_CLOSER.test(line)),
  );
  return lines.slice(start + 1, end === -1 ? undefined : end);
}

export function matchFilterTag(lines: string[], bodyStart: number, filterTag: string): TagMatch {
  const yamlLines = bodyStart > 0 ? lines.slice(1, bodyStart - 1) : findMisplacedYaml(lines);
  if (yamlLines.length === 0) return 'absent';
  const tag = normalizeTag(filterTag);
  const yaml = yamlLines.join('\n');
  if (tag === '' || !normalizeTag(yaml).includes(tag)) return 'absent';

  const isJson = bodyStart > 0 && yaml.startsWith('{');
  if (isJson && includesTag(loadTags(yaml), tag)) return 'present';

  const entry = findTagsEntry(yamlLines);
  if (entry === '') return 'absent';
  const tags = bodyStart > 0 ? loadTags(entry) : [];
  if (includesTag(tags, tag)) return 'present';

  // The entry names the tag, but YAML dropped it: a syntax error, or an unquoted `#`.
  const tokens = entry.replace(YAML_COMMENT, '').split(YAML_TOKEN_SEPARATOR).slice(1);
  const isWordOfOtherTag = tags.some(
    value => typeof value === 'string' && includesTag(value.split(' '), tag),
  );
  return includesTag(tokens, tag) && !isWordOfOtherTag ? 'malformed' : 'absent';
}
