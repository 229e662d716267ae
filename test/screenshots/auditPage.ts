import type {Page} from '@playwright/test';

const AXE_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'select-name',
];

/** Runs in the page. A low-confidence plate is faint by design. */
const findAxeViolations = async (runOnly: string[]) => {
  const {violations} = await window.axe.run(
    {exclude: ['[data-testid="number-plate"]', '[aria-hidden="true"]']},
    {runOnly, resultTypes: ['violations']},
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({target, html, any: checks}) => {
      const text = document.querySelector(target[0])?.textContent || html;
      return `${id}: "${text.slice(0, 80)}": ${checks[0]?.message}`;
    }),
  );
};

/** Runs in the page. */
const findControlViolations = (controls: HTMLElement[]) => {
  const MIN_TOUCH_SIZE = 44;
  return controls.flatMap(control => {
    const name = control.ariaLabel ?? control.textContent;
    const {width, height} = control.getBoundingClientRect();
    const size = [width, height].map(Math.round);
    const violations = [];
    if (!control.matches('[role], a, button, input, select, textarea')) {
      violations.push(`role: "${name}" has none`);
    }
    if (Math.min(...size) < MIN_TOUCH_SIZE) {
      violations.push(`target-size: "${name}" is ${size.join(' × ')} dp`);
    }
    return violations;
  });
};

/** Runs in the page. Offsets ignore transforms, so a swiped row is not an overflow. */
const findOverflowViolations = (texts: HTMLElement[]) => {
  const getLeft = (element: HTMLElement | null): number =>
    element ? element.offsetLeft + getLeft(element.offsetParent) : 0;
  const isInHorizontalScroller = (element: HTMLElement | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return texts
    .filter(text => {
      const isTruncated = getComputedStyle(text).textOverflow === 'ellipsis';
      const left = getLeft(text);
      const right = left + (isTruncated ? text.offsetWidth : text.scrollWidth);
      return (
        (left < -1 || right > window.innerWidth + 1) &&
        !isInHorizontalScroller(text)
      );
    })
    .map(text => `overflow: "${text.textContent}" extends beyond the screen`);
};

const CONTROLS =
  '[tabindex="0"], [role="slider"], a, button, input, select, textarea';

// Plates and bubbles are anchored in the world or on a map, and can leave the screen.
const TEXTS =
  'div[dir]:not([data-testid="number-plate"] *, [data-testid="memo-bubble"] *), [role="heading"]';

/** One message for each control without a role, a name or a 44 dp target, and each faint or overflowing text. */
export const auditPage = async (page: Page): Promise<string[]> => {
  const locateVisible = (selector: string) =>
    page.locator(
      `:is(${selector}):not([aria-hidden="true"], [aria-hidden="true"] *):visible`,
    );
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  return [
    ...(await page.evaluate(findAxeViolations, AXE_RULES)),
    ...(await locateVisible(CONTROLS).evaluateAll(findControlViolations)),
    ...(await locateVisible(TEXTS).evaluateAll(findOverflowViolations)),
  ];
};
