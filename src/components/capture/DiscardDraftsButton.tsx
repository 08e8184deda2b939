import { draftsDiscarded } from '../../capture/captureDraftSlice';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { TextButton } from '../TextButton';

/** Closing the sheet keeps its drafts, so this is the way to start over. */
export function DiscardDraftsButton() {
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();

  async function discardDrafts() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard these tasks?',
      message: 'They haven’t been added to a list.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(draftsDiscarded());
  }

  return (
    <TextButton
      label="Discard all"
      hint="Removes every task in this sheet"
      color="textMuted"
      onPress={() => void discardDrafts()}
    />
  );
}
