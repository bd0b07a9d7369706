import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined makes Playwright use the browser of `npx playwright install chromium`. */
function findChromium(): string | undefined {
  return CHROMIUM_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? [])[0];
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    // Looping animations use a whole core per page without a GPU.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'API',
      command: '.venv/bin/python -m dev.e2e',
      cwd: 'server',
      env: { PORT: API_PORT },
      url: `${API_URL}/health`,
      timeout: 120_000,
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      name: 'Preview',
      command: `npx expo export dev --platform web && npx serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      timeout: 900_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
