import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

const phone = (width: number, height: number) => ({
  viewport: { width, height },
  deviceScaleFactor: 2,
});

export default defineConfig(base, {
  testDir: '.',
  testIgnore: [],
  projects: [
    { name: 'light', use: phone(390, 844) },
    { name: 'dark', use: { ...phone(360, 780), colorScheme: 'dark' } },
    { name: 'small', use: phone(320, 568) },
    {
      name: 'large-text',
      use: phone(390, 844),
      metadata: { switches: 'text=200' },
    },
    { name: 'tablet', use: phone(820, 1180) },
  ],
});
