import type { PartialRoute, Route } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { navigationRef } from './navigationRef';
import { parseTaskUrl } from './taskLinks';
import type { RootStackParamList, TabParamList } from './types';

/** The URL that the widget opens when the tap is not on a task. */
const TASKS_TAB_URL = /^tickjot:\/\/tasks\/?$/i;

/**
 * Replaces the whole stack in one action, so that a screen with unsaved text can hold it back with
 * `usePreventRemove` and dispatch it after asking.
 */
function resetStack(tabName: keyof TabParamList, pushedRoutes: PartialRoute<Route<string>>[]) {
  const firstRoute = navigationRef.isReady() ? navigationRef.getRootState()?.routes[0] : undefined;
  // On Welcome there is no directory for the link to refer to.
  if (firstRoute?.name !== 'Tabs') return;
  // The same key keeps the tabs mounted, with their scroll offsets and expanded directories.
  const tabsRoute = { ...firstRoute, params: { screen: tabName } } as PartialRoute<Route<string>>;
  navigationRef.resetRoot({ index: pushedRoutes.length, routes: [tabsRoute, ...pushedRoutes] });
}

function navigateToUrl(url: string | null) {
  if (url === null) return;
  const link = parseTaskUrl(url);
  if (link) {
    const params: RootStackParamList['FileList'] = {
      fileId: link.fileId,
      highlightTaskId: link.taskId ?? undefined,
    };
    resetStack('Lists', [{ name: 'FileList', params }]);
  } else if (TASKS_TAB_URL.test(url)) {
    resetStack('Tasks', []);
  }
}

/** Opens the screen of a widget or calendar link. Call it in an ancestor of the navigation container. */
export function useLinkNavigation(): void {
  const { links } = useServices();
  useEffect(() => {
    void links.getInitialUrl().then(navigateToUrl, () => undefined);
    return links.subscribe(navigateToUrl);
  }, [links]);
}
