import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

/** Returns a function that opens an `InlineSpan.url` or an entry of `Task.links` in the browser. */
export function useOpenLink() {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  return function openLink(url: string) {
    links.openUrl(url).catch(() => {
      dispatch(toastShown({ message: 'That link couldn’t be opened.', kind: 'error' }));
    });
  };
}
