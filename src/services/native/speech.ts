import { requireNativeModule } from 'expo';
import type { SpeechEvent, SpeechRecognizer } from '../speech';
import { toUnsubscribe, type NativeEventSource } from './nativeEvents';

interface SpeechModule
  extends
    Omit<SpeechRecognizer, 'startRecording' | 'subscribe'>,
    NativeEventSource<'onSpeechEvent', SpeechEvent> {
  startRecording(recordingId: number, contextualStrings: string[]): Promise<void>;
}

export function createSpeechRecognizer(): SpeechRecognizer {
  const native = requireNativeModule<SpeechModule>('TickjotSpeech');
  return {
    getPermission: () => native.getPermission(),
    requestPermission: () => native.requestPermission(),
    getLocale: () => native.getLocale(),
    startRecording: ({ recordingId, contextualStrings }) =>
      native.startRecording(recordingId, contextualStrings),
    stopRecording: recordingId => native.stopRecording(recordingId),
    cancelRecording: recordingId => native.cancelRecording(recordingId),
    subscribe: listener => toUnsubscribe(native.addListener('onSpeechEvent', listener)),
  };
}
