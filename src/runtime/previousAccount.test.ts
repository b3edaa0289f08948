import { buildPriceContent, buildRecipeContent } from '@test/fixtures/records';
import { TEST_USER_ID } from '@test/services/authRoutes';
import { createTestServices } from '@test/services/createTestServices';
import { limitWrites } from '@test/services/faultyStorage';
import { startUser } from '@test/startUser';

import { createAppRuntime } from './createAppRuntime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Syncs a recipe and a price, ends the session, and restarts the app against an empty server. */
async function endSessionWithRecords(reason = 'expired', services = createTestServices()) {
  const { runtime, user, fakeApi } = await startUser(services);
  user.recipes.createRecipe(buildRecipeContent());
  user.prices.savePrice(buildPriceContent());
  await user.sync.syncNow();
  await runtime.endSession(reason);
  fakeApi.sync.recipes.clear();
  fakeApi.sync.prices.clear();
  return { runtime: createAppRuntime(services), services, fakeApi };
}

async function signInWithNewId({ runtime, fakeApi }, previousAccountState, profileFields = {}) {
  const profile = { ...fakeApi.auth.profile, id: 'new-id', ...profileFields };
  await runtime.signIn({ ...fakeApi.auth.issueTokens(), profile, previousAccountState });
  return runtime.currentUser.getState();
}

const listNames = (user) => user.recipes.getSummaries().map(({ name }) => name);
const listPreviousKeys = ({ services }) =>
  services.openStorage(`user.${TEST_USER_ID}`).getAllKeys();

describe('an account that the server has lost', () => {
  it('passes its recipes to the new account of the same number', async () => {
    const user = await signInWithNewId(await endSessionWithRecords(), 'lost');

    expect(listNames(user)).toEqual(['Milk bread']);
  });

  it('has its synced records pushed again', async () => {
    const app = await endSessionWithRecords();
    const user = await signInWithNewId(app, 'lost');

    await user.sync.syncNow();

    expect([app.fakeApi.sync.recipes.size, app.fakeApi.sync.prices.size]).toEqual([1, 1]);
  });

  it('leaves no cursor to the new account', async () => {
    const app = await endSessionWithRecords();
    const user = await signInWithNewId(app, 'lost');

    await user.sync.syncNow();

    expect(app.fakeApi.getRequests('GET /sync/pull').at(-1).query.since).toBeUndefined();
  });

  it('leaves nothing under its old id', async () => {
    const app = await endSessionWithRecords();

    await signInWithNewId(app, 'lost');

    expect(listPreviousKeys(app)).toEqual([]);
  });

  it('passes nothing to another number', async () => {
    const app = await endSessionWithRecords();

    const user = await signInWithNewId(app, 'lost', { phone: '+959790000002' });

    expect(listNames(user)).toEqual([]);
  });

  it('passes its recipes at the next sign-in when the disk fills up', async () => {
    const app = await endSessionWithRecords();
    const openStorage = (storageId) =>
      limitWrites(app.services.openStorage(storageId), storageId === 'user.new-id' ? 2 : Infinity);
    const runtime = createAppRuntime({ ...app.services, openStorage });
    await expect(signInWithNewId({ ...app, runtime }, 'lost')).rejects.toThrow();

    const user = await signInWithNewId(app, 'lost');

    expect(listNames(user)).toEqual(['Milk bread']);
  });
});

describe('an account that was deleted after its session expired', () => {
  it('passes nothing to the new account', async () => {
    const user = await signInWithNewId(await endSessionWithRecords(), 'deleted');

    expect(listNames(user)).toEqual([]);
  });

  it('is wiped at the next sign-in with its number', async () => {
    const app = await endSessionWithRecords();

    await signInWithNewId(app, 'deleted');

    expect(listPreviousKeys(app)).toEqual([]);
  });
});

it.each(['signed_out', 'account_deleted'])('forgets the number after %s', async (reason) => {
  const { services, fakeApi } = await endSessionWithRecords(reason);

  expect(services.openStorage('device').getString('local-accounts')).not.toContain(
    fakeApi.auth.profile.phone,
  );
});
