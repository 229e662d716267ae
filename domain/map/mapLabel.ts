import type {ScreenPoint} from '../geo/projection';

/** Centred on `x`, `y`; `angleDeg` is clockwise, in [-90, 90]. */
export type MapLabel = ScreenPoint & {text: string; angleDeg: number};

const FULL_WIDTH_CHARACTER = /[\u3000-\uffff]/;

export const estimateTextWidth = (text: string, fontSize: number): number =>
  text.length * fontSize * (FULL_WIDTH_CHARACTER.test(text) ? 1 : 0.6);

export const getScreenDistance = (from: ScreenPoint, to: ScreenPoint): number =>
  Math.hypot(to.x - from.x, to.y - from.y);
