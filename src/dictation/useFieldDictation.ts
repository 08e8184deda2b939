import { useRef, useState } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';
import { insertSpeech, removeFinalFullStop } from './spacing';
import { useDictation, type Dictation } from './useDictation';

interface Selection {
  start: number;
  end: number;
}

export type TextChangeCause = 'keyboard' | 'speech' | 'cancel';

interface FieldDictationOptions {
  value: string;
  onChangeText: (text: string, cause: TextChangeCause) => void;
  /** A title, unlike a note or a message, does not end with a full stop. */
  isTitle?: boolean;
}

export interface FieldDictation extends Dictation {
  /** Spread these on the text input. */
  inputProps: {
    value: string;
    selection: Selection | undefined;
    onChangeText: (text: string) => void;
    onSelectionChange: (event: TextInputSelectionChangeEvent) => void;
  };
  /** The index in `value` from which the recognizer may still revise the dictated words. */
  provisionalStart: number | null;
  /** Ends the recording and restores the text that the field had before it. */
  cancel: () => void;
  /** Stops any recording, and resolves to the field's text with the final words in it. */
  finish: () => Promise<string>;
}

/** Dictation into a controlled text input: the words appear live at the caret. */
export function useFieldDictation(options: FieldDictationOptions): FieldDictation {
  const { value, onChangeText, isTitle = false } = options;
  /** Null until the caret has been placed, which means the end of the text. */
  const selectionRef = useRef<Selection>(null);
  const recordingRef = useRef({ originalText: '', start: 0, end: 0, text: '' });
  const [liveRange, setLiveRange] = useState<{ provisionalStart: number; end: number } | null>(
    null,
  );

  const dictation = useDictation({
    onStart() {
      const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
      recordingRef.current = { originalText: value, start, end, text: value };
      setLiveRange(null);
    },
    onTranscript(transcript, provisionalLength) {
      const { originalText, start, end } = recordingRef.current;
      const speech = isTitle ? removeFinalFullStop(transcript) : transcript;
      const point = { before: originalText.slice(0, start), after: originalText.slice(end) };
      const { text, caretIndex } = insertSpeech(point, speech);
      recordingRef.current.text = text;
      selectionRef.current = { start: caretIndex, end: caretIndex };
      setLiveRange({ provisionalStart: caretIndex - provisionalLength, end: caretIndex });
      onChangeText(text, 'speech');
    },
  });
  const activeRange = dictation.isActive ? liveRange : null;

  return {
    ...dictation,
    provisionalStart: activeRange?.provisionalStart ?? null,
    inputProps: {
      value,
      selection: activeRange ? { start: activeRange.end, end: activeRange.end } : undefined,
      onChangeText(text) {
        // A later result would overwrite what was typed.
        dictation.abort();
        dictation.dismissNotice();
        if (value === '') selectionRef.current = null;
        recordingRef.current.text = text;
        onChangeText(text, 'keyboard');
      },
      onSelectionChange({ nativeEvent: { selection } }) {
        selectionRef.current = selection;
      },
    },
    cancel() {
      if (!dictation.isActive) return;
      const { originalText, start, end } = recordingRef.current;
      dictation.abort();
      selectionRef.current = { start, end };
      recordingRef.current.text = originalText;
      onChangeText(originalText, 'cancel');
    },
    async finish() {
      if (!dictation.isActive) return value;
      await dictation.stop();
      return recordingRef.current.text;
    },
  };
}
