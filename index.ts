import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createDeviceAdapters } from '@infrastructure/device/create-device-adapters';
import { requestGoogleIdToken } from '@infrastructure/device/google-id-token';
import { createFirebaseAdapters } from '@infrastructure/firebase/create-firebase-adapters';
import { createFirebaseServices } from '@infrastructure/firebase/create-firebase-services';
import { requireSettings } from '@infrastructure/require-settings';
import { App } from '@presentation/bootstrap/app';

// Expo inlines a variable only where it is written as process.env.NAME.
const settings = requireSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

const firebaseOptions = {
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
};
const googleClientId =
  Platform.OS === 'ios' ? settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID : settings.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;

const services = createFirebaseServices(firebaseOptions, getReactNativePersistence(AsyncStorage));
const dependencies = {
  ...createDeviceAdapters(),
  ...createFirebaseAdapters(services, () => requestGoogleIdToken(googleClientId)),
};

registerRootComponent(() => createElement(App, { dependencies }));
