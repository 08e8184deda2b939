import {
  endsClause,
  findPhrases,
  followsDeterminer,
  startsClause,
  type PhraseMatch,
} from './phrases';

/**
 * Where a text came from. Typed text keeps its capitals and punctuation, and speech in a language
 * other than English has no commands, dates or flags.
 */
export type InputKind = 'typed' | 'englishSpeech' | 'otherSpeech';

export function getSpeechKind(locale: string): InputKind {
  return /^en\b/i.test(locale.replace('_', '-')) ? 'englishSpeech' : 'otherSpeech';
}

/** The words of one task, as a range of the text that they came from. */
export interface Segment {
  text: string;
  start: number;
}

const COMMAND = /(?<nextTask>next task(?: is(?: to)?\b)?)|scratch that/gi;
const NEXT_TASK_NOUN_FOLLOWER = /^\s+(?:for|of|with|button)\b/i;
const NEXT_TASK_NOUN_LEADER =
  /\b(?:to|for|of|about|very|(?:work|focus|start|decide|agree)\w* on)\s+$/i;
const SCRATCH_PROSE_LEADER =
  /\b(?:to|not|never|can|will|might|from|deep|big|small|long|little|new|old|nasty|(?:the|a) (?:cat|paint)|\w+n['’]t)\s+$/i;
const SCRATCH_PROSE_FOLLOWER = /^\s+(?:itch|is|was|has|keeps|appeared|won['’]t)\b/i;
const TRAILING_CONNECTIVE = /(?:^|[.,;!?]\s*|\s(?=and\b))(?:(?:and|then|okay|ok|so),?\s*){1,3}$/i;

function isNextTaskCommand(phrase: PhraseMatch, inputKind: InputKind): boolean {
  if (NEXT_TASK_NOUN_FOLLOWER.test(phrase.after)) return false;
  if (startsClause(phrase)) return inputKind !== 'typed' || phrase.start > 0;
  if (inputKind === 'typed' || followsDeterminer(phrase)) return false;
  // The recognizer capitalises the first word after a pause.
  return phrase.match[0].startsWith('N') || !NEXT_TASK_NOUN_LEADER.test(phrase.before);
}

function isScratchCommand(phrase: PhraseMatch, inputKind: InputKind, taskText: string): boolean {
  if (inputKind === 'typed') return false;
  if (startsClause(phrase) && endsClause(phrase)) return true;
  const hasWordsToDrop = /[^\s.,;:!?]/.test(taskText);
  return (
    hasWordsToDrop &&
    !followsDeterminer(phrase) &&
    !SCRATCH_PROSE_LEADER.test(phrase.before) &&
    !SCRATCH_PROSE_FOLLOWER.test(phrase.after)
  );
}

function splitLine(line: Segment, inputKind: InputKind): Segment[] {
  if (inputKind === 'otherSpeech') return [line];
  const segments: Segment[] = [];
  let taskStart = 0;

  function skipCommand({ end, after }: PhraseMatch) {
    taskStart = end + after.search(/[^\s.,;:!?…]|$/);
  }

  for (const phrase of findPhrases(line.text, COMMAND)) {
    const taskText = line.text.slice(taskStart, phrase.start);
    if (phrase.match.groups?.nextTask === undefined) {
      if (isScratchCommand(phrase, inputKind, taskText)) skipCommand(phrase);
    } else if (isNextTaskCommand(phrase, inputKind)) {
      const text = taskText.replace(TRAILING_CONNECTIVE, '').trimEnd();
      segments.push({ text, start: line.start + taskStart });
      skipCommand(phrase);
    }
  }
  return [...segments, { text: line.text.slice(taskStart), start: line.start + taskStart }];
}

/** Splits at line breaks and "next task", and applies "scratch that". A segment may be empty. */
export function splitIntoSegments(text: string, inputKind: InputKind): Segment[] {
  let lineStart = 0;
  return text.split('\n').flatMap(lineText => {
    const line = { text: lineText, start: lineStart };
    lineStart += lineText.length + 1;
    return splitLine(line, inputKind);
  });
}
