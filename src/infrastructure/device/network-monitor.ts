import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '@application/ports/network-monitor';

/** An unknown connection state counts as online. The NetInfo subscription lasts as long as the app. */
export function createNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore<boolean>(() => true);
  // By default NetInfo polls a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
