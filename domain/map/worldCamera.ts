import {clamp} from '../clamp';
import type {ScreenPoint} from '../geo/projection';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;

const WORLD_SIZE_AT_ZOOM_0 = 256;

/** dp. */
export type MapSize = {width: number; height: number};

/** Web Mercator, from (0, 0) in the north-west to (1, 1) in the south-east. */
export type WorldPoint = {x: number; y: number};

/** A MapCamera in the form that gestures and animations change on the UI thread. */
export type WorldCamera = WorldPoint & {zoom: number};

/** Side of the square world map, in dp. */
export const getWorldSize = (zoom: number): number => {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
};

/** dp from the centre of the map, by the shorter way around the world. */
export const getOffsetFromCenter = (
  camera: WorldCamera,
  point: WorldPoint,
): ScreenPoint => {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  const deltaX = point.x - camera.x;
  return {
    x: (deltaX - Math.round(deltaX)) * worldSize,
    y: (point.y - camera.y) * worldSize,
  };
};

/** Moves the centre by `offset` dp. */
export const moveCamera = (
  {x, y, zoom}: WorldCamera,
  offset: ScreenPoint,
): WorldCamera => {
  'worklet';
  const worldSize = getWorldSize(zoom);
  return {
    x: x + offset.x / worldSize,
    y: clamp(y + offset.y / worldSize, 0, 1),
    zoom,
  };
};

/** The position at `focalOffset`, in dp from the centre, stays where it is on screen. */
export const zoomCamera = (
  camera: WorldCamera,
  zoomDelta: number,
  focalOffset: ScreenPoint,
): WorldCamera => {
  'worklet';
  const {x, y} = moveCamera(camera, focalOffset);
  const zoom = clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return moveCamera({x, y, zoom}, {x: -focalOffset.x, y: -focalOffset.y});
};
