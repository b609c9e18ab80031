import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognition,
  SpeechRecognizer,
} from '@application/ports/speech-recognizer';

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

/** The recogniser leaves its audio session active on iOS, which keeps other apps' audio paused. */
function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS reports an error while the audio engine is still stopping. The transcript is not affected.
  }
}

function startRecognition(languageTag: string, listener: SpeechListener): SpeechRecognition {
  let hasEnded = false;
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      listener.onResult(results[0]?.transcript ?? '', isFinal);
    }),
    // On iOS, 'end' does not follow an error in creating the recogniser.
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      const failure = translateErrorCode(error);
      if (failure !== null) reportEnd(failure);
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => reportEnd(null)),
  ];

  function removeSubscriptions(): void {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }

  function reportEnd(failure: SpeechFailure | null): void {
    hasEnded = true;
    removeSubscriptions();
    listener.onEnd(failure);
  }

  // Android 12 and earlier ignore `continuous` and end at the first pause.
  ExpoSpeechRecognitionModule.start({ lang: languageTag, interimResults: true, continuous: true });
  return {
    stop: () => ExpoSpeechRecognitionModule.stop(),
    release() {
      removeSubscriptions();
      if (!hasEnded) ExpoSpeechRecognitionModule.abort();
      deactivateAudioSession();
    },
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
