import type {Coordinates} from '../../models/coordinates';
import type {Street, Tile} from '../../models/tile';
import {getPlateText} from '../address/addressText';
import type {ScreenPoint} from '../geo/projection';
import {getTileBounds, getTileKeysInBounds} from '../geo/tiles';
import {createCanvasProjection} from './canvasProjection';
import {filterInBounds, getVisibleBounds, type MapCamera} from './mapCamera';
import type {MapLabel} from './mapLabel';
import {placeMapLabels} from './placeMapLabels';
import {getStreetLabelCandidates} from './streetLabelCandidates';
import {findVisibleOutlines, findVisibleStreets} from './visibleFeatures';
import type {MapSize} from './worldCamera';

/** Below this a phone's screen spans more tiles than can be read without a stall. */
export const MIN_STREET_ZOOM = 16;
const MIN_BUILDING_ZOOM = 17;
const MIN_NUMBER_ZOOM = 18;

/** SVG path data, one path for each layer. */
type MapShapes = Record<'land' | 'buildings' | Street['kind'], string>;

export const getDrawnTileKeys = (camera: MapCamera, size: MapSize): string[] =>
  camera.zoom < MIN_STREET_ZOOM
    ? []
    : getTileKeysInBounds(getVisibleBounds(camera, size));

const formatLine = (points: ScreenPoint[]): string =>
  'M' +
  points
    .map(({x, y}) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`)
    .join('L');

/** Coordinates are dp from the top left corner of a canvas of `size` centred on `camera`. */
export const drawMapShapes = (
  tiles: Tile[],
  camera: MapCamera,
  size: MapSize,
): MapShapes => {
  const {projectPath} = createCanvasProjection(camera, size);
  const drawRings = (rings: number[][]) =>
    rings.map(ring => `${formatLine(projectPath(ring))}Z`).join('');

  const streets = findVisibleStreets(tiles, camera, size);
  const drawStreets = (kind: Street['kind']) =>
    streets
      .filter(street => street.kind === kind)
      .map(street => formatLine(projectPath(street.path)))
      .join('');

  const hasDetail = camera.zoom >= MIN_BUILDING_ZOOM;
  const outlines = hasDetail ? findVisibleOutlines(tiles, camera, size) : [];
  const tileRings = tiles.map(({tileKey}) => {
    const {west, south, east, north} = getTileBounds(tileKey);
    return [west, north, east, north, east, south, west, south];
  });

  return {
    land: drawRings(tileRings),
    buildings: drawRings(outlines.flatMap(outline => outline.rings)),
    road: drawStreets('road'),
    service: drawStreets('service'),
    path: hasDetail ? drawStreets('path') : '',
  };
};

/** Street names and house numbers, in the coordinates of `drawMapShapes`. */
export const drawMapLabels = (
  tiles: Tile[],
  camera: MapCamera,
  size: MapSize,
  fontSize: number,
  markerPositions: Coordinates[],
): {streetLabels: MapLabel[]; numberLabels: MapLabel[]} => {
  const {projectPoint, projectPath} = createCanvasProjection(camera, size);
  const bounds = getVisibleBounds(camera, size);

  const streets = findVisibleStreets(tiles, camera, size).flatMap(
    ({name, path}) => (name ? [{name, points: projectPath(path)}] : []),
  );
  const numbers = (camera.zoom >= MIN_NUMBER_ZOOM ? tiles : [])
    .flatMap(tile => filterInBounds(tile.points, bounds))
    .filter(point => point.houseNumber !== '')
    .map(point => {
      const {x, y} = projectPoint(point.lng, point.lat);
      return {x, y, text: getPlateText(point), angleDeg: 0};
    });
  const markerPoints = markerPositions.map(({lng, lat}) =>
    projectPoint(lng, lat),
  );

  return placeMapLabels(
    streets.flatMap(street => getStreetLabelCandidates(street, fontSize)),
    numbers,
    markerPoints,
    size,
    fontSize,
  );
};
