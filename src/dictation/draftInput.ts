import type { TaskDraft } from '../markdown/types';
import { splitIntoSegments, type InputKind } from './commands';
import {
  formatSource,
  parseDraft,
  toTaskDraft,
  type DraftOptions,
  type ParsedDraft,
} from './parseDraft';

/** A date or flag phrase whose chip was removed from one segment. */
export interface LiteralPhrase {
  segmentIndex: number;
  phrase: string;
}

/** The content of one field for new tasks: the words as entered, and how to read them. */
export interface DraftInput {
  text: string;
  inputKind: InputKind;
  /** The `YYYY-MM-DD` date of entry, so that a saved "tomorrow" keeps its meaning. */
  entryDate: string;
  literalPhrases: LiteralPhrase[];
}

export interface DraftPreview extends ParsedDraft {
  segmentIndex: number;
  /** The draft's words as entered, and their index in the input's text. */
  source: string;
  sourceStart: number;
}

export function createDraftInput(entryDate: string): DraftInput {
  return { text: '', inputKind: 'typed', entryDate, literalPhrases: [] };
}

function getLiteralPhrases(input: DraftInput, segmentIndex: number): string[] {
  return input.literalPhrases
    .filter(literal => literal.segmentIndex === segmentIndex)
    .map(literal => literal.phrase);
}

function getDraftOptions(input: DraftInput, segmentIndex: number): DraftOptions {
  const literalPhrases = getLiteralPhrases(input, segmentIndex);
  return { currentDate: input.entryDate, inputKind: input.inputKind, literalPhrases };
}

/** One preview for each task in the input, in order. */
export function previewDrafts(input: DraftInput): DraftPreview[] {
  return splitIntoSegments(input.text, input.inputKind)
    .map((segment, segmentIndex) => ({
      ...parseDraft(segment.text, getDraftOptions(input, segmentIndex)),
      segmentIndex,
      source: segment.text,
      sourceStart: segment.start,
    }))
    .filter(preview => preview.text !== '');
}

export function getTaskDrafts(input: DraftInput): TaskDraft[] {
  return previewDrafts(input).map(toTaskDraft);
}

/** Returns `input` with new text. An emptied field starts afresh. */
export function changeInputText(input: DraftInput, text: string, entryDate: string): DraftInput {
  return text === '' ? createDraftInput(entryDate) : { ...input, text, entryDate };
}

export function addLiteralPhrase(input: DraftInput, literal: LiteralPhrase): DraftInput {
  return { ...input, literalPhrases: [...input.literalPhrases, literal] };
}

/** One input for each task, so that each can be edited on its own. */
export function splitInput(input: DraftInput): DraftInput[] {
  return previewDrafts(input).map(({ source, segmentIndex }) => ({
    ...input,
    text: formatSource(source, input.inputKind),
    literalPhrases: getLiteralPhrases(input, segmentIndex).map(phrase => ({
      segmentIndex: 0,
      phrase,
    })),
  }));
}

/** Whether no command has ended the draft, so that the next words will extend it. */
export function isDraftOpen(input: DraftInput, preview: DraftPreview): boolean {
  return preview.sourceStart + preview.source.length === input.text.length;
}

/** The length of the start of `preview.text` that comes from before `provisionalStart`. */
export function getSettledLength(
  input: DraftInput,
  preview: DraftPreview,
  provisionalStart: number,
): number {
  if (provisionalStart >= input.text.length) return preview.text.length;
  const settledSource = input.text.slice(preview.sourceStart, Math.max(0, provisionalStart));
  const { text } = parseDraft(settledSource, getDraftOptions(input, preview.segmentIndex));
  let length = 0;
  while (length < text.length && text[length] === preview.text[length]) length += 1;
  return length;
}
