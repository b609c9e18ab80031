import type { SpeechFailure, SpeechRecognizer } from '@application/ports/speech-recognizer';
import { applySpeechResult, EMPTY_TRANSCRIPT, formatTranscript } from '@domain/speech/transcript';

export const FINAL_RESULT_TIMEOUT_MS = 1500;

interface DictationListener {
  onChange(text: string): void;
  /** Called once, with all recognised text, interim results included. `failure` is null after `stop`. */
  onEnd(text: string, failure: SpeechFailure | null): void;
}

export interface Dictation {
  /** Closes the microphone. Transcription lags speech, so the end follows within FINAL_RESULT_TIMEOUT_MS. */
  stop(): void;
  /** Ends at once, without calling the listener. */
  cancel(): void;
}

/** Listens until it is stopped, restarting `recognizer` whenever it ends at a pause. */
export function startDictation(recognizer: SpeechRecognizer, listener: DictationListener): Dictation {
  let transcript = EMPTY_TRANSCRIPT;
  let stopTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let recognition = recognizer.start({ onResult: handleResult, onEnd: handleEnd });

  function handleResult(text: string, isFinal: boolean): void {
    transcript = applySpeechResult(transcript, text, isFinal);
    listener.onChange(formatTranscript(transcript));
  }

  function handleEnd(failure: SpeechFailure | null): void {
    handleResult(transcript.interimUtterance, true);
    if (stopTimeoutId !== undefined) endDictation(null);
    else if (failure !== null) endDictation(failure);
    else recognition = recognizer.start({ onResult: handleResult, onEnd: handleEnd });
  }

  function endDictation(failure: SpeechFailure | null): void {
    cancelDictation();
    listener.onEnd(formatTranscript(transcript), failure);
  }

  function cancelDictation(): void {
    clearTimeout(stopTimeoutId);
    recognition.release();
  }

  function stopDictation(): void {
    stopTimeoutId ??= setTimeout(() => endDictation(null), FINAL_RESULT_TIMEOUT_MS);
    recognition.stop();
  }

  return { stop: stopDictation, cancel: cancelDictation };
}
