const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, which would press the control under it. A finger's does not. */
export const installTouchEmulation = (): void => {
  let start = {x: 0, y: 0};
  window.addEventListener('pointerdown', event => (start = event), true);
  window.addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click from the keyboard.
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (event.detail > 0 && distance > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    true,
  );
};
