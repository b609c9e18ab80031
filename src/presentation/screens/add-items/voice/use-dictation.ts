import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { startDictation, type Dictation } from '@application/pantry/start-dictation';
import type { SpeechFailure } from '@application/ports/speech-recognizer';
import { useSession } from '@presentation/session/session-context';

export interface DictationCallbacks {
  onFinish: (text: string) => void;
  /** `text` is what was recognised before the failure. */
  onFailure: (failure: SpeechFailure, text: string) => void;
}

interface DictationControls {
  /** 'busy': waiting for access or for the last result. 'silent': the last attempt recognised nothing. */
  status: 'busy' | 'ready' | 'listening' | 'silent';
  transcript: string;
  startListening: () => void;
  stopListening: () => void;
}

/** Requests access on mount, so that the system prompt never interrupts a press. */
export function useDictation({ onFinish, onFailure }: DictationCallbacks): DictationControls {
  const { speechRecognizer } = useSession().dependencies;
  const [status, setStatus] = useState<DictationControls['status']>('busy');
  const [transcript, setTranscript] = useState('');
  const dictationRef = useRef<Dictation | null>(null);

  const handleAccess = useEffectEvent((failure: SpeechFailure | null) => {
    if (failure === null) setStatus('ready');
    else onFailure(failure, '');
  });

  useEffect(() => {
    speechRecognizer.requestAccess().then(
      (failure) => handleAccess(failure),
      () => handleAccess('unavailable'),
    );
    return () => {
      dictationRef.current?.cancel();
    };
  }, [speechRecognizer]);

  function handleEnd(text: string, failure: SpeechFailure | null): void {
    dictationRef.current = null;
    if (failure !== null) onFailure(failure, text);
    else if (text === '') setStatus('silent');
    else onFinish(text);
  }

  function startListening(): void {
    dictationRef.current ??= startDictation(speechRecognizer, { onChange: setTranscript, onEnd: handleEnd });
    setStatus('listening');
  }

  function stopListening(): void {
    if (dictationRef.current === null) return;
    setStatus('busy');
    dictationRef.current.stop();
  }

  return { status, transcript, startListening, stopListening };
}
