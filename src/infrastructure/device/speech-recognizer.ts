import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import type { SpeechFailure, SpeechListener, SpeechRecognizer } from '@application/ports/speech-recognizer';

// The parser and the catalog are in English, so only the accent follows the device's region.
const ENGLISH_REGION_CODES = new Set(['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'PH', 'SG', 'US', 'ZA']);

function translateErrorCode(code: ExpoSpeechRecognitionErrorCode): SpeechFailure | null {
  switch (code) {
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'not-allowed':
      return 'permission_denied';
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    case 'network':
      return 'network';
    default:
      return 'interrupted';
  }
}

function startRecognition(languageTag: string, listener: SpeechListener): () => void {
  let failure: SpeechFailure | null = null;
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      listener.onResult(results[0]?.transcript ?? '', isFinal);
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      failure = translateErrorCode(error);
    }),
    // 'end' is always the last event, also after 'error'.
    ExpoSpeechRecognitionModule.addListener('end', () => {
      removeSubscriptions();
      listener.onEnd(failure);
    }),
  ];

  function removeSubscriptions(): void {
    subscriptions.forEach((subscription) => subscription.remove());
  }

  // Android 12 and earlier ignore `continuous` and end at the first pause.
  ExpoSpeechRecognitionModule.start({ lang: languageTag, interimResults: true, continuous: true });
  return () => {
    removeSubscriptions();
    ExpoSpeechRecognitionModule.abort();
  };
}

export function createSpeechRecognizer(regionCode: string | null): SpeechRecognizer {
  const languageTag = ENGLISH_REGION_CODES.has(regionCode ?? '') ? `en-${regionCode}` : 'en-GB';
  return {
    async requestAccess() {
      if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return 'unavailable';
      const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
      return granted ? null : 'permission_denied';
    },
    start: (listener) => startRecognition(languageTag, listener),
  };
}
