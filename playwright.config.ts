import {defineConfig} from '@playwright/test';
import {CHROMIUM_ARGUMENTS, findChromium} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    // globalSetup assigns PREVIEW_URL before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium(), args: CHROMIUM_ARGUMENTS},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testMatch: 'screenshots/capture.ts',
      teardown: 'contact-sheets',
    },
    {name: 'contact-sheets', testMatch: 'screenshots/contactSheets.ts'},
  ],
});
