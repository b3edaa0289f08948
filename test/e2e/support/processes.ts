import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import path from 'node:path';

import { PYTHON, SERVER_DIRECTORY } from '../../../dev/paths';
import { getApiArguments, getWorkerArguments } from '../../../dev/serverCommands';
import { waitForServerLog } from './server';

/** Resolves when the process has exited. */
export type StopProcess = (signal?: NodeJS.Signals) => Promise<unknown>;

/** Starts a process whose output goes to the server's log. */
export function startProcess(command: string, args: string[], options: SpawnOptions): StopProcess {
  const log = openSync(process.env.E2E_SERVER_LOG!, 'a');
  const child = spawn(command, args, { ...options, stdio: ['ignore', log, log] });
  closeSync(log);
  const exit = once(child, 'exit');
  return (signal) => {
    child.kill(signal);
    return exit;
  };
}

export function startApi(): StopProcess {
  return startProcess(PYTHON, getApiArguments('127.0.0.1:0'), { cwd: SERVER_DIRECTORY });
}

export function startWorker(stateDirectory: string): StopProcess {
  const args = getWorkerArguments(path.join(stateDirectory, 'beat'));
  return startProcess(PYTHON, args, { cwd: SERVER_DIRECTORY });
}

/** Returns the address of the API that `startApi` started. */
export async function waitForApi() {
  const apiUrl = await waitForServerLog(/Listening at: (\S+)/g);
  // The socket accepts connections before the app has loaded, so this waits for the app.
  await fetch(`${apiUrl}/health`);
  return apiUrl;
}
