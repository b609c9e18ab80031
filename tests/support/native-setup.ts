jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-camera', () => jest.requireActual('./device/fake-camera'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

// Queries advance fake timers inside act(), so no timer can update React between two steps of a test.
beforeEach(() => {
  jest.useFakeTimers();
});
