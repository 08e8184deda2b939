/** Character class ranges of the scripts that are written without spaces: CJK and Thai. */
export const UNSPACED_SCRIPT_RANGES =
  '\\u0e00-\\u0e7f\\u3000-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef';

const NO_SPACE_AFTER = new RegExp(`(?:[\\s([{“‘«¿¡${UNSPACED_SCRIPT_RANGES}]|(?:^|\\s)["'])$`);
const NO_SPACE_BEFORE = new RegExp(
  `^(?:[\\s.,;:!?…)\\]}”’»،؟${UNSPACED_SCRIPT_RANGES}]|["'](?:\\s|$))`,
);
const SENTENCE_END = /(?:^|[.!?…:\n])[ \t]*$/;
const SENTENCE_CONTINUATION = /^[ \t]*[\p{Ll}.,;:!?)。、]/u;
const FINAL_FULL_STOP = /[.。]$/;

/** Words that are never names. Any other capitalised word may be one, so it keeps its capital. */
const LEADING_COMMON_WORD =
  /^(?:A|About|After|An|And|At|Because|Before|But|By|Due|For|From|If|In|My|Of|On|Or|So|Some|That|The|Then|This|To|Today|Tomorrow|Tonight|When|With)(?=[\s,.]|$)/;

/** The text on both sides of the caret. */
export interface InsertionPoint {
  before: string;
  after: string;
}

function getSeparator(left: string, right: string): string {
  if (left === '' || right === '') return '';
  return NO_SPACE_AFTER.test(left.slice(-2)) || NO_SPACE_BEFORE.test(right) ? '' : ' ';
}

/** Appends `speech`, whose first word the recognizer capitalises even in mid-sentence. */
export function appendSpeech(text: string, speech: string): string {
  const continuation = SENTENCE_END.test(text)
    ? speech
    : speech.replace(LEADING_COMMON_WORD, word => word.toLowerCase());
  return text + getSeparator(text, continuation) + continuation;
}

export function removeFinalFullStop(text: string): string {
  return text.replace(FINAL_FULL_STOP, '');
}

/** Returns the text with `speech` at the insertion point, and the index at which `speech` ends. */
export function insertSpeech({ before, after }: InsertionPoint, speech: string) {
  const head = appendSpeech(
    before,
    SENTENCE_CONTINUATION.test(after) ? removeFinalFullStop(speech) : speech,
  );
  return { text: head + getSeparator(head, after) + after, caretIndex: head.length };
}
