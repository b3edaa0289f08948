import { defineConfig } from '@playwright/test';

import type { AppOptions } from '../e2e/fixtures';
import { createBaseConfig } from '../e2e/support/baseConfig';

export default defineConfig<AppOptions>(createBaseConfig('screenshots'), {
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'my-light', use: { language: 'my', colorScheme: 'light' } },
    { name: 'my-dark', use: { language: 'my', colorScheme: 'dark' } },
    { name: 'en-light', use: { language: 'en', colorScheme: 'light' } },
    { name: 'en-dark', use: { language: 'en', colorScheme: 'dark' } },
    { name: 'my-320', use: { language: 'my', viewport: { width: 320, height: 568 } } },
  ],
});
