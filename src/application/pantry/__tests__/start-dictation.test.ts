import { createFakeSpeechRecognizer } from '@tests/support/device/fake-speech-recognizer';
import { startDictation } from '../start-dictation';

function createDictation() {
  const recognizer = createFakeSpeechRecognizer();
  return { recognizer, dictation: startDictation(recognizer, { onChange: jest.fn(), onFailure: jest.fn() }) };
}

describe('startDictation', () => {
  it('returns "eggs" and "milk" once each when a pause finalises the first', () => {
    const { recognizer, dictation } = createDictation();

    recognizer.emitInterimResult('eggs');
    recognizer.emitFinalResult('eggs');
    recognizer.emitInterimResult(' milk');

    expect(dictation.stop()).toBe('eggs milk');
  });

  it('keeps listening when the recogniser ends at a pause', () => {
    const { recognizer, dictation } = createDictation();

    recognizer.emitInterimResult('eggs');
    recognizer.emitEnd();
    recognizer.emitFinalResult('milk');

    expect(dictation.stop()).toBe('eggs milk');
  });

  it('replaces an interim result with the next one', () => {
    const { recognizer, dictation } = createDictation();

    recognizer.emitInterimResult('ex');
    recognizer.emitInterimResult('eggs milk');

    expect(dictation.stop()).toBe('eggs milk');
  });

  it.each(['eggs', ''])('ignores a further final result of "%s"', (repeatedText) => {
    const { recognizer, dictation } = createDictation();

    recognizer.emitFinalResult('eggs');
    recognizer.emitFinalResult(repeatedText);

    expect(dictation.stop()).toBe('eggs');
  });
});
