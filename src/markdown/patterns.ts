/*
 * Every pattern runs in linear time: it is anchored, or its repetitions are bounded or stop at the
 * character that could start the next match. A line may still end in the `\r` of a CRLF.
 */

const LIST_MARKER = String.raw`(?:[-*+]|\d{1,9}[.)])`;
const WORD = String.raw`\w[\w/-]*`;
const DATE = String.raw`(\d{4}-\d{2}-\d{2})`;
const DATE_END = String.raw`(?![\w/-]|[.:]\w)`;
const EMOJI_GAP = String.raw`\uFE0F?[ \u00A0]*`;

// Lines

/** Matches from the start of a task line to the first character of its body. */
export const TASK_PREFIX = new RegExp(
  String.raw`^[\s>]*${LIST_MARKER}[ \t\u00A0]+\[[ \u00A0xX/]\][ \t\u00A0]\s*(?=\S)`,
);
export const LIST_ITEM = new RegExp(String.raw`^[ \t>]*${LIST_MARKER}(?:[ \t]+|\r?$)`);
/** Spaces that Markdown reads as text: no-break, em, ideographic and the like. */
export const TYPOGRAPHIC_INDENT = /^[\u00A0\u2000-\u200A\u3000]/;
export const QUOTE_MARKER = /\s*> ?/y;
export const BLANK_LINE = /^[\s>]*$/;
export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
export const ATX_HEADING = /^ {0,3}(#{1,6})(?:[ \t]|\r?$)/;
export const ATX_CLOSING_SEQUENCE = /(?:^|[ \t])#+$/;
export const SETEXT_UNDERLINE = /^ {0,3}(?:=+|-{2,})\s*$/;
export const NON_PARAGRAPH_START = /^(?: {4}|\s*(?:$|[>|<#]|%%|[-*_=]{3}))/;
export const KANBAN_LANE_END = /^(?:\*\*\*\s*$|%% kanban:settings)/;

// Excluded ranges

export const RANGE_MARKERS = ['```', '~~~', '<!--', '%%'];
/** Captures the container prefix and the marker. */
export const RANGE_OPENER = new RegExp(
  String.raw`^([ \t>]*(?:${LIST_MARKER}[ \t]+){0,8})(\x60{3,}(?=[^\x60]*$)|~{3,}|<!--)`,
);
export const FENCE_CLOSER = /^(?:`{3,}|~{3,})$/;
export const COMMENT_OPENER = /%%|<!--/g;

// Frontmatter

export const FRONTMATTER_OPENER = /^---\s*$/;
export const FRONTMATTER_CLOSER = /^(?:---|\.\.\.)\s*$/;
export const TAGS_KEY = /^ *["']?tags["']?[ \t]*:/i;
/** A `tags` entry of plain words: as a flow list, a string or a block list. */
export const PLAIN_TAGS_ENTRY = new RegExp(
  String.raw`^tags:(?: +\[${WORD}(?:, *${WORD}){0,50}\]| +${WORD}(?:,? ${WORD}){0,50}|(?:\r?\n *- ${WORD}){1,50})\s*$`,
);
export const KANBAN_KEY = /^["']?kanban-plugin["']?[ \t]*:/;
export const YAML_KEY = /^[^\s#,\]-][^:]*:/;
export const YAML_COMMENT = /#[ \t][^\n]*/g;
export const TAG_SEPARATOR = /[\s,]+/;
export const YAML_TOKEN_SEPARATOR = /[\s,;:[\]{}"'“”‘’]+/;

// Task fields

export const FLAG_TAG =
  /#(?:agent-working|needs-input|ready-for-review|failed|important)(?![\p{L}\p{N}\p{M}_/-])/giu;
export const DUE_DATE = new RegExp(
  String.raw`(?:(?:📅|📆|🗓)${EMOJI_GAP}|due:)${DATE}${DATE_END}|\[due:: *${DATE} *\]`,
  'g',
);
export const BLOCK_ID = /^\^[A-Za-z0-9-]+$/;
export const ISO_DATE = new RegExp(`^${DATE}$`);
export const WHITESPACE = /\s/;

// Repeating tasks

export const REPEAT_FIELD = /🔁\uFE0F?([\p{L}\p{N}, !\u00A0]*)/u;
export const INTERVAL_RULE = /^every (?:([1-9]\d{0,2}) )?(day|week|month|year)s?$/;
export const WEEKDAYS_RULE = /^every week on (.+)$/;
export const SCHEDULED_DATE = new RegExp(`(?:⏳|⌛)${EMOJI_GAP}${DATE}${DATE_END}`, 'g');
export const START_DATE = new RegExp(`🛫${EMOJI_GAP}${DATE}${DATE_END}`, 'g');
export const COMPLETION_DATE = new RegExp(` ?✅${EMOJI_GAP}${DATE}`, 'g');

// Inline syntax

export const BACKTICK_RUN = /`+/g;
export const WIKI_LINK = /(!?)\[\[([^[\]\n]+)\]\]/g;
/** Captures an image's label, if any, and the destination as written. */
export const LINK_DESTINATION =
  /(!\[(?:[^[\]]|\[[^[\]]*\]){0,500})?\]\( ?(<[^<>]*>|(?:[^\s()]|\([^\s()]*\)){1,2000})(?= ?\)| ["'(])/g;
/** Captures the tag up to its `src` or `href` value, and that value. */
export const HTML_DESTINATION = /(<[a-z]+\s(?:[^<>]{0,500}\s)?(?:src|href)=["'])([^"'<>]+)/gi;
/** Templater's `<% %>` and the `{{ }}` of other template tools. */
export const TEMPLATE_EXPRESSION = /<%|\{\{/;
/** Only a destination with a file extension: `[Ann]: agreed` is more likely prose. */
export const LINK_DEFINITION =
  /^([ \t>]*\[[^[\]^]+\]:[ \t]*)(<[^<>]*>|\S+\.\w{2,4})(?=\s*$|[ \t]+["'(])/g;
export const WEB_URL = /https?:\/\/[^\s<>"`\]\0]+/gi;
export const WEB_SCHEME = /^https?:\/\//i;
export const URL_SCHEME = /^(?:[a-z][a-z0-9+.-]*:|\/\/)/i;
export const IMAGE_EXTENSION = /\.(?:png|jpe?g|gif|webp|heic|heif|avif|bmp|tiff?|svg)$/i;
export const BACKSLASH_ESCAPE = /\\([!-/:-@[-`{-~])/g;
export const PERCENT_SEQUENCE = /(?:%[0-9a-f]{2}){1,500}/gi;
export const UNSAFE_PATH_CHARACTER = /[ %()<>#?]/g;
export const WHITESPACE_RUN = /[ \n]{2,}/g;
export const INLINE_SYNTAX = /[\\`*_~[<&]|%%|:\/\//;
