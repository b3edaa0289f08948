import { randomUUID } from 'node:crypto';

/** Returns the server's settings for a database and a Redis prefix that no other run uses. */
export function createStorageEnvironment(suiteName: string) {
  const runName = `montsaya_${suiteName}_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = runName;
  return { DATABASE_URL: databaseUrl.href, REDIS_PREFIX: runName };
}

/** For a `redis-server` on loopback that stores nothing, so a restart empties the task queue. */
export function getRedisArguments(port: string) {
  return ['--bind', '127.0.0.1', '--port', port, '--save', ''];
}
