export function resolveApiBaseUrl(configuredUrl: string | undefined, isRelease: boolean): string {
  if (!configuredUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');
  }
  if (isRelease && !configuredUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build: ${configuredUrl}`);
  }
  return configuredUrl.replace(/\/$/, '');
}
