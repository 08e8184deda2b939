import { captureTasks } from '../../capture/captureTasks';
import { getTaskDrafts } from '../../dictation/draftInput';
import { selectListDraft, submitListDraft } from '../../fileList/listDraftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Notice } from '../Notice';

/** Shows the text of the "+" row while the file is unavailable, and offers to add it elsewhere. */
export function UnsentDraftNotice({ fileId }: { fileId: string }) {
  const dispatch = useAppDispatch();
  const input = useAppSelector(state => selectListDraft(state, fileId));
  const drafts = input ? getTaskDrafts(input) : [];
  if (!input || drafts.length === 0) return null;
  const addToInbox = () =>
    void dispatch(submitListDraft(fileId, captureTasks(drafts, { targetFileId: null })));
  return (
    <Notice
      tone="accent"
      icon="inbox"
      title="What you typed is kept"
      message={input.text}
      action={{ label: 'Add it to Inbox', hint: 'Writes it to Inbox instead', onPress: addToInbox }}
    />
  );
}
