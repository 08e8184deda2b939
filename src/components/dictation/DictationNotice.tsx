import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { SpeechErrorCode } from '../../services/speech';
import { Notice } from '../Notice';

const NOTICES: Record<SpeechErrorCode, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Tickjot can’t use the microphone',
    message:
      'You can still type. To dictate, allow Microphone and Speech Recognition in iPhone Settings.',
  },
  dictationDisabled: {
    title: 'Dictation is off on this iPhone',
    message:
      'Turn on Enable Dictation in iPhone Settings › General › Keyboard, then tap the mic again.',
  },
  languageUnavailable: {
    title: 'Your language isn’t available offline',
    message:
      'Add it under Dictation in iPhone Settings › General › Keyboard, or type for now. Tickjot never sends your voice away.',
  },
  noSpeech: {
    title: 'Didn’t hear anything',
    message: 'Tap the mic when you’re ready, or type instead.',
  },
  interrupted: {
    title: 'Dictation was interrupted',
    message: 'Everything heard so far is kept. Tap the mic to carry on.',
  },
  audioInputUnavailable: {
    title: 'The microphone isn’t available',
    message: 'A call or another app may be using it. Tap the mic when it’s free.',
  },
  recognizerBusy: {
    title: 'Dictation is still busy',
    message: 'Give it a moment, then tap the mic again.',
  },
  recognitionFailed: {
    title: 'Dictation stopped early',
    message: 'Everything heard so far is kept. Tap the mic to try again.',
  },
};

interface DictationNoticeProps {
  code: SpeechErrorCode;
  style?: StyleProp<ViewStyle>;
}

export function DictationNotice({ code, style }: DictationNoticeProps) {
  const { links } = useServices();
  // iOS can open only the app's own page of Settings, which holds the two permissions.
  const settingsAction = {
    label: 'Open iPhone Settings',
    hint: 'Opens Tickjot’s permissions',
    onPress: () => void links.openSystemSettings(),
  };
  return (
    <Notice
      {...NOTICES[code]}
      icon={code === 'noSpeech' ? 'mic' : 'micOff'}
      tone={code === 'noSpeech' ? 'accent' : 'amber'}
      action={code === 'permissionDenied' ? settingsAction : undefined}
      style={style}
    />
  );
}
