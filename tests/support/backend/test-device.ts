import type { AppDependencies } from '@application/ports/app-dependencies';
import { createSessionStore } from '@application/session/session-store';
import type { ReadonlyStore, RecordState } from '@application/session/user-session';
import { TEST_TIME } from '../create-records';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { createMemoryStorage } from './memory-storage';

type Backend = Pick<AppDependencies, 'auth' | 'backendApi' | 'remoteRecordStore'>;

/** Resolves as soon as the state of `store` satisfies `predicate`. */
export function waitForState<State>(store: ReadonlyStore<State>, predicate: (state: State) => boolean) {
  return new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());

    function checkState(state: State) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    }
  });
}

/** A session store on its own storage, clock and network monitor, without screens. */
export function createTestDevice<DeviceBackend extends Backend>(backend: DeviceBackend) {
  const storage = createMemoryStorage();
  const networkMonitor = createFakeNetworkMonitor();
  const clock = { time: TEST_TIME, getTime: () => clock.time };
  const dependencies: Partial<AppDependencies> = { ...backend, storage, networkMonitor, clock, regionCode: null };
  // The session store uses none of the other dependencies.
  const sessionStore = createSessionStore(dependencies as AppDependencies);
  let stopSessionStore: (() => void) | null = null;

  function getSession() {
    const state = sessionStore.getState();
    if (state.status !== 'signedIn') throw new Error(`status must be signedIn, found ${state.status}`);
    return state.session;
  }

  function stop() {
    stopSessionStore?.();
    stopSessionStore = null;
  }

  /** Starts the app, or restarts it from device storage. */
  async function launch() {
    stop();
    stopSessionStore = sessionStore.start();
    await waitForState(sessionStore, ({ status }) => status !== 'loading');
  }

  return {
    backend,
    storage,
    networkMonitor,
    clock,
    sessionStore,
    launch,
    stop,
    getSession,
    get recordStore() {
      return getSession().recordStore;
    },
    getState: () => getSession().recordStore.getState(),
    waitUntil: (predicate: (state: RecordState) => boolean) => waitForState(getSession().recordStore, predicate),
  };
}
