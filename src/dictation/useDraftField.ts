import { useRef } from 'react';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { moveOverflowToNote, type TaskDraft } from '../markdown';
import { useServices } from '../services/ServicesContext';
import { getSpeechKind } from './commands';
import {
  addLiteralPhrase,
  changeInputText,
  getTaskDrafts,
  previewDrafts,
  type DraftInput,
  type DraftPreview,
  type LiteralPhrase,
} from './draftInput';
import { useFieldDictation, type FieldDictation } from './useFieldDictation';

export interface DraftField {
  dictation: FieldDictation;
  /** The tasks that the field would add now. */
  previews: DraftPreview[];
  /** Removes a chip, so that its words stay in the task's text. */
  keepPhrase: (literal: LiteralPhrase) => void;
  /** Stops any recording, and resolves to the tasks to add. */
  finish: () => Promise<TaskDraft[]>;
}

/** A field for new tasks, typed or dictated, with dates, flags and commands parsed live. */
export function useDraftField(
  input: DraftInput,
  onChange: (input: DraftInput) => void,
): DraftField {
  const { speech } = useServices();
  const currentDate = useCurrentDate();
  const originalInputRef = useRef(input);

  function getDictatedInput(text: string): DraftInput {
    const inputKind = getSpeechKind(speech.getLocale());
    return { ...changeInputText(input, text, currentDate), inputKind };
  }

  const dictation = useFieldDictation({
    value: input.text,
    onChangeText(text, cause) {
      if (cause === 'keyboard') onChange(changeInputText(input, text, currentDate));
      else onChange(cause === 'speech' ? getDictatedInput(text) : originalInputRef.current);
    },
  });

  return {
    dictation: {
      ...dictation,
      start() {
        originalInputRef.current = input;
        dictation.start();
      },
    },
    previews: previewDrafts(input),
    keepPhrase: literal => onChange(addLiteralPhrase(input, literal)),
    async finish() {
      const text = await dictation.finish();
      const finalInput = text === input.text ? input : getDictatedInput(text);
      return getTaskDrafts(finalInput).map(moveOverflowToNote);
    },
  };
}
