import { execFileSync } from 'node:child_process';

import { createAppRuntime } from '@/runtime/createAppRuntime';
import { buildPriceContent, buildRecipeContent } from '@test/fixtures/records';
import { createTestServices } from '@test/services/createTestServices';

import { createBackend } from './support/backend';
import { sendOverHttp, signInClient } from './support/client';

let backend;
let apiUrl;
let accounts;

beforeAll(async () => {
  backend = await createBackend();
  [apiUrl, accounts] = await Promise.all([backend.startApi(), backend.createAccounts(3, 3)]);
});

afterAll(() => backend.destroy());

/** Returns the function that restores this backup, as an operator would. */
function createBackup() {
  const dump = execFileSync('pg_dump', ['--clean', backend.databaseUrl], { maxBuffer: Infinity });
  return async () => {
    execFileSync('psql', ['--set', 'ON_ERROR_STOP=1', backend.databaseUrl], { input: dump });
    await backend.runFlask('sync', 'new-epoch');
  };
}

/** Three devices share a recipe of 10 pieces, which the backup holds. */
async function setUpAccount() {
  const devices = await Promise.all(accounts.pop().map((tokens) => signInClient(apiUrl, tokens)));
  const id = devices[0].recipes.createRecipe(buildRecipeContent({ yieldCount: 10 }));
  await syncInOrder(...devices);
  return { devices, id, restoreBackup: createBackup() };
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
    expect(device.sync.activity.getState().failure).toBeNull();
  }
}

async function saveYield(device, id, yieldCount) {
  device.recipes.updateRecipe(id, { yieldCount });
  await syncInOrder(device);
}

const listYields = (device, id) =>
  device.recipes.records.read(id).revisions.map(({ content }) => content?.yieldCount);

it('gets back the recipes, prices and deletions made after the backup', async () => {
  const { devices, id, restoreBackup } = await setUpAccount();
  const [author, reader] = devices;
  author.recipes.createRecipe(buildRecipeContent({ name: 'After the backup' }));
  author.recipes.deleteRecipe(id);
  author.prices.savePrice(buildPriceContent());
  await syncInOrder(author);

  await restoreBackup();
  await syncInOrder(author, reader);

  expect(reader.recipes.getSummaries().map(({ name }) => name)).toEqual(['After the backup']);
  expect([...reader.prices.getPrices().keys()]).toEqual(['custom:flour']);
});

it('ends on the latest edit when a device with an older one reconnects first', async () => {
  const { devices, id, restoreBackup } = await setUpAccount();
  const [author, outdated] = devices;
  await saveYield(author, id, 20);
  await syncInOrder(outdated);
  await saveYield(author, id, 30);

  await restoreBackup();
  await syncInOrder(outdated, author, outdated);

  expect([listYields(author, id), listYields(outdated, id)]).toEqual([[30], [30]]);
});

it('offers a conflict when the restored version was edited in the meantime', async () => {
  const { devices, id, restoreBackup } = await setUpAccount();
  const [author, other] = devices;
  await saveYield(author, id, 20);

  await restoreBackup();
  await saveYield(other, id, 30);
  await syncInOrder(author);

  expect(listYields(author, id)).toEqual([30, 20]);
});

async function signInWithCode(runtime, phone) {
  const request = { phone, language: 'my' };
  const [code] = await Promise.all([
    backend.waitForSignInCode(),
    runtime.publicApi.post('/auth/code', request),
  ]);
  const body = { ...request, code, previousUserId: runtime.localAccounts.getUserId(phone) };
  await runtime.signIn((await runtime.publicApi.post('/auth/verify', body)).data);
  return runtime.currentUser.getState();
}

it('gets back the recipes of an account that was created after the backup', async () => {
  const restoreBackup = createBackup();
  const services = { ...createTestServices(), apiBaseUrl: apiUrl, httpAdapter: sendOverHttp };
  const runtime = createAppRuntime(services);
  const lostUser = await signInWithCode(runtime, '+959791234567');
  lostUser.recipes.createRecipe(buildRecipeContent({ name: 'After the backup' }));
  await syncInOrder(lostUser);

  await restoreBackup();
  await expect(lostUser.api.get('/profile')).rejects.toThrow('401');
  const newUser = await signInWithCode(runtime, '+959791234567');
  await syncInOrder(newUser);

  const { data } = await newUser.api.get('/sync/pull');
  expect(data.recipes.map(({ revisions }) => revisions[0].content.name)).toEqual([
    'After the backup',
  ]);
});
