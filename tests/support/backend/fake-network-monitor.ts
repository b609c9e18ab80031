import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '@application/ports/network-monitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore<boolean>(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: (isOnline) => store.setState(isOnline) };
}
