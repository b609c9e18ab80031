import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createSpeechRecognizer } from '../speech-recognizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { addListener: jest.fn(), start: jest.fn(), abort: jest.fn() },
}));

function startRecognizer(regionCode = 'GB') {
  const handlers = new Map();
  ExpoSpeechRecognitionModule.addListener.mockImplementation((eventName, handler) => {
    handlers.set(eventName, handler);
    return { remove: () => handlers.delete(eventName) };
  });
  const listener = { onResult: jest.fn(), onEnd: jest.fn() };
  const abortRecognition = createSpeechRecognizer(regionCode).start(listener);
  return { listener, abortRecognition, emitEvent: (eventName, event) => handlers.get(eventName)?.(event) };
}

it.each([
  ['no-speech', null],
  ['not-allowed', 'permission_denied'],
  ['service-not-allowed', 'unavailable'],
  ['network', 'network'],
  ['audio-capture', 'interrupted'],
])('ends after the error %s with the failure %s', (error, expectedFailure) => {
  const { listener, emitEvent } = startRecognizer();

  emitEvent('error', { error });
  emitEvent('end');

  expect(listener.onEnd.mock.calls).toEqual([[expectedFailure]]);
});

it('does not report the end that follows an abort', () => {
  const { listener, abortRecognition, emitEvent } = startRecognizer();

  abortRecognition();
  emitEvent('end');

  expect(listener.onEnd).not.toHaveBeenCalled();
});

it.each([
  ['US', 'en-US'],
  ['DE', 'en-GB'],
])('in region %s, recognises %s', (regionCode, lang) => {
  startRecognizer(regionCode);

  expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(expect.objectContaining({ lang }));
});
