import { buildPriceContent, buildRecipeContent } from '@test/fixtures/records';
import { storeServerRecipe } from '@test/fixtures/serverRecipe';
import { startUser } from '@test/startUser';
import { advanceTimers, createRecipes, failWith, listSyncStates } from '@test/syncSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const buildWeighedRecipe = (weightG) =>
  buildRecipeContent({ lines: [{ id: 'a', customName: 'Water', weightG, isFlour: false }] });

/** Holds the next request to `route` until the returned function is called. */
function delayNextResponse(fakeApi, route, respond, respondLater = respond) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  fakeApi.on(route, async (request) => {
    fakeApi.on(route, respondLater);
    await released;
    return respond(request);
  });
  return release;
}

describe('triggers', () => {
  it('pushes a recipe and a price after they are saved', async () => {
    const { user, fakeApi } = await startUser();

    createRecipes(user, 1);
    user.prices.savePrice(buildPriceContent());
    await advanceTimers();

    expect([fakeApi.sync.recipes.size, fakeApi.sync.prices.size]).toEqual([1, 1]);
    expect(listSyncStates(user)).toEqual(['synced']);
  });

  it.each([
    ['a socket event', (services) => services.fakeSockets.emit('records_changed')],
    ['the socket opening', (services) => services.fakeSockets.accept()],
    ['reconnecting', (services) => [false, true].forEach((value) => services.setOnline(value))],
    [
      'foregrounding',
      (services) => [false, true].forEach((value) => services.setForeground(value)),
    ],
  ])('pulls after %s', async (_name, trigger) => {
    const { user, services } = await startUser();
    storeServerRecipe(services, 'remote', buildRecipeContent());

    trigger(services);
    await advanceTimers();

    expect(user.recipes.getRecipe('remote').name).toBe('Milk bread');
  });

  it('retries a failed push by itself', async () => {
    const { user, fakeApi } = await startUser();
    fakeApi.on('POST /sync/push', failWith(503, 'service_unavailable'));
    createRecipes(user, 1);
    await advanceTimers();

    fakeApi.on('POST /sync/push', fakeApi.sync.acceptPush);
    await advanceTimers(2_000);

    expect(listSyncStates(user)).toEqual(['synced']);
  });

  it('waits for Retry-After', async () => {
    const { user, fakeApi } = await startUser();
    fakeApi.on(
      'POST /sync/push',
      failWith(429, 'rate_limited', { headers: { 'retry-after': '30' } }),
    );

    createRecipes(user, 1);
    await advanceTimers(30_000);

    expect(fakeApi.getRequests('POST /sync/push')).toHaveLength(1);
  });
});

describe('an edit during a request', () => {
  it('stays queued when the response to the earlier push arrives', async () => {
    const { user, fakeApi } = await startUser();
    const neverRespond = () => new Promise(() => {});
    const release = delayNextResponse(
      fakeApi,
      'POST /sync/push',
      fakeApi.sync.acceptPush,
      neverRespond,
    );
    const id = user.recipes.createRecipe(buildWeighedRecipe(600));
    await advanceTimers();

    user.recipes.updateRecipe(id, buildWeighedRecipe(650));
    release();
    await advanceTimers();

    expect(user.recipes.getRecipe(id)).toMatchObject({
      lines: [{ weightG: 650 }],
      syncState: 'local',
    });
  });

  it('is not overwritten by a pull', async () => {
    const { user, services, fakeApi } = await startUser();
    const id = user.recipes.createRecipe(buildWeighedRecipe(600));
    await advanceTimers();
    storeServerRecipe(services, id, buildWeighedRecipe(700));
    const page = {
      recipes: [fakeApi.sync.recipes.get(id)],
      prices: [],
      cursor: '0.2',
      remainingCount: 0,
    };
    const release = delayNextResponse(fakeApi, 'GET /sync/pull', () => page);
    fakeApi.on('POST /sync/push', failWith(500, 'internal_error'));
    void user.sync.syncNow();
    await advanceTimers();

    user.recipes.updateRecipe(id, buildWeighedRecipe(650));
    release();
    await advanceTimers();

    expect(user.recipes.getRecipe(id).lines[0].weightG).toBe(650);
  });
});

