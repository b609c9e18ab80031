export type SpeechFailure = 'permission_denied' | 'unavailable' | 'network' | 'interrupted';

export interface SpeechListener {
  /** `transcript` is the current utterance. After a final result, the next result starts a new utterance. */
  onResult(transcript: string, isFinal: boolean): void;
  /** Called when the recogniser ends, which some do at every pause. Silence is not a failure. */
  onEnd(failure: SpeechFailure | null): void;
}

export interface SpeechRecognition {
  /** Closes the microphone. The last results and `onEnd` follow. */
  stop(): void;
  /** Aborts if recognition has not ended, and frees the audio session. The listener is not called again. */
  release(): void;
}

export interface SpeechRecognizer {
  /** Requests the microphone and speech permissions. Resolves with null when recognition can start. */
  requestAccess(): Promise<SpeechFailure | null>;
  start(listener: SpeechListener): SpeechRecognition;
}
