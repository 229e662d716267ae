import type {CDPSession, Page} from '@playwright/test';
import type {SimulatorState} from '../../../dev/simulator/simulatorState';
import {DAY_MS} from '../../../domain/durations';
import type {Settings} from '../../../models/settings';
import {buildReturningUserRows} from '../../returningUser';

/** Screen sizes, safe-area insets and keyboard heights of three iPhones, in dp. */
const PHONES = {
  small: {width: 320, height: 568, top: 20, bottom: 0, keyboardHeight: 260},
  medium: {width: 390, height: 844, top: 47, bottom: 34, keyboardHeight: 336},
  large: {width: 430, height: 932, top: 59, bottom: 34, keyboardHeight: 346},
};

type PhoneSize = keyof typeof PHONES;

type OpenOptions = {
  /** Starts at Welcome, with no permission granted. */
  isFreshInstall?: boolean;
  /** Days since a returning user's trial began: 30 or more is free mode. */
  trialAgeDays?: number;
  settings?: Partial<Settings>;
  /** Further storage rows. */
  rows?: Record<string, string>;
  simulator?: Partial<SimulatorState>;
};

const createSeed = ({
  isFreshInstall,
  trialAgeDays = 0,
  settings,
  rows,
  simulator,
}: OpenOptions) =>
  isFreshInstall
    ? {rows: {...rows}, state: {...simulator}}
    : {
        rows: {
          ...buildReturningUserRows(
            Date.now() - trialAgeDays * DAY_MS,
            settings,
          ),
          ...rows,
        },
        state: {
          cameraPermission: 'granted',
          locationPermission: 'granted',
          ...simulator,
        },
      };

export const createAppDriver = (page: Page, session: CDPSession) => {
  const waitUntilMounted = () =>
    page
      .locator('#root > *')
      .first()
      .waitFor({state: 'attached', timeout: 30_000});

  const setSimulator = (changes: Partial<SimulatorState>) =>
    page.evaluate(state => window.testHooks.updateSimulator(state), changes);

  const seedStorage = async (options: OpenOptions = {}) => {
    // Storage can be written only from a document of the app's origin.
    await page.route('/blank', route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    );
    await page.goto('/blank');
    await page.evaluate(seed => {
      sessionStorage.setItem('seed', JSON.stringify(seed));
    }, createSeed(options));
  };

  return {
    seedStorage,
    /** By default as a returning user on the first day of the trial, at the demo terrace. */
    open: async (options: OpenOptions = {}) => {
      await seedStorage(options);
      await page.goto('/app.html');
      await waitUntilMounted();
    },
    /** Keeps storage and the simulator's state. */
    restart: async () => {
      await page.reload();
      await waitUntilMounted();
    },
    goToBackground: () => setSimulator({isInBackground: true}),
    goToForeground: () => setSimulator({isInBackground: false}),
    setSimulator,
    getSimulator: () =>
      page.evaluate(() => window.testHooks.simulator.getValue()),
    getDeviceOutput: () => page.evaluate(() => window.testHooks.deviceOutput),
    getStoredRows: () =>
      page.evaluate(async () => {
        const {database} = window.testHooks;
        return database.getMany(await database.getAllKeys());
      }),
    /** With `isKeyboardOpen`, the viewport is the part of the screen above the keyboard. */
    setPhoneSize: async (size: PhoneSize, {isKeyboardOpen = false} = {}) => {
      const {width, height, top, bottom, keyboardHeight} = PHONES[size];
      await page.setViewportSize({
        width,
        height: isKeyboardOpen ? height - keyboardHeight : height,
      });
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: {top, bottom: isKeyboardOpen ? 0 : bottom},
      });
    },
  };
};

export type AppDriver = ReturnType<typeof createAppDriver>;
