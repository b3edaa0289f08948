import { defineConfig } from '@playwright/test';

import type { AppOptions } from '../e2e/fixtures';
import { createBaseConfig } from '../e2e/support/baseConfig';
import type { ScreenshotOptions } from './fixtures';

export default defineConfig<AppOptions & ScreenshotOptions>(createBaseConfig('screenshots'), {
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'my-light', use: { language: 'my', colorScheme: 'light' } },
    { name: 'my-dark', use: { language: 'my', colorScheme: 'dark' } },
    { name: 'en-light', use: { language: 'en', colorScheme: 'light' } },
    { name: 'en-dark', use: { language: 'en', colorScheme: 'dark' } },
    { name: 'my-320', use: { language: 'my', viewport: { width: 320, height: 568 } } },
    {
      name: 'my-large-text',
      use: {
        language: 'my',
        viewport: { width: 360, height: 740 },
        isMobile: true,
        textScale: 1.5,
      },
    },
  ],
});
