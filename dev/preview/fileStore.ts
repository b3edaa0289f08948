import type { FileStore } from '@/services/fileStore';

const CACHE_NAME = 'files';

async function readFile(path: string): Promise<Response> {
  const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`File ${path} does not exist.`);
  return response;
}

async function listFilePaths(directory: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  const paths = requests.map(({ url }) => new URL(url).pathname.slice(1));
  return paths.filter((path) => path.startsWith(`${directory}/`));
}

/** Keeps the files in the browser's Cache Storage, so that they survive a reload. */
export const cacheFileStore: FileStore = {
  async writeFile(path, content) {
    await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(content));
  },
  async readText(path) {
    return (await readFile(path)).text();
  },
  async getUri(path) {
    return URL.createObjectURL(await (await readFile(path)).blob());
  },
  async listDirectory(path) {
    const relativePaths = (await listFilePaths(path)).map((file) => file.slice(path.length + 1));
    return [...new Set(relativePaths.map((file) => file.replace(/\/.*/, '')))];
  },
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    await Promise.all((await listFilePaths(path)).map((file) => cache.delete(`/${file}`)));
  },
};
