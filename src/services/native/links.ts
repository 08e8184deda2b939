import { Linking } from 'react-native';
import type { Links } from '../system';
import { toUnsubscribe } from './nativeEvents';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe: listener => toUnsubscribe(Linking.addEventListener('url', ({ url }) => listener(url))),
};
