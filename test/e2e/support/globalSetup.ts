/** Starts the preview, the API and the worker on free ports, with a database of their own. */
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { runExpo } from '../../../dev/expo';
import { ROOT_DIRECTORY } from '../../../dev/paths';
import { createStorageEnvironment } from '../../serverStorage';
import { listenOnFreePort } from './network';
import { startApi, startWorker, waitForApi } from './processes';
import { runFlask } from './server';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/dist');

type Cleanup = () => unknown;

function exportPreview() {
  if (process.env.REUSE_PREVIEW && existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))) return;
  runExpo('export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev/preview');
}

async function servePreview(): Promise<Cleanup> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${await listenOnFreePort(server)}`;
  return () => server.close().closeAllConnections();
}

/** Playwright passes `process.env` on to the test workers. */
function configureServer(logFile: string) {
  Object.assign(process.env, createStorageEnvironment('e2e'), { E2E_SERVER_LOG: logFile });
}

export default async function startServers() {
  exportPreview();

  const logFile = path.join(ROOT_DIRECTORY, 'test-results', `server-${process.pid}.log`);
  mkdirSync(path.dirname(logFile), { recursive: true });
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'montsaya-'));
  configureServer(logFile);

  const cleanups: Cleanup[] = [() => rmSync(temporaryDirectory, { recursive: true })];
  async function stopServers() {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  try {
    cleanups.push(() => runFlask('dev', 'destroy', '--yes'));
    await runFlask('dev', 'prepare');
    cleanups.push(await servePreview());
    cleanups.push(startApi(), startWorker(temporaryDirectory));
    process.env.E2E_API_URL = await waitForApi();
  } catch (error) {
    await stopServers().catch(console.error);
    throw error;
  }
  return stopServers;
}
