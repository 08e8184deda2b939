import type { Device } from '../../src/services/system';

export interface FakeDevice extends Device {
  setOnline(isOnline: boolean): void;
}

export function createFakeDevice(): FakeDevice {
  let isOnline = true;

  return {
    isOnline: () => Promise.resolve(isOnline),
    getModel: () => 'iPhone 16',
    getAppVersion: () => '1.0.0',
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
    },
  };
}
