import {join} from 'node:path';
import type {Page} from '@playwright/test';
import type {AppDriver} from '../e2e/support/appDriver';
import {expect, test} from '../e2e/support/fixtures';
import {auditPage} from './auditPage';
import {selectVariants, type Variant} from './variants';

const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');

type StateFixtures = {app: AppDriver; page: Page; allowedErrors: RegExp[]};

type StateOptions = {isKeyboardOpen?: boolean};

/** Runs in the page. Once a state is reached, no long timer may dismiss its toast or end its wait. */
const installTimerSuppression = () => {
  const MIN_SUPPRESSED_DELAY_MS = 1000;
  const nativeSetTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs = 0, ...parameters) =>
    nativeSetTimeout(() => {
      if (!window.isStateReached || delayMs < MIN_SUPPRESSED_DELAY_MS) {
        callback(...parameters);
      }
    }, delayMs);
};

/** Runs in the page. Resolves when the DOM has stopped changing, or at the timeout if it never does. */
const waitUntilStable = async () => {
  const STABLE_FRAME_COUNT = 15;
  const deadlineMs = performance.now() + 3000;
  let frameCount = 0;
  const observer = new MutationObserver(() => (frameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  while (frameCount++ < STABLE_FRAME_COUNT && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
};

const applyVariant = async (
  app: AppDriver,
  page: Page,
  {languageTag, colorScheme, phoneSize, fontScale}: Variant,
  options: StateOptions,
) => {
  const previousState = await app.getSimulator();
  await page.emulateMedia({colorScheme});
  await app.setPhoneSize(phoneSize, options);
  await app.setSimulator({languageTag, fontScale});
  if (languageTag !== previousState.languageTag) {
    // The app reads the device language when it returns to the foreground.
    await app.goToBackground();
    await app.goToForeground();
  }
  await page.evaluate(waitUntilStable);
};

/**
 * Declares a screen state. `reachState` runs once, in English; each variant is
 * then applied to the running app, saved as `name.variant.png` and audited.
 */
export const captureState = (
  name: string,
  reachState: (fixtures: StateFixtures) => Promise<void>,
  options: StateOptions = {},
) =>
  test(name, async ({app, page, allowedErrors}) => {
    await page.addInitScript(installTimerSuppression);
    await reachState({app, page, allowedErrors});
    await page.evaluate(() => (window.isStateReached = true));
    for (const variant of selectVariants()) {
      await applyVariant(app, page, variant, options);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
      });
      expect.soft(await auditPage(page), variant.name).toEqual([]);
    }
  });
