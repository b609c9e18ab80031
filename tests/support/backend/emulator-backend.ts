import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import type { Credentials } from '@application/ports/auth-gateway';
import { connectEmulators } from '@dev/connect-emulators';
import { createFirebaseAdapters } from '@infrastructure/firebase/create-firebase-adapters';
import { createFirebaseServices } from '@infrastructure/firebase/create-firebase-services';
import firebaseConfig from '../../../firebase.test.json';
import { deleteAppAfterRequests, serializeRequests } from './serialize-requests';

export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PROJECT_ID = 'demo-sprigpot-test';
export const EMULATORS = firebaseConfig.emulators;

/** Returns credentials that no account has yet. */
export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

/**
 * Returns one device's real Firebase adapters, signed out and connected to the test emulators.
 * Reuse it across a simulated restart to stay signed in.
 */
export function createEmulatorBackend(requestGoogleIdToken: () => Promise<string | null> = async () => null) {
  const options = { projectId: EMULATOR_PROJECT_ID, apiKey: 'test-api-key' };
  const services = createFirebaseServices(options, inMemoryPersistence, randomUUID());
  connectEmulators(services, EMULATOR_HOST, EMULATORS);

  const adapters = createFirebaseAdapters(services, requestGoogleIdToken);
  const remoteRecordStore = serializeRequests(adapters.remoteRecordStore);
  return { ...adapters, remoteRecordStore, services, dispose: () => deleteAppAfterRequests(services.app) };
}
