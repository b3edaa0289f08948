import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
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
import { secureStore } from './secureStore';
import { deleteTemporaryFiles } from './temporaryFiles';

export function createDeviceServices(): Services {
  return {
    apiBaseUrl: resolveApiBaseUrl(Constants.expoConfig?.extra?.apiBaseUrl, !__DEV__),
    appVersion: Constants.expoConfig?.version ?? '',
    httpAdapter: getAdapter('xhr'),
    openSocket,
    now: Date.now,
    createId: randomUUID,
    // By default, MMKV discards the whole file after a checksum error, such as from a power loss.
    openStorage: (id) => createMMKV({ id, recoveryStrategy: 'recover-on-error' }),
    files: deviceFileStore,
    deleteTemporaryFiles,
    secureStore,
    photoPicker,
    network: createNetworkMonitor(),
    appState: appStateMonitor,
    haptics,
    keepAwake,
    printing,
  };
}
