import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkMonitor } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function startMonitor(isConnected) {
  const initialState = Promise.resolve({ isConnected });
  getNetworkStateAsync.mockReturnValue(initialState);
  const monitor = createNetworkMonitor();
  await initialState;
  return { monitor, emitState: addNetworkStateListener.mock.lastCall[0] };
}

test('is offline when the app starts without a connection', async () => {
  const { monitor } = await startMonitor(false);

  expect(monitor.isOnline()).toBe(false);
});

test('reports a reconnection once, although Android repeats it with each signal change', async () => {
  const { monitor, emitState } = await startMonitor(false);
  const reports = [];
  monitor.subscribe((isOnline) => reports.push(isOnline));

  emitState({ isConnected: true });
  emitState({ isConnected: true });

  expect(reports).toEqual([true]);
});
