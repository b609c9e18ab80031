import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import type { AppDependencies } from '@application/ports/app-dependencies';
import { cacheMediaStore } from './cache-media-store';
import { createNetworkMonitor } from './network-monitor';
import { createNotificationScheduler } from './notification-scheduler';
import { createPhotoGateway } from './photo-gateway';
import { shareGateway } from './share-gateway';
import { createSpeechRecognizer } from './speech-recognizer';

export function createDeviceAdapters(): Omit<AppDependencies, 'auth' | 'backendApi' | 'remoteRecordStore'> {
  const regionCode = getLocales()[0].regionCode;
  return {
    storage: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    regionCode,
    mediaStore: cacheMediaStore,
    photoGateway: createPhotoGateway((uri) => new File(uri).delete()),
    speechRecognizer: createSpeechRecognizer(regionCode),
    notificationScheduler: createNotificationScheduler(),
    shareGateway,
  };
}
