import {pointToTileFraction, tileToBBOX} from '@mapbox/tilebelt';
import type {Bounds, Coordinates} from '../../models/coordinates';
import {clamp} from '../clamp';
import {getAngleDifferenceDeg} from '../geo/angles';
import type {ScreenPoint} from '../geo/projection';
import {
  getOffsetFromCenter,
  getWorldSize,
  MIN_ZOOM,
  moveCamera,
  type MapSize,
  type WorldCamera,
  type WorldPoint,
} from './worldCamera';

/** North is always up. `zoom` is that of 256 dp tiles, and can be fractional. */
export type MapCamera = {center: Coordinates; zoom: number};

/** Shows about a dozen houses across a phone's screen, each with its number. */
export const STREET_ZOOM = 19;

/** The part of each axis that `fitCamera` fills; the rest holds markers and controls. */
const FIT_RATIO = 0.6;

export const toWorldPoint = ({lat, lng}: Coordinates): WorldPoint => {
  const [x, y] = pointToTileFraction(lng, lat, 0);
  return {x, y: clamp(y, 0, 1)};
};

export const toWorldCamera = ({center, zoom}: MapCamera): WorldCamera => ({
  ...toWorldPoint(center),
  zoom,
});

export const toMapCamera = ({x, y, zoom}: WorldCamera): MapCamera => {
  // A world point is the north-west corner of a fractional tile at zoom 0.
  const [west, , , north] = tileToBBOX([x, y, 0]);
  return {center: {lat: north, lng: getAngleDifferenceDeg(0, west)}, zoom};
};

/** dp from the centre of the map. */
export const getPositionOffset = (
  camera: MapCamera,
  position: Coordinates,
): ScreenPoint =>
  getOffsetFromCenter(toWorldCamera(camera), toWorldPoint(position));

/** The inverse of `getPositionOffset`. */
export const getPositionAtOffset = (
  camera: MapCamera,
  offset: ScreenPoint,
): Coordinates => toMapCamera(moveCamera(toWorldCamera(camera), offset)).center;

export const addMargin = (
  {width, height}: MapSize,
  margin: number,
): MapSize => ({
  width: width + 2 * margin,
  height: height + 2 * margin,
});

export const getVisibleBounds = (
  camera: MapCamera,
  {width, height}: MapSize,
): Bounds => {
  const min = getPositionAtOffset(camera, {x: -width / 2, y: height / 2});
  const max = getPositionAtOffset(camera, {x: width / 2, y: -height / 2});
  const spansWorld = width >= getWorldSize(camera.zoom);
  return {
    west: spansWorld ? -180 : min.lng,
    south: min.lat,
    east: spansWorld ? 180 : max.lng,
    north: max.lat,
  };
};

export const filterInBounds = <Item extends Coordinates>(
  items: Item[],
  {west, south, east, north}: Bounds,
): Item[] =>
  items.filter(
    ({lat, lng}) =>
      lat >= south &&
      lat <= north &&
      (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east),
  );

/** The camera that shows all `positions`, of which there must be at least one. */
export const fitCamera = (
  positions: Coordinates[],
  size: MapSize,
  maxZoom: number,
): MapCamera => {
  const origin = toWorldCamera({center: positions[0], zoom: 0});
  const min = {x: 0, y: 0};
  const max = {x: 0, y: 0};
  for (const position of positions) {
    const {x, y} = getOffsetFromCenter(origin, toWorldPoint(position));
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const scale =
    FIT_RATIO *
    Math.min(size.width / (max.x - min.x), size.height / (max.y - min.y));
  return toMapCamera({
    ...moveCamera(origin, {x: (min.x + max.x) / 2, y: (min.y + max.y) / 2}),
    zoom: clamp(Math.log2(scale), MIN_ZOOM, maxZoom),
  });
};
