/** A backend with its own PostgreSQL and Redis servers, which a test may stop and start. */
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/paths';
import { getRedisArguments } from '../../serverStorage';
import { getFreePort } from './network';
import { startApi, startProcess, startWorker, waitForApi, type StopProcess } from './processes';
import { runFlask } from './server';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 60_000;

function readOutput(command: string, ...args: string[]) {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

function waitForSuccess(command: string, ...args: string[]) {
  const options = { message: `${command} succeeds`, timeout: START_TIMEOUT_MS };
  return expect.poll(() => spawnSync(command, args).status, options).toBe(0);
}

function createService(launch: () => StopProcess, stopSignal: NodeJS.Signals, waitUntilReady?) {
  let stopProcess: StopProcess | undefined;
  return {
    /** Does nothing while the service runs. */
    async start() {
      stopProcess ??= launch();
      await waitUntilReady?.();
    },
    async stop() {
      await stopProcess?.(stopSignal);
      stopProcess = undefined;
    },
  };
}

/** PostgreSQL refuses to run as root. */
function getPostgresOwner() {
  const userArguments = process.getuid!() === 0 ? ['postgres'] : [];
  const getId = (option: string) => Number(readOutput('id', option, ...userArguments));
  return { uid: getId('-u'), gid: getId('-g') };
}

function createPostgres(directory: string, port: string) {
  const binDirectory = readOutput('pg_config', '--bindir');
  const options = { ...getPostgresOwner(), cwd: directory };
  chownSync(directory, options.uid, options.gid);
  const initArguments = ['-D', 'postgres', '-U', 'postgres', '--auth', 'trust', '--no-sync'];
  execFileSync(path.join(binDirectory, 'initdb'), initArguments, options);
  const args = ['-D', 'postgres', '-h', HOST, '-p', port, '-k', ''];
  return createService(
    () => startProcess(path.join(binDirectory, 'postgres'), args, options),
    // An immediate shutdown: connections are cut, and the next start runs crash recovery.
    'SIGQUIT',
    () => waitForSuccess(path.join(binDirectory, 'pg_isready'), '-h', HOST, '-p', port),
  );
}

function createRedis(directory: string, port: string) {
  return createService(
    () => startProcess('redis-server', getRedisArguments(port), { cwd: directory }),
    'SIGKILL',
    () => waitForSuccess('redis-cli', '-h', HOST, '-p', port, 'ping'),
  );
}

/** Points this process's devices and server helpers at the new backend. */
export async function createPrivateBackend() {
  const directory = mkdtempSync(path.join(tmpdir(), 'montsaya-'));
  const [postgresPort, redisPort] = await Promise.all([getFreePort(), getFreePort()]);
  Object.assign(process.env, {
    DATABASE_URL: `postgresql://postgres@${HOST}:${postgresPort}/montsaya`,
    REDIS_URL: `redis://${HOST}:${redisPort}`,
    E2E_SERVER_LOG: path.join(ROOT_DIRECTORY, 'test-results', `server-${process.pid}.log`),
  });
  const postgres = createPostgres(directory, postgresPort);
  const redis = createRedis(directory, redisPort);
  const worker = createService(() => startWorker(directory), 'SIGTERM');
  const api = createService(startApi, 'SIGTERM', async () => {
    process.env.E2E_API_URL = await waitForApi();
  });

  return {
    postgres,
    redis,
    worker,
    async start() {
      await Promise.all([postgres.start(), redis.start()]);
      await runFlask('dev', 'prepare');
      await Promise.all([api.start(), worker.start()]);
    },
    async destroy() {
      await Promise.all([api.stop(), worker.stop()]);
      await Promise.all([postgres.stop(), redis.stop()]);
      rmSync(directory, { recursive: true });
    },
  };
}

export type PrivateBackend = Awaited<ReturnType<typeof createPrivateBackend>>;
