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
  /** 'silent': the last attempt recognised nothing. */
  status: 'requesting_access' | 'ready' | 'listening' | 'silent';
  transcript: string;
  start: () => void;
  stop: () => void;
}

/** Requests access on mount, so that the system prompt never interrupts a press. */
export function useDictation({ onFinish, onFailure }: DictationCallbacks): DictationControls {
  const { speechRecognizer } = useSession().dependencies;
  const [status, setStatus] = useState<DictationControls['status']>('requesting_access');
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
      dictationRef.current?.stop();
    };
  }, [speechRecognizer]);

  function start(): void {
    dictationRef.current ??= startDictation(speechRecognizer, { onChange: setTranscript, onFailure });
    setStatus('listening');
  }

  function stop(): void {
    const text = dictationRef.current?.stop() ?? '';
    dictationRef.current = null;
    if (text === '') setStatus('silent');
    else onFinish(text);
  }

  return { status, transcript, start, stop };
}
