import { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import { appStateMonitor } from '@/services/device/appState';
import { haptics } from '@/services/device/haptics';
import { keepAwake } from '@/services/device/keepAwake';
import { createNetworkMonitor } from '@/services/device/network';
import { photoPicker } from '@/services/device/photoPicker';
import { openSocket } from '@/services/device/openSocket';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';

import { version } from '../../package.json';
import { cacheFileStore } from './fileStore';
import { browserPrinting } from './printing';
import { localSecureStore } from './secureStore';

declare global {
  /** Set by the end-to-end tests, so that one export serves any API port. */
  var MONTSAYA_API_URL: string | undefined;
  /** In-memory stores by id, set by the benchmarks: 5,000 recipes exceed localStorage's quota. */
  var MONTSAYA_STORAGES: Record<string, KeyValueStorage> | undefined;
}

export function createPreviewServices(): Services {
  return {
    apiBaseUrl: globalThis.MONTSAYA_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? '',
    appVersion: version,
    httpAdapter: getAdapter('xhr'),
    openSocket,
    now: () => Date.now(),
    createId: randomUUID,
    openStorage: (id) => globalThis.MONTSAYA_STORAGES?.[id] ?? createMMKV({ id }),
    files: cacheFileStore,
    // A browser holds picked photos and printouts as blobs, which end with the tab.
    deleteTemporaryFiles: async () => undefined,
    secureStore: localSecureStore,
    photoPicker,
    network: createNetworkMonitor(),
    appState: appStateMonitor,
    haptics,
    keepAwake,
    printing: browserPrinting,
  };
}
