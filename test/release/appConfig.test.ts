import { spawnSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../../dev/expo';
import { ROOT_DIRECTORY } from '../../dev/paths';

const INTROSPECT_ARGUMENTS = ['config', '--type', 'introspect', '--json'];

function introspectRelease(apiUrl: string) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...INTROSPECT_ARGUMENTS], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

test.each(['http://api.example.invalid', ''])('a release refuses the API address "%s"', (url) => {
  const { status, stderr } = introspectRelease(url);

  expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an HTTPS address');
  expect(status).toBe(1);
});

describe('the native configuration of a release', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const { stdout } = introspectRelease('https://api.example.invalid');
    const { android, ios } = JSON.parse(stdout)._internal.modResults;
    manifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  test("adds to the libraries' Android permissions only those that the app uses", () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => [$['android:name'], $['android:maxSdkVersion']]);

    expect(permissions).toEqual([
      ['android.permission.INTERNET', undefined],
      ['android.permission.VIBRATE', undefined],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '28'],
    ]);
  });

  test('describes only the iOS permissions that the app uses', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // A build phase of expo-dev-launcher removes it from every configuration but Debug.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('allows no cleartext on Android', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  test('allows no cleartext on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});
