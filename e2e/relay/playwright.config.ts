import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: ['./startTurnServer.ts', '../support/globalSetup.ts'],
  projects: [{name: 'relay', testMatch: 'call.ts'}],
});
