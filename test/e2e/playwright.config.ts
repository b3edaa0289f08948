import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/baseConfig';

export default defineConfig(createBaseConfig('e2e'));
