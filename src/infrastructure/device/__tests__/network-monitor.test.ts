import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../network-monitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function emitConnectionState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const monitor = createNetworkMonitor();

  emitConnectionState(isConnected);

  expect(monitor.isOnline()).toBe(expected);
});

it('notifies a subscriber only when isOnline changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  for (const isConnected of [true, null, false, false, true]) emitConnectionState(isConnected);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('disables reachability polling', () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
