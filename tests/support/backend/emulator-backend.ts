import { randomUUID } from 'node:crypto';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Credentials } from '@application/ports/auth-gateway';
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
  connectAuthEmulator(services.auth, `http://${EMULATOR_HOST}:${EMULATORS.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, EMULATOR_HOST, EMULATORS.firestore.port);
  connectFunctionsEmulator(services.functions, EMULATOR_HOST, EMULATORS.functions.port);

  const adapters = createFirebaseAdapters(services, requestGoogleIdToken);
  const remoteRecordStore = serializeRequests(adapters.remoteRecordStore);
  return { ...adapters, remoteRecordStore, services, dispose: () => deleteAppAfterRequests(services.app) };
}
