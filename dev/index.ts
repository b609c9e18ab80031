import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createDeviceAdapters } from '@infrastructure/device/create-device-adapters';
import { createFirebaseAdapters } from '@infrastructure/firebase/create-firebase-adapters';
import { createFirebaseServices } from '@infrastructure/firebase/create-firebase-services';
import devConfig from '../firebase.dev.json';
import testConfig from '../firebase.test.json';
import { connectEmulators } from './connect-emulators';
import { DevApp } from './dev-app';
import { createBrowserAdapters } from './fakes/create-browser-adapters';

/** The Auth emulator accepts JSON claims in place of a signed Google ID token. */
async function requestFakeGoogleIdToken(): Promise<string> {
  return JSON.stringify({ sub: 'google-cook', email: 'google-cook@example.com', email_verified: true });
}

// Browser tests use their own project and ports, so they can run beside `npm run dev`.
const { projectId, emulators } =
  process.env.EXPO_PUBLIC_EMULATOR_SUITE === 'test'
    ? { projectId: 'demo-sprigpot-test', emulators: testConfig.emulators }
    : { projectId: 'demo-sprigpot', emulators: devConfig.emulators };
const isBrowser = Platform.OS === 'web';
const emulatorHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
const services = createFirebaseServices({ projectId, apiKey: 'emulator-api-key' }, persistence);
connectEmulators(services, emulatorHost, emulators);

const dependencies = {
  ...createDeviceAdapters(),
  ...(isBrowser && createBrowserAdapters()),
  ...createFirebaseAdapters(services, requestFakeGoogleIdToken),
};

registerRootComponent(() => createElement(DevApp, { dependencies, functions: services.functions }));
