import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/paths';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH.');
  return executablePath;
}

export function createBaseConfig(suiteName: string): PlaywrightTestConfig {
  return {
    testMatch: '*.spec.ts',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', suiteName),
    globalSetup: require.resolve('./globalSetup'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      timezoneId: 'Asia/Yangon',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
    },
  };
}
