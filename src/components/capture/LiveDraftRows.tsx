import { getSettledLength, isDraftOpen, type DraftInput } from '../../dictation/draftInput';
import type { DraftField } from '../../dictation/useDraftField';
import { AppText } from '../AppText';
import { DraftPreviews } from '../dictation/DraftPreviews';
import { DraftRowLayout, draftRowStyles } from './DraftRowLayout';

interface LiveDraftRowsProps {
  input: DraftInput;
  field: DraftField;
}

/** The tasks of the running recording. The last one shows its provisional words in grey. */
export function LiveDraftRows({
  input,
  field: { previews, keepPhrase, dictation },
}: LiveDraftRowsProps) {
  const openPreview = previews.find(preview => isDraftOpen(input, preview));
  const provisionalStart = dictation.provisionalStart ?? input.text.length;
  return (
    <>
      {previews.map(preview => {
        const isOpen = preview === openPreview;
        const settledLength = isOpen
          ? getSettledLength(input, preview, provisionalStart)
          : preview.text.length;
        return (
          <DraftRowLayout key={preview.segmentIndex}>
            <AppText style={draftRowStyles.text}>
              {preview.text.slice(0, settledLength)}
              {isOpen && <AppText color="textMuted">{preview.text.slice(settledLength)}</AppText>}
              {isOpen && <Caret />}
            </AppText>
            <DraftPreviews
              field={{ previews: [preview], keepPhrase }}
              style={draftRowStyles.details}
            />
          </DraftRowLayout>
        );
      })}
      {!openPreview && (
        <DraftRowLayout>
          <AppText color="textMuted" style={draftRowStyles.text}>
            <Caret />
            {dictation.status === 'listening' && ' Say what’s on your mind'}
          </AppText>
        </DraftRowLayout>
      )}
    </>
  );
}

function Caret() {
  return (
    <AppText aria-hidden color="accent">
      |
    </AppText>
  );
}
