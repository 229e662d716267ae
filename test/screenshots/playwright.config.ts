import {defineConfig} from '@playwright/test';
import browserTestConfig from '../../playwright.config';

export default defineConfig(browserTestConfig, {
  testDir: '.',
  outputDir: '../../build/screenshot-results',
  timeout: 120_000,
  use: {
    deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
    screenshot: 'off',
  },
});
