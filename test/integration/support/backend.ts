/** Runs the real API on loopback, with a database and a Redis prefix of its own. */
import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import type { TokenPair } from '@/api/tokenManager';

import { PYTHON, SERVER_DIRECTORY } from '../../../dev/paths';
import { getApiArguments, getFlaskArguments } from '../../../dev/serverCommands';
import { createStorageEnvironment } from '../../serverStorage';

export const SECRET_KEY = 'integration-test-key-that-protects-nothing';

export async function createBackend() {
  const env = { ...process.env, ...createStorageEnvironment('integration'), SECRET_KEY };
  const stopFunctions: (() => Promise<unknown>)[] = [];
  const signInCodes = new EventEmitter();

  async function runFlask(...command: string[]) {
    const options = { cwd: SERVER_DIRECTORY, env, maxBuffer: Infinity };
    return (await promisify(execFile)(PYTHON, getFlaskArguments(...command), options)).stdout;
  }

  /** Starts one more API process, and returns its address. */
  async function startApi(overrides: Record<string, string> = {}) {
    const child = spawn(PYTHON, getApiArguments('127.0.0.1:0'), {
      cwd: SERVER_DIRECTORY,
      env: { ...env, ...overrides },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const exit = once(child, 'exit');
    stopFunctions.push(() => (child.kill(), exit));
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('Sign-in code')) signInCodes.emit('code', line.slice(-6));
    });
    const url = await new Promise<string>((resolve, reject) => {
      void exit.then(() => reject(new Error('The API exited before it listened.')));
      createInterface(child.stderr).on('line', (line) => {
        const address = /Listening at: (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    });
    await fetch(`${url}/health`);
    return url;
  }

  /** Returns the tokens of each device of each new account. */
  async function createAccounts(accountCount: number, deviceCount: number): Promise<TokenPair[][]> {
    const json = await runFlask('dev', 'sessions', String(accountCount), String(deviceCount));
    return JSON.parse(json).map((sessions: Record<string, string>[]) =>
      sessions.map((pair) => ({
        accessToken: pair.access_token,
        refreshToken: pair.refresh_token,
      })),
    );
  }

  /** Returns the next code that an API process logs. Call it before requesting the code. */
  async function waitForSignInCode(): Promise<string> {
    return (await once(signInCodes, 'code'))[0];
  }

  async function destroy() {
    await Promise.all(stopFunctions.map((stop) => stop()));
    await runFlask('dev', 'destroy', '--yes');
  }

  await runFlask('dev', 'prepare');
  return {
    databaseUrl: env.DATABASE_URL,
    runFlask,
    startApi,
    createAccounts,
    waitForSignInCode,
    destroy,
  };
}

export type Backend = Awaited<ReturnType<typeof createBackend>>;
