import {defineConfig} from '@playwright/test';
import {findChromium} from './test/e2e/support/findChromium';

const PORT = process.env.PORT ?? '5199';
const baseURL = `http://127.0.0.1:${PORT}`;
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel error';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  // A build loads in a few requests and never reloads the page. Development
  // mode keeps React's warnings, which fail a test.
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
    cwd: __dirname,
    env: {PORT, NODE_ENV: 'development'},
    url: baseURL,
    timeout: 180_000,
  },
});
