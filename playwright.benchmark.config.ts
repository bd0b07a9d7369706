import { defineConfig } from '@playwright/test';

import config from './playwright.config';

export default defineConfig(config, { testMatch: '*.benchmark.ts', workers: 1 });
