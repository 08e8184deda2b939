import { TASK_FLAGS, type TaskFlag } from '../markdown/types';
import { endsClause, findPhrases, followsDeterminer, type Extraction } from './phrases';

/** Each flag's name, with the variants that the recognizer writes for it. */
const FLAG_NAME_PATTERNS: Record<(typeof TASK_FLAGS)[number], string> = {
  agentWorking: "agent(?:['’]?s| is)? working",
  needsInput: 'needs? input',
  readyForReview: 'ready (?:for|to) review',
  failed: 'failed',
  important: 'important',
};

const FLAG_PHRASE = new RegExp(
  '\\b(?:and )?(?:flag(?:ged)?[,:]?(?: it| this| that)?(?: as)?|mark (?:it|this|that)(?: as)?|mark as) ' +
    `(?:${TASK_FLAGS.map(flag => `(?<${flag}>${FLAG_NAME_PATTERNS[flag]})`).join('|')})`,
  'gi',
);
const PROSE_LEADER = /\b(?:to|feature|red|compiler|how|why)\s+$/i;
/** A command that is still being spoken, or a time of day that a date phrase left behind. */
const COMMAND_CONTINUATION = /^\s+(?:next$|please\b|tonight\b|at \d)/i;

/** Finds the first flag command. It ends its clause: "flag important emails" is a task. */
export function findFlag(
  text: string,
  literalPhrases: readonly string[],
): Extraction<TaskFlag> | null {
  for (const candidate of findPhrases(text, FLAG_PHRASE)) {
    const { match, start, end, before, after } = candidate;
    const value = TASK_FLAGS.find(flag => match.groups?.[flag] !== undefined);
    const phrase = match[0].toLowerCase();
    const isCommand =
      (endsClause(candidate) || COMMAND_CONTINUATION.test(after)) &&
      !followsDeterminer(candidate) &&
      !PROSE_LEADER.test(before);
    if (value && isCommand && !literalPhrases.includes(phrase)) {
      return { value, phrase, start, end, replacement: '' };
    }
  }
  return null;
}
