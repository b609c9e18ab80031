import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createMemoryMediaStore } from '@dev/fakes/create-memory-media-store';
import { createFakeAuthGateway, TEST_USER } from './backend/fake-auth-gateway';
import { createFakeNetworkMonitor } from './backend/fake-network-monitor';
import { createMemoryServer } from './backend/memory-server';
import { createMemoryStorage } from './backend/memory-storage';
import { TEST_TIME, addOnboardingRecord, type AccountRecords } from './create-records';
import { createFakeSpeechRecognizer } from './device/fake-speech-recognizer';

/** Returns in-memory dependencies of a signed-in user who has finished onboarding and has `records` on the server. */
export function createTestDependencies(records: AccountRecords = {}) {
  const server = createMemoryServer();
  for (const [collection, collectionRecords] of Object.entries(addOnboardingRecord(records))) {
    server.putRecords(collection, collectionRecords);
  }

  return {
    auth: createFakeAuthGateway(TEST_USER),
    backendApi: {
      generateRecipes: jest.fn(),
      recognizeImages: jest.fn(),
      deleteAccount: jest.fn(async () => undefined),
    },
    remoteRecordStore: server.createClient(),
    storage: createMemoryStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    clock: { getTime: jest.fn(() => TEST_TIME) },
    createId: randomUUID,
    regionCode: 'GB',
    mediaStore: createMemoryMediaStore(),
    photoGateway: {
      deleteFile: jest.fn(),
      pickImages: jest.fn(async () => []),
      encodeJpeg: jest.fn(async (uri: string) => ({ base64: readFileSync(uri, 'base64') })),
    },
    speechRecognizer: createFakeSpeechRecognizer(),
    notificationScheduler: {
      requestPermission: jest.fn(async () => 'granted'),
      requestExactDelivery: jest.fn(async () => undefined),
      schedule: jest.fn(async () => undefined),
      cancel: jest.fn(async () => undefined),
      cancelAll: jest.fn(async () => undefined),
    },
    shareGateway: {
      openUrl: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      deleteSharedFiles: jest.fn(),
      shareJsonFile: jest.fn(async () => undefined),
    },
  };
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
