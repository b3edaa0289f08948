import { createTestServices } from '@test/services/createTestServices';
import { startUser } from '@test/startUser';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('signing in downloads the reference data', async () => {
  const { user } = await startUser();

  expect(user.reference.getCollection('preservatives').items).toHaveLength(4);
});

test('a failed first download is repeated when the network returns', async () => {
  const services = createTestServices();
  services.setOnline(false);
  const { user } = await startUser(services);

  services.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(user.reference.getCollection('standards').status).toBe('ready');
});

test("an editor's change arrives when the app returns to the foreground", async () => {
  const { user, services, fakeApi } = await startUser();
  services.setForeground(false);
  fakeApi.on('GET /standards', () => [{ id: 'changed' }]);

  services.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(user.reference.getCollection('standards').items).toEqual([{ id: 'changed' }]);
});
