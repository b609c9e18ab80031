import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, type DocumentData } from 'firebase/firestore';
import { EMULATOR_HOST, EMULATORS } from '@tests/support/backend/emulator-backend';

/** Returns `record` as a client pushes it. Fields whose value is undefined are omitted. */
export function createDocument(record: object): DocumentData {
  const fields = Object.entries({ syncedAt: serverTimestamp(), ...record });
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}

/** Loads firestore.rules into a project of its own, for the calling test file. */
export function setUpRulesEnvironment(projectId: string) {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    const firestore = { rules, host: EMULATOR_HOST, port: EMULATORS.firestore.port };
    environment = await initializeTestEnvironment({ projectId, firestore });
  });

  afterAll(() => environment.cleanup());

  /** Returns the client of a new user, who has no documents. */
  function createUser() {
    const userId = randomUUID();
    const firestore = environment.authenticatedContext(userId).firestore();

    function writeRecord(collection: string, record: { id: string }, overrides: object = {}) {
      const reference = doc(firestore, 'users', userId, collection, record.id);
      return setDoc(reference, createDocument({ ...record, userId, ...overrides }));
    }

    return { userId, firestore, writeRecord };
  }

  return {
    createUser,
    createSignedOutFirestore: () => environment.unauthenticatedContext().firestore(),
    writeAsServer: (path: string, data: DocumentData) =>
      environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), data)),
  };
}
