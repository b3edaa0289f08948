import { createStore } from 'zustand/vanilla';

import { createFakeApi } from './fakeApi';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeSockets } from './fakeSockets';
import { createMemoryPrinting } from './memoryPrinting';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStorage } from './memoryStorage';

const TEST_START_TIME = Date.parse('2027-01-10T03:00:00Z');

/** In-memory services, with the controls that a test needs. They survive an app restart. */
export function createTestServices() {
  const storages = new Map();
  const secrets = new Map();
  const isOnline = createStore(() => true);
  const isForeground = createStore(() => true);
  const clockOffset = TEST_START_TIME - Date.now();
  const now = () => Date.now() + clockOffset;
  const fakeApi = createFakeApi({ isOnline: isOnline.getState, now });
  const fakeSockets = createFakeSockets();
  let idCount = 0;

  return {
    apiBaseUrl: 'http://localhost',
    appVersion: '1.0.0',
    httpAdapter: fakeApi.adapter,
    openSocket: fakeSockets.openSocket,
    now,
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    openStorage(storageId) {
      if (!storages.has(storageId)) storages.set(storageId, createMemoryStorage());
      return storages.get(storageId);
    },
    files: createMemoryFileStore(),
    deleteTemporaryFiles: jest.fn(async () => {}),
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    photoPicker: createFakePhotoPicker(),
    network: { isOnline: isOnline.getState, subscribe: isOnline.subscribe },
    appState: { isForeground: isForeground.getState, subscribe: isForeground.subscribe },
    haptics: { notifyWarning: jest.fn() },
    keepAwake: createFakeKeepAwake(),
    printing: createMemoryPrinting(),

    fakeApi,
    fakeSockets,
    setOnline: isOnline.setState,
    setForeground: isForeground.setState,
  };
}
