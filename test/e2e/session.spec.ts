import { expect, test, type Device } from './fixtures';

function waitForProfileResponse({ page, apiUrl }: Device) {
  return page.waitForResponse(`${apiUrl}/profile`);
}

test('a session survives a restart without a network', async ({ page, device }) => {
  const firstResponse = waitForProfileResponse(device);
  await device.signIn();
  await firstResponse;
  await device.goOffline();
  await page.reload();

  const responseAfterReconnect = waitForProfileResponse(device);
  await device.goOnline();

  expect((await responseAfterReconnect).status()).toBe(200);
});

test('a second phone signs in to the same account', async ({ device, openDevice }) => {
  const { phone, profile } = await device.signIn();
  const secondDevice = await openDevice();

  const response = waitForProfileResponse(secondDevice);
  await secondDevice.signIn({ phone });

  expect(await (await response).json()).toMatchObject({ id: profile.id });
});
