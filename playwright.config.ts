import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/tools/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Real photos are decoded in software, on as few as two cores.
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 60_000,
  },
});
