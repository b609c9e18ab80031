import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createSpeechRecognizer } from '../speech-recognizer';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  },
}));

function startRecognizer(regionCode = 'GB') {
  const handlers = new Map();
  ExpoSpeechRecognitionModule.addListener.mockImplementation((eventName, handler) => {
    handlers.set(eventName, handler);
    return { remove: () => handlers.delete(eventName) };
  });
  const listener = { onResult: jest.fn(), onEnd: jest.fn() };
  const recognition = createSpeechRecognizer(regionCode).start(listener);
  return { listener, recognition, emitEvent: (eventName, event) => handlers.get(eventName)?.(event) };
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

it('deactivates the iOS audio session on release', () => {
  startRecognizer().recognition.release();

  expect(ExpoSpeechRecognitionModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});

it('does not report the end that follows a release', () => {
  const { listener, recognition, emitEvent } = startRecognizer();

  recognition.release();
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
