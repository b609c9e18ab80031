import type { BackendApi } from '@application/ports/backend-api';
import { createFakeAuthGateway, TEST_USER } from './fake-auth-gateway';
import type { MemoryServer } from './memory-server';
import { createTestDevice } from './test-device';

/** Runs every pending promise callback. Requires fake timers. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns a device on which TEST_USER is signed in, before its first launch. */
export function createMemoryDevice(server: MemoryServer) {
  return createTestDevice({
    auth: createFakeAuthGateway(TEST_USER),
    remoteRecordStore: server.createClient(),
    backendApi: {
      generateRecipes: jest.fn<BackendApi['generateRecipes']>(),
      recognizeImages: jest.fn<BackendApi['recognizeImages']>(),
      deleteAccount: jest.fn<BackendApi['deleteAccount']>(),
    },
  });
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;

/** Returns a running device that has saved its first snapshots. Requires fake timers. */
export async function launchMemoryDevice(server: MemoryServer) {
  const device = createMemoryDevice(server);
  await device.launch();
  await flushPromises();
  return device;
}
