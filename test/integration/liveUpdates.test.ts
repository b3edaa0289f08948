import { spawn } from 'node:child_process';
import { once } from 'node:events';

import axios from 'axios';

import { openSocket } from '@/services/device/openSocket';
import { buildRecipeContent } from '@test/fixtures/records';

import { getFreePort } from '../e2e/support/network';
import { getRedisArguments } from '../serverStorage';
import { createBackend } from './support/backend';
import { signInClient } from './support/client';
import { resignToken } from './support/tokens';

let backend;
let accounts;
const cleanups = [];

beforeAll(async () => {
  backend = await createBackend();
  accounts = await backend.createAccounts(10, 2);
});

afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));
afterAll(() => backend.destroy());

/** Resolves once the server has accepted or refused the socket. */
function connectSocket(apiBaseUrl, accessToken) {
  const socket = { events: [] };
  return new Promise((resolve) => {
    socket.closed = new Promise((resolveClosed) => {
      const close = openSocket({
        apiBaseUrl,
        accessToken,
        onOpen: () => resolve(socket),
        onEvent: (event) => socket.events.push(event),
        onClose(isRefused) {
          resolveClosed({ isRefused });
          resolve(socket);
        },
      });
      cleanups.push(close);
    });
  });
}

/** Starts a device, and resolves when its socket is open and its first sync is over. */
async function startDevice(apiUrl, tokenPair) {
  const client = await signInClient(apiUrl, tokenPair);
  const opened = new Promise((resolve) => client.liveUpdates.subscribe('records_changed', resolve));
  cleanups.push(client.sync.start(), client.liveUpdates.start());
  await opened;
  await client.sync.syncNow();
  return client;
}

function waitForRecipe({ recipes }, id) {
  return new Promise((resolve) => {
    recipes.records.state.subscribe(() => recipes.getRecipe(id) && resolve(recipes.getRecipe(id)));
  });
}

describe('with two API processes', () => {
  let firstUrl;
  let secondUrl;

  beforeAll(async () => {
    [firstUrl, secondUrl] = await Promise.all([backend.startApi(), backend.startApi()]);
  });

  it('shows a save on a device that is connected to the other process', async () => {
    const [writerTokens, readerTokens] = accounts.pop();
    const reader = await startDevice(secondUrl, readerTokens);
    const writer = await startDevice(firstUrl, writerTokens);

    const id = writer.recipes.createRecipe(buildRecipeContent());

    expect(await waitForRecipe(reader, id)).toMatchObject({ name: 'Milk bread' });
  });

  it("sends nothing to another user's socket", async () => {
    const [otherUserTokens] = accounts.pop();
    const otherUserSocket = await connectSocket(secondUrl, otherUserTokens.accessToken);
    const writer = await startDevice(firstUrl, accounts.pop()[0]);

    writer.recipes.createRecipe(buildRecipeContent());
    await writer.sync.syncNow();
    // Redis delivers in order, so an event would have arrived before this disconnection.
    await axios.post(`${firstUrl}/auth/sign-out`, otherUserTokens);
    await otherUserSocket.closed;

    expect(otherUserSocket.events).toEqual([]);
  });

  it('closes a socket on the other process at sign-out', async () => {
    const [tokens] = accounts.pop();
    const socket = await connectSocket(secondUrl, tokens.accessToken);

    await axios.post(`${firstUrl}/auth/sign-out`, tokens);

    expect(await socket.closed).toEqual({ isRefused: false });
  });

  it('closes a socket on the other process at account deletion', async () => {
    const [deleterTokens, otherTokens] = accounts.pop();
    const socket = await connectSocket(secondUrl, otherTokens.accessToken);

    await (await signInClient(firstUrl, deleterTokens)).api.delete('/account');

    expect(await socket.closed).toEqual({ isRefused: false });
  });

  it('closes a socket when its token expires', async () => {
    const [{ accessToken }] = accounts.pop();

    const socket = await connectSocket(firstUrl, resignToken(accessToken, Date.now() / 1000 + 5));

    expect(await socket.closed).toEqual({ isRefused: false });
  });

  it.each(['not-a-token', '', 42])('refuses the token %j', async (token) => {
    const socket = await connectSocket(firstUrl, token);

    expect(await socket.closed).toEqual({ isRefused: true });
  });
});

it('syncs two devices after Redis has stopped', async () => {
  const port = await getFreePort();
  const redis = spawn('redis-server', getRedisArguments(port));
  cleanups.push(() => redis.kill());
  const apiUrl = await backend.startApi({ REDIS_URL: `redis://127.0.0.1:${port}` });
  const [writer, reader] = await Promise.all(
    accounts.pop().map((tokens) => startDevice(apiUrl, tokens)),
  );

  redis.kill();
  await once(redis, 'exit');
  const id = writer.recipes.createRecipe(buildRecipeContent());

  expect(await waitForRecipe(reader, id)).toMatchObject({ name: 'Milk bread' });
});
