import { createSessionStore } from '@application/session/session-store';
import { waitForState } from './backend/test-device';
import type { AccountRecords } from './create-records';
import { createTestDependencies } from './create-test-dependencies';

const stopCallbacks: (() => void)[] = [];

afterEach(() => stopCallbacks.splice(0).forEach((stopSession) => stopSession()));

/** Opens a session on in-memory dependencies, with `records` already pulled. It is closed after the test. */
export async function createTestSession(records: AccountRecords = {}) {
  const sessionStore = createSessionStore(createTestDependencies(records));
  stopCallbacks.push(sessionStore.start());
  await waitForState(sessionStore, (state) => state.status === 'signedIn');
  // The in-memory fakes use only microtasks, so one macrotask later every snapshot has been applied.
  await new Promise(setImmediate);
  return sessionStore.getState().session;
}

export function getRecords(session) {
  return session.recordStore.getState().records;
}
