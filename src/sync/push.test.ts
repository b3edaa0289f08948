import { startUser } from '@test/startUser';
import { advanceTimers, createRecipes, failWith, listSyncStates } from '@test/syncSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('batches', () => {
  const listBatchSizes = (fakeApi) =>
    fakeApi.getRequests('POST /sync/push').map(({ body }) => body.recipes.length);

  it('hold at most 200 changes', async () => {
    const { user, fakeApi } = await startUser();

    createRecipes(user, 250, { lines: [] });
    await advanceTimers();

    expect(listBatchSizes(fakeApi)).toEqual([200, 50]);
  });

  it('hold at most 96 kB', async () => {
    const { user, fakeApi } = await startUser();

    createRecipes(user, 8, { method: 'မ'.repeat(5_000) });
    await advanceTimers();

    expect(listBatchSizes(fakeApi)).toEqual([6, 2]);
  });
});

describe('a rejected recipe', () => {
  async function startWithRejectedRecipe() {
    const started = await startUser();
    const result = { error: { code: 'recipe_limit', message: '' } };
    started.fakeApi.on('POST /sync/push', () => ({ recipes: [result], prices: [] }));
    const [id] = createRecipes(started.user, 1);
    await advanceTimers();
    started.fakeApi.on('POST /sync/push', started.fakeApi.sync.acceptPush);
    return { ...started, id };
  }

  it('keeps its reason while later recipes sync', async () => {
    const { user, id, fakeApi } = await startWithRejectedRecipe();

    createRecipes(user, 1);
    await advanceTimers();

    expect(user.recipes.getRecipe(id)).toMatchObject({
      syncState: 'rejected',
      rejectionCode: 'recipe_limit',
    });
    expect(fakeApi.sync.recipes.size).toBe(1);
  });

  it('is sent again on a manual sync', async () => {
    const { user } = await startWithRejectedRecipe();

    await user.sync.syncNow();

    expect(listSyncStates(user)).toEqual(['synced']);
  });

  it('results from a 413', async () => {
    const { user, fakeApi } = await startUser();
    fakeApi.on('POST /sync/push', failWith(413, 'payload_too_large'));

    const [id] = createRecipes(user, 1);
    await advanceTimers();

    expect(user.recipes.getRecipe(id).rejectionCode).toBe('payload_too_large');
  });
});
