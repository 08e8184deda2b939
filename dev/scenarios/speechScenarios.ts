import type { PreviewServices } from '../browser/previewServices';
import {
  createFakeSpeechRecognizer,
  previewSpeechScript,
  type FakeSpeechOptions,
} from '../fakes/speech';

function replaceSpeech(options: FakeSpeechOptions) {
  return (services: PreviewServices) => {
    services.speech = createFakeSpeechRecognizer(options);
  };
}

const firstUtteranceEndIndex = previewSpeechScript.findIndex(step => 'isUtteranceEnd' in step);

export const speechScenarios = {
  'speech-first-use': replaceSpeech({
    permission: { status: 'undetermined' },
    script: previewSpeechScript,
  }),
  'speech-disabled': replaceSpeech({ script: [{ delayMs: 0, errorCode: 'dictationDisabled' }] }),
  'speech-language': replaceSpeech({ script: [{ delayMs: 0, errorCode: 'languageUnavailable' }] }),
  'speech-silent': replaceSpeech({ script: [] }),
  'speech-interrupted': replaceSpeech({
    script: [
      ...previewSpeechScript.slice(0, firstUtteranceEndIndex),
      { delayMs: 0, errorCode: 'interrupted' },
    ],
  }),
};
