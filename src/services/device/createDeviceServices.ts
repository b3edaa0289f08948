import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { Services } from '../services';
import { resolveApiBaseUrl } from './apiBaseUrl';
import { appStateMonitor } from './appState';
import { haptics } from './haptics';
import { deviceFileStore } from './fileStore';
import { keepAwake } from './keepAwake';
import { createNetworkMonitor } from './network';
import { photoPicker } from './photoPicker';
import { openSocket } from './openSocket';
import { printing } from './printing';

export function createDeviceServices(): Services {
  return {
    apiBaseUrl: resolveApiBaseUrl(Constants.expoConfig?.extra?.apiBaseUrl, !__DEV__),
    appVersion: Constants.expoConfig?.version ?? '',
    httpAdapter: getAdapter('xhr'),
    openSocket,
    now: Date.now,
    createId: randomUUID,
    openStorage: (id) => createMMKV({ id }),
    files: deviceFileStore,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync },
    photoPicker,
    network: createNetworkMonitor(),
    appState: appStateMonitor,
    haptics,
    keepAwake,
    printing,
  };
}
