import { selectCaptureTargetFileId, targetChosen } from '../../capture/captureDraftSlice';
import { INBOX_FILE_ID } from '../../capture/selectTargetFileId';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FilePicker } from '../filePicker/FilePicker';
import { PillButton } from '../Pill';
import { SheetHeader } from '../SheetHeader';

/** Replaces the sheet's content while the user chooses the file for the drafts. */
export function TargetPicker({ onDone }: { onDone: () => void }) {
  const dispatch = useAppDispatch();
  const targetFileId = useAppSelector(selectCaptureTargetFileId);

  function chooseTarget(fileId: string | null) {
    dispatch(targetChosen(fileId));
    onDone();
  }

  return (
    <>
      <SheetHeader
        title="Add to…"
        accessory={
          <PillButton
            icon="chevronLeft"
            label="Back"
            hint="Returns to your new tasks"
            onPress={onDone}
          />
        }
      />
      <FilePicker
        selectedFileId={targetFileId === INBOX_FILE_ID ? null : targetFileId}
        excludedFileId={INBOX_FILE_ID}
        leadingChoice={{
          title: 'Inbox',
          subtitle: 'Sort it out later',
          icon: 'inbox',
          onSelect: () => chooseTarget(null),
        }}
        onSelect={chooseTarget}
      />
    </>
  );
}
