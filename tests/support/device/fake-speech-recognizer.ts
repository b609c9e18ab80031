import type { SpeechFailure, SpeechListener } from '@application/ports/speech-recognizer';

export function createFakeSpeechRecognizer() {
  let activeListener: SpeechListener | null = null;
  return {
    requestAccess: jest.fn(async (): Promise<SpeechFailure | null> => null),
    start(listener: SpeechListener) {
      activeListener = listener;
      return {
        stop: jest.fn(),
        release() {
          activeListener = null;
        },
      };
    },
    isListening: () => activeListener !== null,
    emitInterimResult: (transcript: string) => activeListener?.onResult(transcript, false),
    emitFinalResult: (transcript: string) => activeListener?.onResult(transcript, true),
    emitEnd(failure: SpeechFailure | null = null) {
      const listener = activeListener;
      activeListener = null;
      listener?.onEnd(failure);
    },
  };
}
