import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

/** The project uses none of Expo's hosted services, so the CLI need not contact them. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    // The list of exported assets on stdout runs to hundreds of lines.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
