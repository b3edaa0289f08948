import type { KeyValueStorage } from '@/services/keyValueStorage';
import { SaveError } from '@/state/records/errors';
import {
  allowUndefined,
  createObjectGuard,
  isNumber,
  isString,
  parseGuarded,
} from '@/state/records/guards';

const CHECKPOINT_KEY = 'sync/checkpoint';

/** How far this device has pulled. It is written after the records that it covers. */
export interface Checkpoint {
  cursor?: string;
  /** The epoch of the last pull that reached the end; absent until the first sync completes. */
  completedEpoch?: string;
  /** The number of quarantined records when the pull from the start began. */
  quarantineCount: number;
}

const isCheckpoint = createObjectGuard<Checkpoint>({
  cursor: allowUndefined(isString),
  completedEpoch: allowUndefined(isString),
  quarantineCount: isNumber,
});

/** A damaged checkpoint reads as the initial one, which costs only a full pull. */
export function readCheckpoint(storage: KeyValueStorage): Checkpoint {
  const json = storage.getString(CHECKPOINT_KEY) ?? 'null';
  return parseGuarded<Checkpoint>(json, isCheckpoint) ?? { quarantineCount: 0 };
}

export function writeCheckpoint(storage: KeyValueStorage, checkpoint: Checkpoint): void {
  const json = JSON.stringify(checkpoint);
  try {
    if (json !== storage.getString(CHECKPOINT_KEY)) storage.set(CHECKPOINT_KEY, json);
  } catch (cause) {
    throw new SaveError('storage_full', 'Storage refused the sync checkpoint.', { cause });
  }
}

export function removeCheckpoint(storage: KeyValueStorage): void {
  storage.remove(CHECKPOINT_KEY);
}
