import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseServices {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** `persistence` stores the Auth session. `appName` distinguishes several clients in one process. */
export function createFirebaseServices(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
