const HTTPS_URL = /^https:\/\/[^\s/\\]\S*$/i;
// A second leading slash would name another host.
const IN_APP_PATH = /^\/(?!\/)[\w\-/]*(\?[\w\-=&]*)?$/;
const SERVER_IMAGE_PATH = /^\/images\/[\w-]+$/;

export type LinkKind = 'https' | 'in_app' | 'blocked';

export function classifyLink(href: string): LinkKind {
  if (HTTPS_URL.test(href)) return 'https';
  return IN_APP_PATH.test(href) ? 'in_app' : 'blocked';
}

export interface ImageSource {
  uri: string;
  width?: number;
  height?: number;
}

/** Returns undefined for any `path` that is not one of the API's images. */
export function resolveServerImage(apiBaseUrl: string, path: string): ImageSource | undefined {
  return SERVER_IMAGE_PATH.test(path) ? { uri: `${apiBaseUrl}${path}` } : undefined;
}
