import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@lailo/dev/stack/chromium.ts';

export default defineConfig({
  globalSetup: '../dev/stack/serve-app.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A journey that passes only the second time is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'zh-TW',
    timezoneId: 'Asia/Taipei',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    { name: 'screenshots', testDir: './screenshots' },
  ],
});
