import { createFakeSpeechRecognizer } from '@tests/support/device/fake-speech-recognizer';
import { FINAL_RESULT_TIMEOUT_MS, startDictation } from '../start-dictation';

jest.useFakeTimers();

function createDictation() {
  const recognizer = createFakeSpeechRecognizer();
  const listener = { onChange: jest.fn(), onEnd: jest.fn() };
  return { ...listener, recognizer, dictation: startDictation(recognizer, listener) };
}

describe('the transcript', () => {
  it('has "eggs" and "milk" once each when a pause finalises the first', () => {
    const { recognizer, onChange } = createDictation();

    recognizer.emitInterimResult('eggs');
    recognizer.emitFinalResult('eggs');
    recognizer.emitInterimResult(' milk');

    expect(onChange).toHaveBeenLastCalledWith('eggs milk');
  });

  it('continues when the recogniser ends at a pause', () => {
    const { recognizer, onChange } = createDictation();

    recognizer.emitInterimResult('eggs');
    recognizer.emitEnd();
    recognizer.emitFinalResult('milk');

    expect(onChange).toHaveBeenLastCalledWith('eggs milk');
  });

  it('replaces an interim result with the next one', () => {
    const { recognizer, onChange } = createDictation();

    recognizer.emitInterimResult('ex');
    recognizer.emitInterimResult('eggs milk');

    expect(onChange).toHaveBeenLastCalledWith('eggs milk');
  });

  it.each(['eggs', ''])('ignores a further final result of "%s"', (repeatedText) => {
    const { recognizer, onChange } = createDictation();

    recognizer.emitFinalResult('eggs');
    recognizer.emitFinalResult(repeatedText);

    expect(onChange).toHaveBeenLastCalledWith('eggs');
  });
});

describe('stop', () => {
  it('ends once, with the words that are transcribed after it', () => {
    const { recognizer, dictation, onEnd } = createDictation();
    recognizer.emitInterimResult('eggs');

    dictation.stop();
    recognizer.emitFinalResult('eggs milk');
    recognizer.emitEnd();
    jest.runAllTimers();

    expect(onEnd.mock.calls).toEqual([['eggs milk', null]]);
  });

  it('ends with the interim text when no final result arrives in time', () => {
    const { recognizer, dictation, onEnd } = createDictation();
    recognizer.emitInterimResult('eggs');

    dictation.stop();
    jest.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);

    expect(onEnd.mock.calls).toEqual([['eggs', null]]);
  });
});
