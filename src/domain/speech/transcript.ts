export interface Transcript {
  finalUtterances: readonly string[];
  /** The recogniser's provisional text of the current utterance. */
  interimUtterance: string;
}

export const EMPTY_TRANSCRIPT: Transcript = { finalUtterances: [], interimUtterance: '' };

/** Applies one recognition result. An empty final result keeps the interim text. */
export function applySpeechResult(transcript: Transcript, text: string, isFinal: boolean): Transcript {
  const { finalUtterances, interimUtterance } = transcript;
  const utterance = text.trim() || interimUtterance;
  if (!isFinal) return { finalUtterances, interimUtterance: utterance };

  // Some recognisers send the last final result again when they stop.
  const isDuplicate = interimUtterance === '' && utterance === finalUtterances.at(-1);
  if (utterance === '' || isDuplicate) return transcript;
  return { finalUtterances: [...finalUtterances, utterance], interimUtterance: '' };
}

/** Joins with spaces, because a speaker can pause inside an item ("two ... eggs"). The parser finds the boundaries. */
export function formatTranscript({ finalUtterances, interimUtterance }: Transcript): string {
  return [...finalUtterances, interimUtterance].join(' ').trim();
}
