import {test as baseTest, expect} from '@playwright/test';
import {createAppDriver, type AppDriver} from './appDriver';

const NON_LOOPBACK_URL = /^https?:\/\/(?!127\.0\.0\.1[:/])/;

/** Errors that libraries log only in a browser. */
const BROWSER_ONLY_ERRORS = [
  /non-boolean attribute[^]*collapsable/,
  // Chromium logs the tile server's reply for a tile that it does not cover.
  /Failed to load resource.*404.*\/16\/\d+\/\d+$/,
];

const DISABLED_CHROMIUM_FEATURES = [
  // Each new context would load these hidden pages, for over 1 s of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // From Playwright's own list, which this one replaces.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

type Fixtures = {
  app: AppDriver;
  /** A page error, or a console error that matches none of these, fails the test. */
  allowedErrors: RegExp[];
};

export const test = baseTest.extend<Fixtures>({
  launchOptions: ({launchOptions}, provide) =>
    provide({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
      ],
    }),

  context: async ({context}, provide) => {
    await context.route(NON_LOOPBACK_URL, route => route.abort());
    // Without these two, React skips its DevTools tracing of each render. Its warnings remain.
    await context.addInitScript(
      'console.timeStamp = console.createTask = undefined',
    );
    await provide(context);
  },

  app: async ({context, page}, provide) => {
    const app = createAppDriver(page, await context.newCDPSession(page));
    await app.setPhoneSize('medium');
    await provide(app);
  },

  allowedErrors: [
    async ({page}, provide) => {
      const patterns = [...BROWSER_ONLY_ERRORS];
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        const text = `${message.text()} at ${message.location().url}`;
        if (
          message.type() === 'error' &&
          !patterns.some(pattern => pattern.test(text))
        ) {
          errors.push(text);
        }
      });
      await provide(patterns);
      expect(errors, 'page errors and console errors').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
