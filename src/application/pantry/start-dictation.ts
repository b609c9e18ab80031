import type { SpeechFailure, SpeechRecognizer } from '@application/ports/speech-recognizer';
import { applySpeechResult, EMPTY_TRANSCRIPT, formatTranscript } from '@domain/speech/transcript';

interface DictationListener {
  onChange(text: string): void;
  /** Dictation has stopped. `text` is what was recognised before the failure. */
  onFailure(failure: SpeechFailure, text: string): void;
}

export interface Dictation {
  /** Stops listening and returns all recognised text, interim results included. */
  stop(): string;
}

/** Listens until `stop` is called, restarting `recognizer` whenever it ends at a pause. */
export function startDictation(recognizer: SpeechRecognizer, listener: DictationListener): Dictation {
  let transcript = EMPTY_TRANSCRIPT;
  let abortRecognition = recognizer.start({ onResult: handleResult, onEnd: handleEnd });

  function handleResult(text: string, isFinal: boolean): void {
    transcript = applySpeechResult(transcript, text, isFinal);
    listener.onChange(formatTranscript(transcript));
  }

  function handleEnd(failure: SpeechFailure | null): void {
    handleResult(transcript.interimUtterance, true);
    if (failure === null) abortRecognition = recognizer.start({ onResult: handleResult, onEnd: handleEnd });
    else listener.onFailure(failure, formatTranscript(transcript));
  }

  return {
    stop(): string {
      abortRecognition();
      return formatTranscript(transcript);
    },
  };
}
