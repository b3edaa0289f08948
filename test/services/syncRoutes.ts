/**
 * Adds sync routes in which the last push wins. Merging is the server's job and is tested against
 * the real one; a test sets up a conflict with `storeRecord`.
 */
export function addSyncRoutes(on) {
  const collections = { recipes: new Map(), prices: new Map() };
  let counter = 0;

  function storeRecord(name, { key, revisions, replacedIds = [] }) {
    const syncState = revisions.length > 1 ? 'conflict' : 'synced';
    const record = { key, revisions, replacedIds, syncState, version: `0.${++counter}` };
    collections[name].set(key, record);
    return record;
  }

  const parseCounter = (version = '0.0') => Number(version.split('.')[1]);
  const listChanged = (name, since) =>
    [...collections[name].values()].filter(
      (record) => parseCounter(record.version) > parseCounter(since),
    );
  const acceptChanges = (name, changes = []) =>
    changes.map((change) => ({ record: storeRecord(name, change) }));
  const acceptPush = ({ body }) => ({
    recipes: acceptChanges('recipes', body.recipes),
    prices: acceptChanges('prices', body.prices),
  });

  on('POST /sync/push', acceptPush);
  on('GET /sync/pull', ({ query }) => ({
    recipes: listChanged('recipes', query.since),
    prices: listChanged('prices', query.since),
    cursor: `0.${counter}`,
    remainingCount: 0,
  }));
  on('DELETE /account', () => undefined);

  return { ...collections, storeRecord, acceptPush };
}
