/** Exports the Android and iOS bundles, and fails if either contains development or test code. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo';
import { ROOT_DIRECTORY } from './paths';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const UNSHIPPED_SOURCE = /^\/(dev|test|benchmarks|server)\/|^\/(app|src)\/.*\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readOutputJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Content;
}

function checkBundle(platform: string): void {
  const bundle = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform]?.bundle;
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map lacks /index.ts, so its paths cannot be checked.`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}.`);
  }
  console.log(`dist/${bundle}: ${sources.length} modules, none from dev/ or test/`);
}

// The app config refuses a release bundle without an HTTPS address.
process.env.EXPO_PUBLIC_API_URL ??= 'https://api.example.invalid';

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo('export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY);
PLATFORMS.forEach(checkBundle);
