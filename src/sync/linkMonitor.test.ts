import { buildRecipeContent } from '@test/fixtures/records';
import { storeServerRecipe } from '@test/fixtures/serverRecipe';
import { createSlowLinkServices } from '@test/services/slowLink';
import { startUser } from '@test/startUser';
import { advanceTimers, createRecipes, listSyncStates } from '@test/syncSteps';

const MINUTE_MS = 60_000;
/** 15 kB in UTF-8. */
const LONG_METHOD = 'မ'.repeat(5_000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startOnSlowLink(bytesPerSecond) {
  const started = await startUser(createSlowLinkServices());
  started.services.link.bytesPerSecond = bytesPerSecond;
  return started;
}

function listBatchSizes(fakeApi) {
  return fakeApi.getRequests('POST /sync/push').map(({ body }) => body.recipes.length);
}

test.each([2_000, 300])('a queue of 200 recipes is pushed at %i B/s', async (bytesPerSecond) => {
  const { user } = await startOnSlowLink(bytesPerSecond);

  createRecipes(user, 200);
  await advanceTimers(30 * MINUTE_MS);

  expect(listSyncStates(user)).toEqual(Array(200).fill('synced'));
});

test('a change that alone exceeds the first timeout is pushed', async () => {
  const { user } = await startOnSlowLink(300);

  createRecipes(user, 1, { method: LONG_METHOD });
  await advanceTimers(5 * MINUTE_MS);

  expect(listSyncStates(user)).toEqual(['synced']);
});

test('a page that exceeds the first timeout is pulled', async () => {
  const { user, services } = await startOnSlowLink(300);
  storeServerRecipe(services, 'remote', buildRecipeContent({ method: LONG_METHOD }));

  void user.sync.syncNow();
  await advanceTimers(5 * MINUTE_MS);

  expect(listSyncStates(user)).toEqual(['synced']);
});

test('batches return to 96 kB after a complete round', async () => {
  const { user, services, fakeApi } = await startOnSlowLink(300);
  createRecipes(user, 1, { method: LONG_METHOD });
  await advanceTimers(10 * MINUTE_MS);
  services.link.bytesPerSecond = Infinity;

  createRecipes(user, 6, { method: LONG_METHOD });
  await advanceTimers();

  expect(listBatchSizes(fakeApi).at(-1)).toBe(6);
});

test('failures while offline do not shrink the batches', async () => {
  const { user, services, fakeApi } = await startUser();
  services.setOnline(false);
  createRecipes(user, 6, { method: LONG_METHOD });
  await advanceTimers(5 * MINUTE_MS);

  services.setOnline(true);
  await advanceTimers();

  expect(listBatchSizes(fakeApi)).toEqual([6]);
});
