import { AppState } from 'react-native';
import type { AppLifecycle } from '../system';
import { toUnsubscribe } from './nativeEvents';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    let lastState = AppState.currentState === 'background' ? 'background' : 'foreground';

    // A permission prompt or Control Center makes the app `inactive` without leaving the
    // foreground, so neither that state nor the return from it is reported.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active' && appState !== 'background') return;
      const state = appState === 'active' ? 'foreground' : 'background';
      if (state === lastState) return;
      lastState = state;
      listener(state);
    });
    return toUnsubscribe(subscription);
  },
};
