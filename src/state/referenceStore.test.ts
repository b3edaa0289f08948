import { AxiosError } from 'axios';

import { createMemoryStorage } from '@test/services/memoryStorage';

import { createReferenceStore } from './referenceStore';

const SALT = [{ id: 'salt' }];

function createServer(items = SALT, currentEtag = 'etag-1') {
  return jest.fn(async (_name, etag) =>
    etag === currentEtag
      ? { status: 'not_modified' }
      : { status: 'modified', items, etag: currentEtag },
  );
}

function createUnreachableServer() {
  return jest.fn().mockRejectedValue(new AxiosError('Network Error'));
}

async function createFilledStorage() {
  const storage = createMemoryStorage();
  await createReferenceStore(storage, createServer()).refresh();
  return storage;
}

test('a collection is loading until its first download ends', () => {
  const store = createReferenceStore(createMemoryStorage(), createServer());

  expect(store.getCollection('ingredients')).toEqual({ status: 'loading' });
});

test('a first download without a response is offline', async () => {
  const store = createReferenceStore(createMemoryStorage(), createUnreachableServer());

  await store.refresh();

  expect(store.getCollection('ingredients')).toEqual({ status: 'offline' });
});

test('a first download that the server answers with 503 is an error', async () => {
  const error = Object.assign(new AxiosError(), { response: { status: 503, headers: {} } });
  const store = createReferenceStore(createMemoryStorage(), jest.fn().mockRejectedValue(error));

  await store.refresh();

  expect(store.getCollection('ingredients')).toEqual({ status: 'error' });
});

test('a retry after an error makes the collection ready', async () => {
  const server = createServer().mockRejectedValueOnce(new Error('Network Error'));
  const store = createReferenceStore(createMemoryStorage(), server);
  await store.refresh();

  await store.refresh();

  expect(store.getCollection('ingredients')).toEqual({ status: 'ready', items: SALT });
});

test('the stored copy is used after a restart without a network', async () => {
  const store = createReferenceStore(await createFilledStorage(), createUnreachableServer());

  await store.refresh();

  expect(store.getCollection('ingredients')).toEqual({ status: 'ready', items: SALT });
});

test('a refresh sends the stored ETag', async () => {
  const server = createServer();

  await createReferenceStore(await createFilledStorage(), server).refresh();

  expect(server).toHaveBeenCalledWith('ingredients', 'etag-1');
});

test('an unchanged collection keeps its identity across a refresh', async () => {
  const store = createReferenceStore(await createFilledStorage(), createServer());
  const stateBeforeRefresh = store.getCollection('ingredients');

  await store.refresh();

  expect(store.getCollection('ingredients')).toBe(stateBeforeRefresh);
});

test('a changed collection replaces the stored copy', async () => {
  const storage = await createFilledStorage();

  await createReferenceStore(storage, createServer([{ id: 'honey' }], 'etag-2')).refresh();

  const restartedStore = createReferenceStore(storage, createUnreachableServer());
  expect(restartedStore.getCollection('ingredients').items).toEqual([{ id: 'honey' }]);
});

test('a truncated stored copy is downloaded again although its ETag is current', async () => {
  const storage = await createFilledStorage();
  storage.set('reference/v1/ingredients/items', '[{"id":"sa');
  const store = createReferenceStore(storage, createServer());

  await store.refresh();

  expect(store.getCollection('ingredients')).toEqual({ status: 'ready', items: SALT });
});

test('a download stays usable when the disk is full', async () => {
  const storage = createMemoryStorage();
  storage.set = () => {
    throw new Error('No space left on device');
  };
  const store = createReferenceStore(storage, createServer());

  await store.refresh();

  expect(store.getCollection('ingredients')).toEqual({ status: 'ready', items: SALT });
});

test('concurrent refreshes request each of the six collections once', async () => {
  const server = createServer();
  const store = createReferenceStore(createMemoryStorage(), server);

  await Promise.all([store.refresh(), store.refresh()]);

  expect(server).toHaveBeenCalledTimes(6);
});

test('reading one collection reads no other from storage', async () => {
  const storage = await createFilledStorage();
  const getString = jest.spyOn(storage, 'getString');

  createReferenceStore(storage, createServer()).getCollection('standards');

  expect(getString.mock.calls).toEqual([['reference/v1/standards/items']]);
});
