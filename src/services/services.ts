import type { AxiosAdapter } from 'axios';

import type { Haptics } from './haptics';
import type { FileStore } from './fileStore';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { PhotoPicker } from './photoPicker';
import type { OpenSocket } from './socket';
import type { Printing } from './printing';

export type Unsubscribe = () => void;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** The operating system's report; the API can still be unreachable while it is true. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Everything that the app takes from its environment. The entry point supplies it. */
export interface Services {
  apiBaseUrl: string;
  appVersion: string;
  httpAdapter: AxiosAdapter;
  openSocket: OpenSocket;
  /** Milliseconds since the Unix epoch. */
  now(): number;
  createId(): string;
  openStorage(storageId: string): KeyValueStorage;
  files: FileStore;
  /** Deletes the photos and PDFs that `photoPicker` and `printing` have left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
  secureStore: SecureStore;
  photoPicker: PhotoPicker;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  haptics: Haptics;
  keepAwake: KeepAwake;
  printing: Printing;
}
