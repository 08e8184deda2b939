import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  composerChanged,
  composerSubmitted,
  saveCaptureDrafts,
} from '../capture/captureDraftSlice';
import { CaptureFooter } from '../components/capture/CaptureFooter';
import { CaptureTips } from '../components/capture/CaptureTips';
import { DiscardDraftsButton } from '../components/capture/DiscardDraftsButton';
import { DraftList } from '../components/capture/DraftList';
import { TargetChip } from '../components/capture/TargetChip';
import { TargetPicker } from '../components/capture/TargetPicker';
import { STATUS_LABELS } from '../components/dictation/statusLabels';
import { SheetHeader } from '../components/SheetHeader';
import { getSpeechKind } from '../dictation/commands';
import { useRecorder } from '../dictation/DictationProvider';
import { useDraftField } from '../dictation/useDraftField';
import type { ScreenProps } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsLargeText } from '../theme';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>) {
  const dispatch = useAppDispatch();
  const { speech } = useServices();
  const isLargeText = useIsLargeText();
  const draftCount = useAppSelector(state => state.captureDraft.drafts.length);
  const composer = useAppSelector(state => state.captureDraft.composer);
  const field = useDraftField(composer, input => dispatch(composerChanged(input)));
  const { dictation } = field;
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);

  const taskCount = draftCount + field.previews.length;
  const hasVoiceCommands =
    dictation.isAvailable && getSpeechKind(speech.getLocale()) === 'englishSpeech';

  // The late final result of a sheet that was just closed would repeat its drafts in this one.
  const recorder = useRecorder();
  useLayoutEffect(() => recorder.abortLatestRecording(), [recorder]);

  // A finished recording and pasted lines become drafts, which can be edited one by one.
  const isComposerFinished =
    !dictation.isActive && (composer.inputKind !== 'typed' || composer.text.includes('\n'));
  useLayoutEffect(() => {
    if (isComposerFinished) dispatch(composerSubmitted());
  }, [dispatch, isComposerFinished]);

  async function saveDrafts() {
    await dictation.stop();
    const isSaved = await dispatch(saveCaptureDrafts());
    // The failure's toast would cover the row above the keyboard. An earlier dismissal would
    // accept a pending autocorrection, which puts the saved text back into the composer.
    if (!isSaved) Keyboard.dismiss();
    else if (navigation.isFocused()) navigation.goBack();
  }

  function submitComposer() {
    if (field.previews.length > 0) dispatch(composerSubmitted());
    else void saveDrafts();
  }

  function openTargetPicker() {
    void dictation.stop();
    setIsChoosingTarget(true);
  }

  if (isChoosingTarget) return <TargetPicker onDone={() => setIsChoosingTarget(false)} />;

  const idleTitle = taskCount > 1 ? 'New tasks' : 'New task';
  const targetChip = <TargetChip isOnOwnLine={isLargeText} onPress={openTargetPicker} />;
  return (
    <>
      <SheetHeader
        title={dictation.status === 'idle' ? idleTitle : STATUS_LABELS[dictation.status]}
        accessory={!isLargeText && targetChip}
      />
      {isLargeText && targetChip}
      <DraftList field={field} onSubmit={submitComposer}>
        {draftCount === 0 && !dictation.isActive && dictation.noticeCode === null && (
          <CaptureTips hasVoiceCommands={hasVoiceCommands} />
        )}
        {draftCount > 1 && !dictation.isActive && <DiscardDraftsButton />}
      </DraftList>
      <CaptureFooter
        dictation={dictation}
        hasVoiceCommands={hasVoiceCommands}
        taskCount={taskCount}
        onSave={() => void saveDrafts()}
      />
    </>
  );
}
