import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  const isOnlineStore = createStore<boolean>(() => true);

  function applyNetworkState({ isConnected }: NetworkState): void {
    isOnlineStore.setState(isConnected !== false);
  }

  void getNetworkStateAsync().then(applyNetworkState);
  addNetworkStateListener(applyNetworkState);
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
