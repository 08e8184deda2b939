import NetInfo from '@react-native-community/netinfo';
import { getModel, getVersion } from 'react-native-device-info';
import type { Device } from '../system';

export function createDevice(): Device {
  // By default NetInfo polls a Google server, and the app contacts only its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online: the request itself then decides.
    isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
    getModel,
    getAppVersion: getVersion,
  };
}