describe('3 unsynced recipes', () => {
  it('remain through a 500 and then sync', async () => {
    const { user, fakeApi } = await startUser();
    fakeApi.on('POST /sync/push', failWith(500, 'internal_error'));
    createRecipes(user, 3);
    await advanceTimers();
    expect(listSyncStates(user)).toEqual(['local', 'local', 'local']);

    fakeApi.on('POST /sync/push', fakeApi.sync.acceptPush);
    await user.sync.syncNow();

    expect(listSyncStates(user)).toEqual(['synced', 'synced', 'synced']);
  });

  it('remain through an empty pull and then sync', async () => {
    const { user, fakeApi } = await startUser();
    const emptyPage = { recipes: [], prices: [], cursor: '0.0', remainingCount: 0 };
    const release = delayNextResponse(fakeApi, 'GET /sync/pull', () => emptyPage);
    void user.sync.syncNow();
    await advanceTimers();

    createRecipes(user, 3);
    release();
    await advanceTimers();

    expect(listSyncStates(user)).toEqual(['synced', 'synced', 'synced']);
  });

  async function forceSignOutWithUnsyncedRecipes() {
    const { user, runtime, services, fakeApi } = await startUser();
    fakeApi.on('POST /sync/push', failWith(401, 'unauthorized'));
    fakeApi.on('POST /auth/refresh', failWith(401, 'unauthorized'));
    createRecipes(user, 3);
    await advanceTimers();
    expect(runtime.currentUser.getState()).toBeNull();
    fakeApi.on('POST /sync/push', fakeApi.sync.acceptPush);
    return services;
  }

  it('remain through a forced sign-out and sync after the sign-in', async () => {
    const { user } = await startUser(await forceSignOutWithUnsyncedRecipes());

    expect(listSyncStates(user)).toEqual(['synced', 'synced', 'synced']);
  });

  it('are hidden from another user of the same phone', async () => {
    const services = await forceSignOutWithUnsyncedRecipes();
    services.fakeApi.auth.profile.id = 'another-user';

    const { user } = await startUser(services);

    expect(user.recipes.getSummaries()).toEqual([]);
  });
});

it('downloads a damaged recipe again', async () => {
  const { user, services, stop } = await startUser();
  const [id] = createRecipes(user, 1);
  await advanceTimers();
  stop();
  user.storage.set(`recipe/${id}`, '{"trunc');
  const { user: restartedUser } = await startUser(services);

  restartedUser.recipes.getRecipe(id);
  await advanceTimers();

  expect(restartedUser.recipes.getRecipe(id).name).toBe('Milk bread');
});

it('writes nothing when a response arrives after sign-out', async () => {
  const { user, runtime, fakeApi } = await startUser();
  const release = delayNextResponse(fakeApi, 'POST /sync/push', fakeApi.sync.acceptPush);
  createRecipes(user, 1);
  await advanceTimers();

  await runtime.endSession('signed_out');
  release();
  await advanceTimers();

  expect(user.storage.getAllKeys()).toEqual([]);
});

it('wipes the phone when the account was deleted on another device', async () => {
  const { user, fakeApi } = await startUser();
  createRecipes(user, 3);
  await advanceTimers();
  fakeApi.on('GET /sync/pull', failWith(401, 'account_deleted'));
  fakeApi.on('POST /auth/refresh', failWith(401, 'account_deleted'));

  await user.sync.syncNow();

  expect(user.storage.getAllKeys()).toEqual([]);
});

it('downloads the reference data once the server answers again', async () => {
  const { user, fakeApi } = await startUser();
  fakeApi.on('POST /sync/push', failWith(503, 'service_unavailable'));
  createRecipes(user, 1);
  await advanceTimers();

  fakeApi.on('POST /sync/push', fakeApi.sync.acceptPush);
  await advanceTimers(2_000);

  expect(fakeApi.getRequests('GET /ingredients')).toHaveLength(2);
});
