import type { KeyValueStorage } from '@/services/keyValueStorage';
import { removeCheckpoint } from '@/sync/checkpoint';
import { queueAsNew } from '@/sync/push';

import type { UserRuntime } from './createUserRuntime';

/**
 * Moves the data of an account that the server has lost into `target`, the storage of its
 * replacement, whose stores must not be open yet. After an interruption it can be repeated.
 */
export function transferUserData(source: UserRuntime, target: KeyValueStorage): void {
  // The chapter files are in a directory of the old user id.
  source.chapterDownloads.wipe();
  removeCheckpoint(source.storage);
  queueAsNew(source.recipes.records);
  queueAsNew(source.prices.records);
  for (const key of source.storage.getAllKeys()) {
    const value = source.storage.getString(key);
    if (value !== undefined) target.set(key, value);
  }
  source.wipe();
}
