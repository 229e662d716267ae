import {clamp} from '../../domain/clamp';
import {normalizeHeadingDeg} from '../../domain/geo/angles';
import {projectAlongHeading} from '../../domain/geo/geodesy';
import {simulator, updateSimulator} from './simulator';

const STEP_LENGTH_M = 0.5;
const DRAG_DEG_PER_PIXEL = 0.15;

/** By `KeyboardEvent.code`, clockwise from the heading. */
const STEP_DIRECTIONS_DEG: Record<string, number> = {
  KeyW: 0,
  ArrowUp: 0,
  KeyD: 90,
  KeyS: 180,
  ArrowDown: 180,
  KeyA: 270,
};
const TURNS_DEG: Record<string, number> = {ArrowLeft: -3, ArrowRight: 3};

const isInside = ({target}: Event, selector: string): boolean =>
  target instanceof Element && target.closest(selector) !== null;

const rotatePhone = (turnDeg: number, tiltDeg: number): void => {
  const {headingDeg, pitchDeg} = simulator.getValue();
  updateSimulator({
    headingDeg: normalizeHeadingDeg(headingDeg + turnDeg),
    pitchDeg: clamp(pitchDeg + tiltDeg, -90, 90),
  });
};

const handleKeyDown = (event: KeyboardEvent): void => {
  const {code, ctrlKey, metaKey, altKey} = event;
  if (
    ctrlKey ||
    metaKey ||
    altKey ||
    isInside(event, 'input, textarea, select, [role="slider"]')
  ) {
    return;
  }
  if (code in TURNS_DEG) {
    rotatePhone(TURNS_DEG[code], 0);
  } else if (code in STEP_DIRECTIONS_DEG) {
    const {position, headingDeg} = simulator.getValue();
    const bearingDeg = headingDeg + STEP_DIRECTIONS_DEG[code];
    updateSimulator({
      position: projectAlongHeading(position, bearingDeg, STEP_LENGTH_M),
    });
  }
};

const handlePointerDown = (downEvent: PointerEvent): void => {
  if (!isInside(downEvent, '[data-testid="ar-surface"]')) {
    return;
  }
  let previous = downEvent;
  const handlePointerMove = (event: PointerEvent) => {
    rotatePhone(
      (previous.x - event.x) * DRAG_DEG_PER_PIXEL,
      (event.y - previous.y) * DRAG_DEG_PER_PIXEL,
    );
    previous = event;
  };
  const drag = new AbortController();
  const options = {capture: true, signal: drag.signal};
  window.addEventListener('pointermove', handlePointerMove, options);
  window.addEventListener('pointerup', () => drag.abort(), options);
  window.addEventListener('pointercancel', () => drag.abort(), options);
};

/** Dragging the camera picture looks around; the keys walk and turn. */
export const installPoseControls = (): void => {
  window.addEventListener('keydown', handleKeyDown);
  window.addEventListener('pointerdown', handlePointerDown, {capture: true});
};
