/** Access to the server that globalSetup.ts started. */
import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { expect, request } from '@playwright/test';

import { PYTHON, SERVER_DIRECTORY } from '../../../dev/paths';
import { getFlaskArguments } from '../../../dev/serverCommands';

export function runFlask(...command: string[]) {
  return promisify(execFile)(PYTHON, getFlaskArguments(...command), { cwd: SERVER_DIRECTORY });
}

/** Returns the first group of the last match of the global `pattern` in the server's log. */
export async function waitForServerLog(pattern: RegExp) {
  const logFile = process.env.E2E_SERVER_LOG!;
  const findLastMatch = () => [...readFileSync(logFile, 'utf8').matchAll(pattern)].at(-1)?.[1];
  const message = `${logFile} matches ${pattern}`;
  await expect.poll(findLastMatch, { message, timeout: 60_000 }).toBeDefined();
  return findLastMatch()!;
}

/** Returns a mobile number as a baker types it: 0979 and seven digits. */
export function createPhone() {
  return `0979${randomInt(1_000_000, 10_000_000)}`;
}

/** Returns the latest code sent to `phone`. After a resend, wait for the response first. */
export function readSignInCode(phone: string) {
  return waitForServerLog(new RegExp(`Sign-in code for \\+95${phone.slice(1)}: (\\d{6})`, 'g'));
}

function createApiClient(accessToken?: string) {
  return request.newContext({
    baseURL: process.env.E2E_API_URL,
    failOnStatusCode: true,
    // gunicorn closes an idle connection after 2 seconds, which would race with its reuse.
    extraHTTPHeaders: {
      Connection: 'close',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
  });
}

export interface AccountOptions {
  phone: string;
  language: string;
  role: 'user' | 'editor';
  hasAcceptedDisclaimer: boolean;
}

/** Signs in through the API. `api` sends this session's access token. */
export async function signInThroughApi(options: AccountOptions) {
  const { phone, language } = options;
  const publicApi = await createApiClient();
  await publicApi.post('/auth/code', { data: { phone, language } });
  const code = await readSignInCode(phone);
  const response = await publicApi.post('/auth/verify', { data: { phone, code, language } });
  const { accessToken, refreshToken } = await response.json();
  await publicApi.dispose();

  if (options.role === 'editor') await runFlask('editor', 'grant', phone);
  const api = await createApiClient(accessToken);
  const data = options.hasAcceptedDisclaimer ? { disclaimerAccepted: true } : {};
  const profile = await (await api.patch('/profile', { data })).json();
  return { api, profile, refreshToken: refreshToken as string };
}
