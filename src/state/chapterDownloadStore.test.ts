import { buildChapterImage, FLOUR_CHAPTER, IMAGE_BYTE_COUNT } from '@test/fixtures/chapters';
import { createTestServices } from '@test/services/createTestServices';
import { limitWrites } from '@test/services/faultyStorage';

import { createPublicClient } from '@/api/client';

import { createChapterDownloadStore } from './chapterDownloadStore';

const REVISED_CHAPTER = {
  ...FLOUR_CHAPTER,
  version: 2,
  bodyMy: 'Revised',
  images: [buildChapterImage('revised')],
};

let services;

beforeEach(() => {
  services = createTestServices();
});

/** A second call restarts the app on the same storage and files. */
function openStore(overrides = {}) {
  return createChapterDownloadStore({
    api: createPublicClient(services),
    storage: services.openStorage('user'),
    files: services.files,
    rootDirectory: 'chapters',
    createId: services.createId,
    ...overrides,
  });
}

async function openStoreWithFlour() {
  const store = openStore();
  await store.downloadChapters(['flour']);
  return store;
}

const getDownloadedIds = (store) => Object.keys(store.state.getState().copies);
const readFlour = (store) => store.readChapter(store.state.getState().copies.flour);
const countFiles = () => services.files.contentsByPath.size;

/** Resolves, once `imageId` is requested, to the function that sends its response. */
function suspendImage(imageId) {
  return new Promise((resolveRequest) => {
    services.fakeApi.on(
      `GET /images/${imageId}`,
      () =>
        new Promise((respond) => resolveRequest(() => respond(new ArrayBuffer(IMAGE_BYTE_COUNT)))),
    );
  });
}

test('a downloaded chapter is read with its images after an offline restart', async () => {
  await openStoreWithFlour();
  services.setOnline(false);

  const { chapter, imageUrisByPath } = await readFlour(openStore());

  expect(chapter).toEqual(FLOUR_CHAPTER);
  expect(imageUrisByPath['/images/kernel']).toMatch(/^file:.*kernel\.png$/);
});

test('progress is the share of the bytes that arrived', async () => {
  const store = openStore();
  const imageRequest = suspendImage('network');

  void store.downloadChapters(['flour', 'yeast']);
  await imageRequest;

  expect(store.state.getState().progressById).toEqual({ flour: 0.6, yeast: 0 });
});

test.each([
  ['a truncated image', 'GET /images/network', new ArrayBuffer(10)],
  ["a captive portal's page", 'GET /chapters/flour', '<html></html>'],
])('%s fails the download and leaves no file', async (_, route, body) => {
  services.fakeApi.on(route, () => body);
  const store = openStore();

  await expect(store.downloadChapters(['flour'])).rejects.toThrow('unexpected body');

  expect(getDownloadedIds(store)).toEqual([]);
  expect(countFiles()).toBe(0);
});

test('the first failure cancels the chapters queued after it', async () => {
  services.fakeApi.on('GET /images/kernel', () => new ArrayBuffer(0));
  const store = openStore();

  await expect(store.downloadChapters(['flour', 'yeast'])).rejects.toThrow();
  await store.deleteUnusedFiles();

  expect(store.state.getState()).toEqual({ copies: {}, progressById: {} });
});

test('an update replaces the earlier copy and its files', async () => {
  const store = await openStoreWithFlour();
  services.fakeApi.on('GET /chapters/flour', () => REVISED_CHAPTER);

  await store.downloadChapters(['flour']);

  expect((await readFlour(store)).chapter.bodyMy).toBe('Revised');
  expect(countFiles()).toBe(2);
});

test('a process killed during an update keeps the earlier copy and nothing else', async () => {
  const store = await openStoreWithFlour();
  services.fakeApi.on('GET /chapters/flour', () => REVISED_CHAPTER);
  const imageRequest = suspendImage('revised');
  void store.downloadChapters(['flour']);
  await imageRequest;

  const restartedStore = openStore();
  await restartedStore.deleteUnusedFiles();

  expect((await readFlour(restartedStore)).chapter).toEqual(FLOUR_CHAPTER);
  expect(countFiles()).toBe(3);
});

test.each([
  [
    'a file',
    () => ({ files: { ...services.files, writeFile: () => Promise.reject(new Error()) } }),
  ],
  ['the index', () => ({ storage: limitWrites(services.openStorage('user'), 0) })],
])('an update that cannot write %s keeps the earlier copy', async (_, createOverrides) => {
  await openStoreWithFlour();
  services.fakeApi.on('GET /chapters/flour', () => REVISED_CHAPTER);
  const store = openStore(createOverrides());

  await expect(store.downloadChapters(['flour'])).rejects.toMatchObject({ code: 'storage_full' });

  expect((await readFlour(store)).chapter).toEqual(FLOUR_CHAPTER);
});

test('a cancelled download does not count when its last image still arrives', async () => {
  const store = openStore();
  const imageRequest = suspendImage('network');
  const download = store.downloadChapters(['flour']);
  const respond = await imageRequest;

  store.cancelDownloads(['flour']);
  respond();
  await download;

  expect(store.state.getState()).toEqual({ copies: {}, progressById: {} });
});

test('a chapter that is requested twice downloads once', async () => {
  const store = openStore();

  await Promise.all([store.downloadChapters(['flour']), store.downloadChapters(['flour'])]);

  expect(services.fakeApi.getRequests('GET /chapters/flour')).toHaveLength(1);
});

test('a copy with a missing image stops counting as downloaded', async () => {
  const store = await openStoreWithFlour();
  const { contentsByPath } = services.files;
  contentsByPath.delete([...contentsByPath.keys()].find((path) => path.endsWith('kernel.png')));

  await expect(readFlour(store)).rejects.toThrow('does not exist');

  expect(getDownloadedIds(store)).toEqual([]);
});

test('a wipe during a download leaves no file and no index', async () => {
  const store = openStore();
  const imageRequest = suspendImage('network');
  const download = store.downloadChapters(['yeast', 'flour']);
  const respond = await imageRequest;

  store.wipe();
  respond();
  await download;

  expect(countFiles()).toBe(0);
  expect(services.openStorage('user').getAllKeys()).toEqual([]);
});
