import { startUser } from '@test/startUser';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const countSockets = (services) => services.fakeSockets.listAccessTokens().length;

it('closes the socket in the background', async () => {
  const { services } = await startUser();

  services.setForeground(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(countSockets(services)).toBe(0);
});

it('opens one socket on returning to the foreground', async () => {
  const { services } = await startUser();

  [false, true, false, true].forEach((isForeground) => services.setForeground(isForeground));
  await jest.advanceTimersByTimeAsync(0);

  expect(countSockets(services)).toBe(1);
});

it('closes the socket at sign-out', async () => {
  const { services, runtime } = await startUser();

  await runtime.endSession('signed_out');

  expect(countSockets(services)).toBe(0);
});

it('reconnects with the same token after a dropped connection', async () => {
  const { services } = await startUser();
  const tokens = services.fakeSockets.listAccessTokens();

  services.fakeSockets.close();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(services.fakeSockets.listAccessTokens()).toEqual(tokens);
});

it('refreshes the token after the server refused it', async () => {
  const { services, fakeApi } = await startUser();

  services.fakeSockets.close({ isRefused: true });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});
