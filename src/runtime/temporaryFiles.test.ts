import { startUser } from '@test/startUser';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each(['signed_out', 'account_deleted'])(
  'a session that ends with %s deletes the temporary files',
  async (reason) => {
    const { runtime, services } = await startUser();

    await runtime.endSession(reason);

    expect(services.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  },
);

test('a failed deletion of the temporary files does not stop the sign-out', async () => {
  const { runtime, services } = await startUser();
  services.deleteTemporaryFiles.mockRejectedValue(new Error('Permission denied'));

  await runtime.endSession('signed_out');

  expect(runtime.currentUser.getState()).toBeNull();
});
