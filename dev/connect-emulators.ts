import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseServices } from '@infrastructure/firebase/create-firebase-services';

/** The `emulators` section of a Firebase CLI configuration. */
export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', { port: number }>;

export function connectEmulators(services: FirebaseServices, host: string, ports: EmulatorPorts): void {
  connectAuthEmulator(services.auth, `http://${host}:${ports.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, host, ports.firestore.port);
  connectFunctionsEmulator(services.functions, host, ports.functions.port);
}
