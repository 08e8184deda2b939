import { requireNativeModule } from 'expo';
import type { CaptureQueue } from '../captureQueue';
import { toUnsubscribe, type NativeEventSource } from './nativeEvents';

type CaptureModule = Omit<CaptureQueue, 'subscribe'> &
  NativeEventSource<'onCaptureEntryAdded', unknown>;

export function createCaptureQueue(): CaptureQueue {
  const native = requireNativeModule<CaptureModule>('TickjotCapture');
  return {
    listEntries: () => native.listEntries(),
    addEntry: url => native.addEntry(url),
    removeEntry: id => native.removeEntry(id),
    subscribe: listener =>
      toUnsubscribe(native.addListener('onCaptureEntryAdded', () => listener())),
  };
}
