import {
  allowNull,
  allowUndefined,
  createArrayGuard,
  createEnumGuard,
  createObjectGuard,
  isBoolean,
  isString,
  type Guard,
} from './guards';

export const RECORD_SCHEMA_VERSION = 1;

/** The server's bound on `replacedIds`. A dropped id can cause an extra conflict, never a loss. */
const MAX_REPLACED_IDS = 200;

export const SYNC_STATES = ['local', 'synced', 'conflict', 'rejected'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** The immutable result of one save. Null `content` is a tombstone. */
export interface Revision<Content> {
  id: string;
  updatedAt: string;
  content: Content | null;
}

/** The value of one storage key. The pending change is part of it, so one write updates both. */
export interface StoredRecord<Content> {
  schemaVersion: typeof RECORD_SCHEMA_VERSION;
  /** The current revision first. More than one is a conflict. */
  revisions: Revision<Content>[];
  /** Ids of the latest revisions that `revisions` supersede, oldest first. */
  replacedIds: string[];
  /** The server version that this record descends from; null before its first sync. */
  baseVersion: string | null;
  /** True while the record holds a change that the server has not accepted. */
  isPending: boolean;
  /** The error code with which the server refused the pending change. */
  rejectionCode?: string;
}

export function createRecordGuard(isContent: Guard): Guard {
  const isRevisionList = createArrayGuard(
    createObjectGuard<Revision<unknown>>({
      id: isString,
      updatedAt: isString,
      content: allowNull(isContent),
    }),
  );
  return createObjectGuard<StoredRecord<unknown>>({
    schemaVersion: createEnumGuard([RECORD_SCHEMA_VERSION]),
    revisions: (value) => isRevisionList(value) && (value as unknown[]).length > 0,
    replacedIds: createArrayGuard(isString),
    baseVersion: allowNull(isString),
    isPending: isBoolean,
    rejectionCode: allowUndefined(isString),
  });
}

/** Returns the revision that screens show. In a conflict with a tombstone, that is the edit. */
export function findVisibleRevision<Content>(
  record: StoredRecord<Content> | undefined,
): (Revision<Content> & { content: Content }) | undefined {
  return record?.revisions.find(
    (revision): revision is Revision<Content> & { content: Content } => revision.content !== null,
  );
}

export function getSyncState(record: StoredRecord<unknown>): SyncState {
  if (record.revisions.length > 1) return 'conflict';
  if (record.rejectionCode !== undefined) return 'rejected';
  return record.isPending ? 'local' : 'synced';
}

export function listRevisionIds(record: { revisions: { id: string }[] } | undefined): string[] {
  return record?.revisions.map((revision) => revision.id) ?? [];
}

/** Makes `revision` current and pending. Revisions outside `supersededIds` remain as a conflict. */
export function addRevision<Content>(
  record: StoredRecord<Content> | undefined,
  revision: Revision<Content>,
  supersededIds: readonly string[],
): StoredRecord<Content> {
  const remaining = record?.revisions.filter(({ id }) => !supersededIds.includes(id)) ?? [];
  const replacedIds = new Set([...(record?.replacedIds ?? []), ...supersededIds]);
  return {
    schemaVersion: RECORD_SCHEMA_VERSION,
    revisions: [revision, ...remaining],
    replacedIds: [...replacedIds].slice(-MAX_REPLACED_IDS),
    baseVersion: record?.baseVersion ?? null,
    isPending: true,
  };
}
