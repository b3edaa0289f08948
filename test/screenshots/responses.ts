import type { Device } from './fixtures';

/** Matches `path` with any query string. */
function matchPath(device: Device, path: string) {
  return (url: URL) => url.origin === device.apiUrl && url.pathname === path;
}

export function serveJson(device: Device, path: string, json: unknown, status = 200) {
  return device.page.route(matchPath(device, path), (route) => route.fulfill({ status, json }));
}

export function serveError(
  device: Device,
  path: string,
  code = 'service_unavailable',
  status = 503,
) {
  return serveJson(device, path, { code }, status);
}

/** Leaves each request for `path` pending. */
export function holdRequests(device: Device, path: string) {
  return device.page.route(matchPath(device, path), () => undefined);
}
