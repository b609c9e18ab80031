import type { AppDependencies } from '@application/ports/app-dependencies';
import { createAuthGateway } from './auth-gateway';
import { createBackendApi } from './backend-api';
import type { FirebaseServices } from './create-firebase-services';
import { createRemoteRecordStore } from './remote-record-store';

/** `requestGoogleIdToken` resolves with null when the user cancels. */
export function createFirebaseAdapters(
  services: FirebaseServices,
  requestGoogleIdToken: () => Promise<string | null>,
): Pick<AppDependencies, 'auth' | 'backendApi' | 'remoteRecordStore'> {
  return {
    auth: createAuthGateway(services.auth, requestGoogleIdToken),
    backendApi: createBackendApi(services.functions),
    remoteRecordStore: createRemoteRecordStore(services.firestore),
  };
}
